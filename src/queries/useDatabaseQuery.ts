import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/database/schema';

import { useDatabase } from './DatabaseContext';
import { DATABASE_KEY } from './queryClient';

/**
 * Reads from the database. Every write invalidates every database query, so `key` only has to
 * identify the result. A screen in the background refetches when it regains focus.
 */
export function useDatabaseQuery<Result>(
  key: QueryKey,
  readResult: (database: Database) => Promise<Result>,
  options?: Pick<UseQueryOptions<Result>, 'enabled' | 'placeholderData' | 'gcTime'>,
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => readResult(database),
    subscribed: useIsFocused(),
    ...options,
  });
}
