export interface SharingService {
  /** Opens the share sheet. The receiving app sees the last segment of `uri` as the file name. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PrintService {
  writePdf(html: string, outputUri: string): Promise<void>;
}
