export interface WatchLink {
  sendSnapshot(snapshotJson: string): Promise<void>;
}
