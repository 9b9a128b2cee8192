import type { UseQueryResult } from '@tanstack/react-query';

import { listBookShelves, listShelves } from '@/database/shelfRepository';
import type { Shelf } from '@/domain/shelf';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useShelvesQuery(): UseQueryResult<Shelf[]> {
  return useDatabaseQuery(['shelves'], listShelves);
}

export function useBookShelvesQuery(bookId: string): UseQueryResult<Shelf[]> {
  return useDatabaseQuery(['bookShelves', bookId], (database) => listBookShelves(database, bookId));
}
