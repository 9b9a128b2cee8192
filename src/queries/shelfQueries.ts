import type { UseQueryResult } from '@tanstack/react-query';

import { listShelves } from '@/database/shelfRepository';
import type { Shelf } from '@/domain/shelf';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useShelvesQuery(): UseQueryResult<Shelf[]> {
  return useDatabaseQuery(['shelves'], listShelves);
}
