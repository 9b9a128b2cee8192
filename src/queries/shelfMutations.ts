import type { UseMutationResult } from '@tanstack/react-query';

import { createShelf } from '@/database/shelfRepository';
import type { Shelf } from '@/domain/shelf';

import { useDatabaseMutation } from './useDatabaseMutation';

/** Creates an empty shelf from its name. */
export function useCreateShelfMutation(): UseMutationResult<Shelf, Error, string> {
  return useDatabaseMutation(createShelf);
}
