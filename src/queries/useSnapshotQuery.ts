import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Database } from '@/database/schema';

import { useDatabase } from './DatabaseContext';

/** Reads a form's initial values once per mount. No write invalidates the result. */
export function useSnapshotQuery<Result>(
  readResult: (database: Database) => Promise<Result>,
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => readResult(database),
    gcTime: 0,
  });
}
