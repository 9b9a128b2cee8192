import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import type { ScreenProps } from '@/components/layout/screenProps';
import { StackScreen } from '@/components/layout/StackScreen';
import { YearSheet } from '@/components/overlays/YearSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import { getYearlyReview } from '@/database/stats/yearlyReview';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';
import { useProGate } from '@/queries/useProGate';
import { useIsLargeText } from '@/themes/useFontScale';

import { MAX_COLLAGE_TILE_COUNT } from '../collageLayout';
import { ReviewCard } from '../components/ReviewCard';
import { ReviewSummary } from '../components/ReviewSummary';
import { PendingCoverContext, usePendingCovers } from '../hooks/usePendingCovers';
import { useShareCard } from '../hooks/useShareCard';

export function YearlyReviewScreen({ route, navigation }: ScreenProps<'YearlyReview'>): ReactNode {
  const { year } = route.params;
  const { t } = useTranslation();
  const { formatDigits } = useLocalization();
  const isLargeText = useIsLargeText();
  const { isLocked, openPaywall } = useProGate('yearlyReview');
  const [isPickingYear, setIsPickingYear] = useState(false);
  const { hasPendingCovers, registerPendingCover } = usePendingCovers();
  const { captureRef, shareCard } = useShareCard(year);
  const reviewQuery = useDatabaseQuery(['yearlyReview', year], (database) =>
    getYearlyReview(database, year, MAX_COLLAGE_TILE_COUNT),
  );

  if (isLocked) {
    return (
      <StackScreen title={t('yearlyReview.title')} exit="back">
        <EmptyState
          icon={SquareLock02Icon}
          title={t('yearlyReview.invitation', { year: formatDigits(year) })}
        >
          <Button label={t('yearlyReview.unlock')} onPress={() => openPaywall()} />
        </EmptyState>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('yearlyReview.title')}
      exit="back"
      actions={
        <IconButton
          label={t('stats.year')}
          icon={Calendar03Icon}
          onPress={() => setIsPickingYear(true)}
        />
      }
      footer={
        <Button
          label={t('yearlyReview.share')}
          icon={Share08Icon}
          isDisabled={!reviewQuery.isSuccess || reviewQuery.data.finishedCount === 0}
          isBusy={hasPendingCovers}
          onPress={shareCard}
        />
      }
    >
      {reviewQuery.isPending && <Skeleton blockHeights={[580]} />}
      {reviewQuery.isError && <ErrorState onRetry={reviewQuery.refetch} />}
      {reviewQuery.isSuccess && (
        <PendingCoverContext value={registerPendingCover}>
          <ReviewCard key={year} review={reviewQuery.data} captureRef={captureRef} />
          {isLargeText && <ReviewSummary review={reviewQuery.data} />}
        </PendingCoverContext>
      )}
      {isPickingYear && (
        <YearSheet
          year={year}
          onChange={(newYear) => navigation.setParams({ year: newYear })}
          onClose={() => setIsPickingYear(false)}
        />
      )}
    </StackScreen>
  );
}
