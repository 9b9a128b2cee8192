import { useState } from 'react';

import { useExclusiveAction } from '@/components/controls/useExclusiveAction';
import { useCancellableTask } from '@/components/useCancellableTask';
import type { WriteContext } from '@/database/schema';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { createRateLimiter } from '@/services/rateLimiter';
import { useServices } from '@/services/ServicesContext';

import { INITIAL_PROGRESS, runCoverSearch, type CoverSearchProgress } from '../runCoverSearch';

/** 300 downloads a minute. The catalogue allows 400. */
const DOWNLOAD_INTERVAL_MS = 200;

type CoverSearchStatus = 'ready' | 'running' | 'cancelled' | 'offline' | 'error' | 'done';

interface CoverSearch {
  status: CoverSearchStatus;
  progress: CoverSearchProgress;
  /** Starts the search, or resumes it after the last checked book. */
  startSearch(): void;
  cancelSearch(): void;
}

export function useCoverSearch(): CoverSearch {
  const services = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [downloadRateLimiter] = useState(() => createRateLimiter(DOWNLOAD_INTERVAL_MS));
  const { runTask, cancelTask } = useCancellableTask();
  const searchMutation = useDatabaseMutation(searchCovers);
  const { runAction } = useExclusiveAction(() => searchMutation.mutateAsync());

  async function searchCovers(context: WriteContext): Promise<CoverSearchStatus> {
    const outcome = await runTask(async ({ signal }) => {
      if (!(await services.connectivity.isConnected())) throw new Error('The device is offline');
      await runCoverSearch(
        { ...services, ...context, downloadRateLimiter, signal, onProgress: setProgress },
        progress,
      );
    });
    if (outcome.status === 'completed') return 'done';
    if (outcome.status === 'cancelled') return 'cancelled';
    return (await services.connectivity.isConnected()) ? 'error' : 'offline';
  }

  return {
    status: searchMutation.isPending ? 'running' : (searchMutation.data ?? 'ready'),
    progress,
    startSearch: () => void runAction(),
    cancelSearch: cancelTask,
  };
}
