import type { Book } from '@/domain/book';
import { getAuthorSortKey, getTitleSortKey } from '@/domain/sortKeys';

import type { BookRow } from './schema';

/** The columns that `toBook` needs. */
export const BOOK_COLUMNS = [
  'id',
  'title',
  'authors',
  'isbn',
  'pageCount',
  'format',
  'genres',
  'coverPath',
  'coverUrl',
  'status',
  'currentPage',
  'rating',
  'notes',
  'startedAt',
  'finishedAt',
  'dnfAt',
  'source',
  'progressAt',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof Book)[];

export function parseStringArray(json: string): string[] {
  return JSON.parse(json) as string[];
}

export function toBook(row: Pick<BookRow, keyof Book>): Book {
  return { ...row, authors: parseStringArray(row.authors), genres: parseStringArray(row.genres) };
}

export function toBookRow(book: Book): BookRow {
  return {
    ...book,
    authors: JSON.stringify(book.authors),
    genres: JSON.stringify(book.genres),
    titleSortKey: getTitleSortKey(book.title),
    authorSortKey: getAuthorSortKey(book.authors),
  };
}
