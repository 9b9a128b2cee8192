import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '@/queries/DatabaseContext';
import { useServices } from '@/services/ServicesContext';

import { deleteStaleFiles } from '../deleteStaleFiles';

/** Deletes stale files in the background. After a failure, the next launch deletes them. */
export function StartupFileCleanup(): null {
  const services = useServices();
  const database = useDatabase();

  // The query cache limits the cleanup to one run per launch. A second run, after a remount, could
  // delete a cover whose row is not committed yet.
  useQuery({
    queryKey: ['startupFileCleanup'],
    queryFn: () => deleteStaleFiles(services, database).then(() => null),
    gcTime: Infinity,
    retryOnMount: false,
    refetchOnWindowFocus: false,
    notifyOnChangeProps: [],
  });
  return null;
}
