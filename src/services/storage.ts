export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one `statement` and returns its result rows, if any. */
  executeSql(statement: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
}

export interface SqlService {
  openConnection(): Promise<SqlConnection>;
}

/** Synchronous storage. A failed write throws. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}
