/** A value of the `/api/books.json` response. The catalogue can omit any field. */
export interface BookData {
  title?: string;
  authors?: { name?: string }[];
  number_of_pages?: number;
  subjects?: { name?: string }[];
  cover?: { medium?: string };
}

/** Keyed by `ISBN:<isbn>`. */
export type BooksResponse = Record<string, BookData>;

export interface SearchEdition {
  title?: string;
  cover_i?: number;
  isbn?: string[];
}

/** A work, with the one edition that matches the query best. */
export interface SearchDocument {
  title?: string;
  author_name?: string[];
  number_of_pages_median?: number;
  cover_i?: number;
  subject?: string[];
  editions?: { docs?: SearchEdition[] };
}

export interface SearchResponse {
  docs: SearchDocument[];
}
