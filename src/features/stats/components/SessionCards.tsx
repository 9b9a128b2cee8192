import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow } from '@/components/layout/AdaptiveRow';
import { MOOD_ICONS } from '@/components/moodIcons';
import type { YearStats } from '@/database/stats/yearStats';
import type { LocalDate } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { CalendarCard } from './CalendarCard';
import { RankingCard } from './RankingCard';
import { StatTile } from './StatTile';

/** Streaks, time read, the calendar and moods. */
export function SessionCards({ stats, today }: { stats: YearStats; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useLocalization();
  const { year, currentStreak, longestStreak, totalMinutes, readingDays, moodCounts } = stats;
  const hours = totalMinutes / 60;
  // A half-width tile fits three digits and one unit, so hours and minutes do not fit.
  const timeRead =
    hours < 1
      ? formatDuration(totalMinutes)
      : t('duration.hours', { hours, maximumFractionDigits: hours < 100 ? 1 : 0 });

  return (
    <>
      <AdaptiveRow>
        <StatTile
          label={t('stats.currentStreak')}
          value={t('stats.dayCount', { count: currentStreak })}
        />
        <StatTile
          label={t('stats.longestStreak')}
          value={t('stats.dayCount', { count: longestStreak })}
          period={t('stats.allTime')}
        />
      </AdaptiveRow>
      <CalendarCard key={year} year={year} today={today} readingDays={readingDays} />
      <AdaptiveRow>
        <StatTile label={t('stats.timeRead')} value={timeRead} />
        <StatTile label={t('stats.readingDays')} value={formatNumber(readingDays.length)} />
      </AdaptiveRow>
      <RankingCard
        title={t('stats.moods')}
        emptyMessage={t('stats.noMoods')}
        rows={moodCounts.map(({ mood, sessionCount }) => ({
          label: t(`mood.${mood}`),
          icon: MOOD_ICONS[mood],
          count: sessionCount,
        }))}
      />
    </>
  );
}
