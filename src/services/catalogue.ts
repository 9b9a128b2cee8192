export const CATALOGUE_TIMEOUT_MS = 8000;
export const MAX_SEARCH_RESULT_COUNT = 20;
export const MAX_ISBN_BATCH_SIZE = 25;

export interface CatalogueRecord {
  title: string;
  authors: string[];
  pageCount: number | null;
  isbn: string | null;
  genres: string[];
  /** The full-size image, which is downloaded for the stored cover. */
  coverUrl: string | null;
  /** A small version of `coverUrl`, for previews. */
  thumbnailUrl: string | null;
}

/** The result of a batch lookup for one ISBN. */
export interface IsbnMatch extends Pick<CatalogueRecord, 'genres' | 'coverUrl'> {
  isbn: string;
}

/** Each call rejects when the catalogue times out, is unreachable or refuses the request. */
export interface CatalogueClient {
  /** The prefix of each `coverUrl`, without a trailing slash. */
  coversBaseUrl: string;
  lookupIsbn(isbn: string): Promise<CatalogueRecord | null>;
  /** Looks up at most `MAX_ISBN_BATCH_SIZE` ISBNs in one request. Omits those without a match. */
  lookupIsbnBatch(isbns: string[], cancelSignal?: AbortSignal): Promise<IsbnMatch[]>;
  /** Returns up to `MAX_SEARCH_RESULT_COUNT` records. Prefers editions in `languageTag`. */
  searchTitle(query: string, languageTag: string): Promise<CatalogueRecord[]>;
}
