import type { ReactNode } from 'react';

import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';

import { useLibraryContentsQuery } from '../hooks/useLibraryContentsQuery';

import { ContentsList } from './ContentsList';

/** The counts of the library on this phone. */
export function StoredContents(): ReactNode {
  const contentsQuery = useLibraryContentsQuery();

  if (contentsQuery.isPending) return <Skeleton blockHeights={[205]} />;
  if (contentsQuery.isError) return <ErrorState onRetry={contentsQuery.refetch} />;
  return <ContentsList contents={contentsQuery.data} />;
}
