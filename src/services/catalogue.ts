export interface CatalogueRecord {
  title: string;
  authors: string[];
  pageCount: number | null;
  isbn: string | null;
  genres: string[];
  coverUrl: string | null;
}

/** Each call rejects when the catalogue times out, is unreachable or refuses the request. */
export interface CatalogueClient {
  lookupIsbn(isbn: string): Promise<CatalogueRecord | null>;
  /** Returns up to 20 records. */
  searchTitle(query: string): Promise<CatalogueRecord[]>;
}
