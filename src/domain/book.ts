import type { Instant, LocalDate } from './localDate';

export const BOOK_STATUSES = ['want', 'reading', 'finished', 'dnf'] as const;
export const BOOK_FORMATS = ['print', 'ebook', 'audio', 'comic', 'other'] as const;
export const MAX_PAGE_COUNT = 99_999;
export const MAX_RATING = 5;
export const RATING_STEP = 0.5;

export type BookStatus = (typeof BOOK_STATUSES)[number];
export type BookFormat = (typeof BOOK_FORMATS)[number];
type BookSource = 'manual' | 'catalogue' | 'import';

/** The fields of a book that a form, an import or a domain rule sets. */
export interface BookFields {
  title: string;
  authors: string[];
  /** ISBN-13 without hyphens. */
  isbn: string | null;
  pageCount: number | null;
  format: BookFormat;
  /** Each item is a `GenreId` or a genre that the reader typed. */
  genres: string[];
  /** File name in the covers directory. Relative, because iOS moves the app container on update. */
  coverPath: string | null;
  /** Catalogue image to download while `coverPath` is null. */
  coverUrl: string | null;
  status: BookStatus;
  currentPage: number;
  rating: number | null;
  notes: string;
  startedAt: LocalDate | null;
  /** Null unless `status` is `finished`. */
  finishedAt: LocalDate | null;
  /** Null unless `status` is `dnf`. */
  dnfAt: LocalDate | null;
  source: BookSource;
}

export interface Book extends BookFields {
  id: string;
  /** Time of the most recent reading activity. Selects the current book. */
  progressAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** The fields that are needed to draw a book's cover. */
export type CoverFields = Pick<Book, 'title' | 'coverPath'>;

/** A finished read that precedes the book's current read. */
export interface PastRead {
  id: string;
  bookId: string;
  startedAt: LocalDate | null;
  finishedAt: LocalDate | null;
}

export const DEFAULT_BOOK_FIELDS: BookFields = {
  title: '',
  authors: [],
  isbn: null,
  pageCount: null,
  format: 'print',
  genres: [],
  coverPath: null,
  coverUrl: null,
  status: 'want',
  currentPage: 0,
  rating: null,
  notes: '',
  startedAt: null,
  finishedAt: null,
  dnfAt: null,
  source: 'manual',
};
