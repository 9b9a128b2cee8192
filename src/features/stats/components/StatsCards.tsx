import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { getLocalYear, type LocalDate } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useProGate } from '@/queries/useProGate';

import type { StatsQueryData } from '../hooks/useStatsQuery';

import { BooksPerMonthCard } from './BooksPerMonthCard';
import { GoalCard } from './GoalCard';
import { LockedSessionCards } from './LockedSessionCards';
import { RankingCard } from './RankingCard';
import { ReviewLinkCard } from './ReviewLinkCard';
import { SessionCards } from './SessionCards';
import { SummaryTiles } from './SummaryTiles';

export function StatsCards({
  stats,
  reviewPreview,
  today,
}: StatsQueryData & { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatGenre } = useLocalization();
  const { isLocked, openPaywall } = useProGate('advancedStats');
  const isCurrentYear = stats.year === getLocalYear(today);
  const isReviewPromoted = reviewPreview.year < stats.year && reviewPreview.books.length > 0;

  return (
    <>
      <GoalCard stats={stats} isCurrentYear={isCurrentYear} />
      {isReviewPromoted && <ReviewLinkCard {...reviewPreview} />}
      <BooksPerMonthCard stats={stats} />
      <SummaryTiles stats={stats} isCurrentYear={isCurrentYear} />
      <RankingCard
        title={t('stats.topGenres')}
        emptyMessage={t('stats.noGenres')}
        rows={stats.topGenres.map(({ genre, bookCount }) => ({
          label: formatGenre(genre),
          count: bookCount,
        }))}
      />
      {!isReviewPromoted && <ReviewLinkCard {...reviewPreview} />}
      {isLocked ? (
        <LockedSessionCards onPress={() => openPaywall()} />
      ) : (
        <SessionCards stats={stats} today={today} />
      )}
      {stats.undatedBookCount > 0 && (
        <Text variant="footnote" color="textSecondary" align="center" className="px-4 pt-1">
          {t('stats.undatedBooks', { count: stats.undatedBookCount })}
        </Text>
      )}
    </>
  );
}
