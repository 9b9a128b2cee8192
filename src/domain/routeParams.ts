import type { BookFields, BookStatus } from './book';

export interface LibraryParams {
  /** Filters the Library to this shelf. */
  shelfId?: string;
  /** Filters the Library to this status. */
  status?: BookStatus;
}

export interface NewBookParams {
  prefill?: Partial<BookFields>;
  /** A small catalogue image that previews `prefill.coverUrl`. */
  thumbnailUrl?: string | null;
  shelfIds?: string[];
  /** Shows "Couldn't reach the catalogue" above the form. */
  hasLookupFailed?: boolean;
}

/** The part of Book Detail to open, with the quote or session to bring into view. */
export interface BookDetailFocus {
  section: 'quotes' | 'sessions' | 'notes';
  itemId?: string;
}
