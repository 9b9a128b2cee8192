import { QueryClient } from '@tanstack/react-query';

/** The first item in the key of every query that reads the database. */
export const DATABASE_KEY = 'database';

export function createQueryClient(): QueryClient {
  // The default networkMode would pause database access while the phone is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Marks every database query stale and refetches those of the focused screen. */
export async function invalidateDatabaseQueries(queryClient: QueryClient): Promise<void> {
  // A first fetch that began before the write would otherwise be reused, with its old result.
  await queryClient.cancelQueries({ queryKey: [DATABASE_KEY] });
  await queryClient.invalidateQueries({ queryKey: [DATABASE_KEY] });
}
