import { useCallback, useEffect } from 'react';

import { listWatchBooks } from '@/database/watchRepository';
import { buildWatchSnapshot } from '@/domain/watchSnapshot';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';
import { useServices } from '@/services/ServicesContext';

import { useSyncTriggers } from './useSyncTriggers';

/** Sends the Reading books to the watch when they change. Each sync trigger sends them again. */
export function useSnapshotSync(): void {
  const { watch } = useServices();
  // Structural sharing keeps `snapshot` identical after a write that does not affect it.
  const { data: snapshot } = useDatabaseQuery(['watchSnapshot'], (database) =>
    listWatchBooks(database).then(buildWatchSnapshot),
  );

  const sendSnapshot = useCallback(() => {
    if (snapshot === undefined) return;
    watch
      .sendSnapshot(snapshot)
      .catch((error: unknown) => console.warn('WatchLink.sendSnapshot failed', error));
  }, [snapshot, watch]);

  useEffect(sendSnapshot, [sendSnapshot]);
  useSyncTriggers(sendSnapshot);
}
