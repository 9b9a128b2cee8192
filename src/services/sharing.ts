export interface SharedFileDetails {
  /** The name that the receiving app sees, with its extension. */
  fileName: string;
  mimeType: string;
}

export interface SharingService {
  /**
   * Opens the share sheet, and may move the file away from `uri`. Resolves when the sheet closes,
   * whether or not the reader chose a destination. Deleting `uri` is safe from then on.
   */
  shareFile(uri: string, details: SharedFileDetails): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the files that were retained for a receiving app and whose retention has expired. */
  deleteExpiredFiles(): Promise<void>;
}

/** An A4 page, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 56 };

export interface PrintService {
  /** Returns the content of the bundled font `fontAsset`, for embedding in a document. */
  readFontBase64(fontAsset: number): Promise<string>;
  /** Renders `html` on pages with the geometry of `PDF_PAGE`. */
  writePdf(html: string, outputUri: string): Promise<void>;
}
