import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { NewerSchemaError, openDatabase } from '@/database/openDatabase';
import { DatabaseContext } from '@/queries/DatabaseContext';
import { useServices } from '@/services/ServicesContext';

import { RecoveryScreen } from '../screens/RecoveryScreen';

/** Renders `children` once the database is open and migrated, and the recovery screen if that fails. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { sql } = useServices();
  const connectionQuery = useQuery({
    queryKey: ['connection'],
    queryFn: () => openDatabase(sql),
    structuralSharing: false,
  });

  if (connectionQuery.isPending) return null;
  if (connectionQuery.isError) {
    const cause = connectionQuery.error instanceof NewerSchemaError ? 'newerVersion' : 'openFailed';
    return <RecoveryScreen cause={cause} onRetry={connectionQuery.refetch} />;
  }
  return <DatabaseContext value={connectionQuery.data}>{children}</DatabaseContext>;
}
