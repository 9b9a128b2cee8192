import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { StackHeaderProps } from '@/components/layout/StackHeader';
import { StackScreen } from '@/components/layout/StackScreen';

import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';
import { Skeleton } from './Skeleton';

/** Shown in place of a screen whose `query` is loading, has failed or has found no record. */
export function RecordFallbackScreen({
  query,
  ...headerProps
}: StackHeaderProps & { query: UseQueryResult }): ReactNode {
  return (
    <StackScreen {...headerProps}>
      {query.isPending && <Skeleton blockHeights={[160, 44, 120, 120]} />}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {query.isSuccess && <NotFoundState />}
    </StackScreen>
  );
}
