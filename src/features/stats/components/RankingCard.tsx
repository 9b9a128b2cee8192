import type { ReactNode } from 'react';

import type { IconData } from '@/components/Icon';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { CountBar } from './CountBar';
import { StatsCard } from './StatsCard';

interface RankingCardProps {
  title: string;
  emptyMessage: string;
  rows: { label: string; icon?: IconData; count: number }[];
}

export function RankingCard({ title, emptyMessage, rows }: RankingCardProps): ReactNode {
  const { formatList, formatNumber } = useLocalization();
  if (rows.length === 0) return <StatsCard title={title} summary={emptyMessage} />;

  const maxCount = Math.max(...rows.map(({ count }) => count));
  return (
    <StatsCard title={title}>
      {rows.map((row, rank) => (
        <CountBar
          key={rank}
          {...row}
          maxCount={maxCount}
          accessible
          role="group"
          aria-label={formatList([row.label, formatNumber(row.count)])}
        />
      ))}
    </StatsCard>
  );
}
