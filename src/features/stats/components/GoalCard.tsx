import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { YearStats } from '@/database/stats/yearStats';
import { getGoalFraction } from '@/domain/goal';
import { useIsLargeText } from '@/themes/useFontScale';

import { GoalRing } from './GoalRing';
import { GoalSheet } from './GoalSheet';

interface GoalCardProps {
  stats: YearStats;
  isCurrentYear: boolean;
}

export function GoalCard({ stats, isCurrentYear }: GoalCardProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isEditing, setIsEditing] = useState(false);
  const { year, finishedCount, targetBooks, totalPageCount } = stats;

  function getHeadline(): string {
    if (!isCurrentYear) return t('common.bookCount', { count: finishedCount });
    return finishedCount === 0 ? t('goal.notStarted') : t('goal.soFar', { count: finishedCount });
  }

  return (
    <>
      <Card className={clsx('gap-5', !isLargeText && 'flex-row items-center')}>
        <GoalRing finishedCount={finishedCount} targetBooks={targetBooks} />
        <View className={clsx('gap-0.5', !isLargeText && 'flex-1')}>
          <Text role="heading" variant="overline" color="accent">
            {getGoalFraction(stats) === 1 ? t('goal.reached') : t('goal.title')}
          </Text>
          <Text variant="heading">{getHeadline()}</Text>
          <Text variant="caption" color="textSecondary">
            {totalPageCount > 0
              ? t('common.pageCount', { count: totalPageCount })
              : t('goal.ownPace')}
          </Text>
          <Button
            label={targetBooks === null ? t('goal.set') : t('goal.change')}
            variant="link"
            labelAlign="start"
            onPress={() => setIsEditing(true)}
            className="-mb-3 -mt-1.5 self-start"
          />
        </View>
      </Card>
      {isEditing && (
        <GoalSheet year={year} targetBooks={targetBooks} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
