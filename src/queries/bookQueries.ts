import type { UseQueryResult } from '@tanstack/react-query';

import { findBook } from '@/database/bookReads';
import { getLibraryTotals, type LibraryTotals } from '@/database/rowCounts';
import type { Book } from '@/domain/book';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useBookQuery(bookId: string): UseQueryResult<Book | null> {
  return useDatabaseQuery(['book', bookId], (database) => findBook(database, bookId));
}

export function useLibraryTotalsQuery(): UseQueryResult<LibraryTotals> {
  return useDatabaseQuery(['libraryTotals'], getLibraryTotals);
}
