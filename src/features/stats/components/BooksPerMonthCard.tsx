import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { YearStats } from '@/database/stats/yearStats';
import { findPeakMonthIndex } from '@/domain/stats';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { MonthBooksSheet } from './MonthBooksSheet';
import { MonthChart } from './MonthChart';
import { StatsCard } from './StatsCard';

export function BooksPerMonthCard({ stats }: { stats: YearStats }): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useLocalization();
  const [openMonthIndex, setOpenMonthIndex] = useState<number | null>(null);
  const { year, monthlyCounts } = stats;
  const peakMonthIndex = findPeakMonthIndex(monthlyCounts);

  function getSummary(): string {
    const maxCount = Math.max(...monthlyCounts);
    if (maxCount === 0) return t('stats.noBooks');
    if (peakMonthIndex === null) return t('stats.peakCount', { count: maxCount });
    return t('stats.peakMonth', { month: formatMonth(peakMonthIndex, 'wide'), number: maxCount });
  }

  return (
    <>
      <StatsCard title={t('stats.booksPerMonth')} summary={getSummary()}>
        <MonthChart
          monthlyCounts={monthlyCounts}
          peakMonthIndex={peakMonthIndex}
          onSelectMonth={setOpenMonthIndex}
        />
      </StatsCard>
      {openMonthIndex !== null && (
        <MonthBooksSheet
          year={year}
          monthIndex={openMonthIndex}
          onClose={() => setOpenMonthIndex(null)}
        />
      )}
    </>
  );
}
