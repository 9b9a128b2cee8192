import type { Book, BookStatus } from './book';

/** The fields of a book that the Library displays. */
export type LibraryBook = Pick<
  Book,
  'id' | 'title' | 'authors' | 'coverPath' | 'status' | 'currentPage' | 'pageCount' | 'rating'
>;

/** An undefined field matches every book. */
export interface LibraryFilter {
  status?: BookStatus;
  shelfId?: string;
}

export type StatusCounts = Record<BookStatus | 'all', number>;
