import type { UseMutationResult } from '@tanstack/react-query';

import { deleteBooks } from '@/database/bookRepository';
import { deleteCoverFiles } from '@/services/coverFiles';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/stores';

import { useDatabaseMutation } from './useDatabaseMutation';

/** Deletes books with their cover files, and clears the timer if it belongs to one of them. */
export function useDeleteBooksMutation(): UseMutationResult<void, Error, string[]> {
  const { files } = useServices();
  const { timer } = useStores();

  return useDatabaseMutation(async (context, bookIds: string[]) => {
    await deleteCoverFiles(files, await deleteBooks(context, bookIds));
    const { activeTimer } = timer.getState();
    if (activeTimer && bookIds.includes(activeTimer.bookId)) timer.setState({ activeTimer: null });
  });
}
