export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
}

export interface IdGenerator {
  /** Returns a new UUID. */
  createId(): string;
}

export interface ConnectivityService {
  isConnected(): Promise<boolean>;
}

export interface TextSizeService {
  /** Returns the system text size as a multiple of the default size. */
  getFontScale(): number;
  subscribeToFontScale(listener: () => void): Unsubscribe;
}
