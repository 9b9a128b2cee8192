import { useEffect, useRef, useState } from 'react';

import type { WriteContext } from '@/database/schema';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { createRateLimiter } from '@/services/rateLimiter';
import { useServices } from '@/services/ServicesContext';

import { INITIAL_PROGRESS, runCoverSearch, type CoverSearchProgress } from '../runCoverSearch';

/** 300 downloads a minute. The catalogue allows 400. */
const DOWNLOAD_INTERVAL_MS = 200;

export type CoverSearchStatus = 'ready' | 'running' | 'cancelled' | 'offline' | 'error' | 'done';

interface CoverSearch {
  status: CoverSearchStatus;
  progress: CoverSearchProgress;
  /** Starts the search, or resumes it after the last checked book. */
  startSearch(): void;
  /** Resolves when the current request has ended. */
  cancelSearch(): Promise<unknown>;
}

export function useCoverSearch(): CoverSearch {
  const services = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [downloadRateLimiter] = useState(() => createRateLimiter(DOWNLOAD_INTERVAL_MS));
  const activeRunRef = useRef<{ controller: AbortController; completion: Promise<unknown> }>(null);
  const searchMutation = useDatabaseMutation(searchCovers);

  useEffect(() => () => activeRunRef.current?.controller.abort(), []);

  async function searchCovers(
    context: WriteContext,
    signal: AbortSignal,
  ): Promise<CoverSearchStatus> {
    if (!(await services.connectivity.isConnected())) return 'offline';
    try {
      await runCoverSearch(
        { ...services, ...context, downloadRateLimiter, signal, onProgress: setProgress },
        progress,
      );
      return 'done';
    } catch {
      if (signal.aborted) return 'cancelled';
      return (await services.connectivity.isConnected()) ? 'error' : 'offline';
    }
  }

  return {
    status: searchMutation.isPending ? 'running' : (searchMutation.data ?? 'ready'),
    progress,
    startSearch() {
      if (activeRunRef.current !== null) return;
      const controller = new AbortController();
      const completion = searchMutation.mutateAsync(controller.signal).finally(() => {
        activeRunRef.current = null;
      });
      activeRunRef.current = { controller, completion };
    },
    async cancelSearch() {
      activeRunRef.current?.controller.abort();
      await activeRunRef.current?.completion;
    },
  };
}
