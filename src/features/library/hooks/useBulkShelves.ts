import type { UseQueryResult } from '@tanstack/react-query';

import { listShelfMemberships, type ShelfMembership } from '@/database/shelfReads';
import { addBooksToShelf, createShelf, removeBooksFromShelf } from '@/database/shelfRepository';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

interface BulkShelves {
  membershipsQuery: UseQueryResult<ShelfMembership[]>;
  /** Removes the books from a shelf that holds all of them, and otherwise adds them. */
  toggleShelf(membership: ShelfMembership): void;
  /** Creates a shelf that holds the books. */
  addToNewShelf(name: string): Promise<unknown>;
  hasAttemptedWrite: boolean;
}

export function useBulkShelves(bookIds: string[]): BulkShelves {
  const membershipsQuery = useDatabaseQuery(
    ['shelfMemberships', bookIds],
    (database) => listShelfMemberships(database, bookIds),
    { gcTime: 0 },
  );
  const toggleMutation = useDatabaseMutation(
    (context, { id: shelfId, memberCount }: ShelfMembership) =>
      memberCount === bookIds.length
        ? removeBooksFromShelf(context, { shelfId, bookIds })
        : addBooksToShelf(context, { shelfId, bookIds }),
  );
  const createMutation = useDatabaseMutation((context, name: string) =>
    createShelf(context, name, bookIds),
  );

  return {
    membershipsQuery,
    toggleShelf: toggleMutation.mutate,
    addToNewShelf: createMutation.mutateAsync,
    hasAttemptedWrite: !toggleMutation.isIdle || !createMutation.isIdle,
  };
}
