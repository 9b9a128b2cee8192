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

/** Lists each column, because an object spread is several times slower without a JIT. */
export function toBookRow(book: Book): BookRow {
  return {
    id: book.id,
    title: book.title,
    authors: JSON.stringify(book.authors),
    isbn: book.isbn,
    pageCount: book.pageCount,
    format: book.format,
    genres: JSON.stringify(book.genres),
    coverPath: book.coverPath,
    coverUrl: book.coverUrl,
    status: book.status,
    currentPage: book.currentPage,
    rating: book.rating,
    notes: book.notes,
    startedAt: book.startedAt,
    finishedAt: book.finishedAt,
    dnfAt: book.dnfAt,
    source: book.source,
    progressAt: book.progressAt,
    createdAt: book.createdAt,
    updatedAt: book.updatedAt,
    titleSortKey: getTitleSortKey(book.title),
    authorSortKey: getAuthorSortKey(book.authors),
  };
}
