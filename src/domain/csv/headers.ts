import type { BookStatus } from '../book';

/** The Goodreads headers that Deckle's export also has, in the export's order. */
export const SHARED_HEADERS = {
  title: 'Title',
  author: 'Author',
  additionalAuthors: 'Additional Authors',
  isbn: 'ISBN',
  isbn13: 'ISBN13',
  rating: 'My Rating',
  pageCount: 'Number of Pages',
  dateRead: 'Date Read',
  dateAdded: 'Date Added',
  bookshelves: 'Bookshelves',
  exclusiveShelf: 'Exclusive Shelf',
  review: 'My Review',
};

/** The headers of Deckle's export, in order. */
export const EXPORT_HEADERS = {
  ...SHARED_HEADERS,
  status: 'Status',
  shelves: 'Shelves',
  currentPage: 'CurrentPage',
  quotes: 'Quotes',
};

/** The value of each status in the Exclusive Shelf column. */
export const EXCLUSIVE_SHELVES: Record<BookStatus, string> = {
  want: 'to-read',
  reading: 'currently-reading',
  finished: 'read',
  dnf: 'did-not-finish',
};
