import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdaptiveRow } from '@/components/layout/AdaptiveRow';
import { Card } from '@/components/layout/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { CoverSearchProgress } from '../runCoverSearch';

const BOOKS_PER_ANNOUNCEMENT = 50;

interface CoverSearchSummaryProps {
  progress: CoverSearchProgress;
  candidateCount: number;
}

export function CoverSearchSummary({
  progress,
  candidateCount,
}: CoverSearchSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const progressText = t('findCovers.progress', {
    checked: progress.checkedCount,
    total: candidateCount,
  });
  useAnnouncement(progress.checkedCount % BOOKS_PER_ANNOUNCEMENT === 1 ? progressText : null);
  const totals = [
    { label: t('findCovers.coversAdded'), count: progress.coverCount },
    { label: t('findCovers.genresAdded'), count: progress.genreBookCount },
  ];

  return (
    <Card className="gap-3">
      <Text variant="caption" color="textSecondary" align="center">
        {progressText}
      </Text>
      <ProgressBar
        label={progressText}
        percent={(progress.checkedCount * 100) / candidateCount}
        height={6}
      />
      <AdaptiveRow>
        {totals.map(({ label, count }) => (
          <View key={label} accessible>
            <Text variant="title" align="center">
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        ))}
      </AdaptiveRow>
    </Card>
  );
}
