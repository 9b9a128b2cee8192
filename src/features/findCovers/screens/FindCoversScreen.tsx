import ImageDone01Icon from '@hugeicons/core-free-icons/ImageDone01Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/layout/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import { countCoverCandidates, listCoverCandidates } from '@/database/coverCandidates';
import type { Database } from '@/database/schema';
import { useSnapshotQuery } from '@/queries/useSnapshotQuery';

import { CoverSearchView, type CoverSearchScope } from '../components/CoverSearchView';

const PREVIEW_BOOK_COUNT = 3;
const SKELETON_BLOCK_HEIGHTS = [180, 80];

async function readSearchScope(database: Database): Promise<CoverSearchScope> {
  const previewBooks = await listCoverCandidates(database, {
    afterRowId: 0,
    limit: PREVIEW_BOOK_COUNT,
  });
  return {
    candidateCount: await countCoverCandidates(database),
    previewBookIds: previewBooks.map(({ id }) => id),
  };
}

export function FindCoversScreen(): ReactNode {
  const { t } = useTranslation();
  // A snapshot, so that the total stays constant while books are filled.
  const scopeQuery = useSnapshotQuery(readSearchScope);

  if (scopeQuery.isSuccess && scopeQuery.data.candidateCount > 0) {
    return <CoverSearchView {...scopeQuery.data} />;
  }
  return (
    <StackScreen title={t('settings.findCovers')} exit="back">
      {scopeQuery.isPending && <Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />}
      {scopeQuery.isError && <ErrorState onRetry={scopeQuery.refetch} />}
      {scopeQuery.isSuccess && (
        <EmptyState
          icon={ImageDone01Icon}
          title={t('findCovers.empty.title')}
          message={t('findCovers.empty.message')}
        />
      )}
    </StackScreen>
  );
}
