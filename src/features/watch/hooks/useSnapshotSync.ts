import { useCallback, useEffect } from 'react';

import { listWatchBooks } from '@/database/watchRepository';
import { buildWatchSnapshot } from '@/domain/watchSnapshot';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';
import { useServices } from '@/services/ServicesContext';

import { useSyncTriggers } from './useSyncTriggers';

/** Sends the Reading books to the watch when they change. Each sync trigger sends them again. */
export function useSnapshotSync(): void {
  const { watch } = useServices();
  // Structural sharing keeps `books` identical after a write that does not affect it.
  const { data: books } = useDatabaseQuery(['watchBooks'], listWatchBooks);

  const sendSnapshot = useCallback(() => {
    if (books === undefined) return;
    watch
      .sendSnapshot(buildWatchSnapshot(books))
      .catch((error: unknown) => console.warn('WatchLink.sendSnapshot failed', error));
  }, [books, watch]);

  useEffect(sendSnapshot, [sendSnapshot]);
  useSyncTriggers(sendSnapshot);
}
