import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { IconData } from '@/components/Icon';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useIsLargeText } from '@/themes/useFontScale';

import { CountBar } from './CountBar';
import { StatsCard } from './StatsCard';

/** The limits within which a label fits beside its bar. */
const MAX_INLINE_LABEL_LENGTH = 12;
const MIN_INLINE_WINDOW_WIDTH = 360;

interface RankingCardProps {
  title: string;
  emptyMessage: string;
  rows: { label: string; icon?: IconData; count: number }[];
}

export function RankingCard({ title, emptyMessage, rows }: RankingCardProps): ReactNode {
  const { formatList, formatNumber } = useLocalization();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_INLINE_WINDOW_WIDTH;
  if (rows.length === 0) return <StatsCard title={title} summary={emptyMessage} />;

  const hasLongLabel = rows.some(({ label }) => label.length > MAX_INLINE_LABEL_LENGTH);
  const maxCount = Math.max(...rows.map(({ count }) => count));
  return (
    <StatsCard title={title}>
      {rows.map((row, rank) => (
        <CountBar
          key={rank}
          {...row}
          maxCount={maxCount}
          isStacked={isLargeText || isNarrow || hasLongLabel}
          accessible
          role="group"
          aria-label={formatList([row.label, formatNumber(row.count)])}
        />
      ))}
    </StatsCard>
  );
}
