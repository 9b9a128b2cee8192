import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable, type PressableProps } from '@/components/controls/Pressable';
import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useIsLargeText } from '@/themes/useFontScale';

import { listMonthLabels } from '../monthLabels';

import { CountBar } from './CountBar';
import { MonthBars } from './MonthBars';

interface MonthChartProps {
  monthlyCounts: number[];
  peakMonthIndex: number | null;
  onSelectMonth(monthIndex: number): void;
}

/** One button per month: a column of the bar chart, or a row at large text sizes. */
export function MonthChart({
  monthlyCounts,
  peakMonthIndex,
  onSelectMonth,
}: MonthChartProps): ReactNode {
  const { t } = useTranslation();
  const localization = useLocalization();
  const { formatList, formatMonth } = localization;
  const monthLabels = listMonthLabels(localization);
  const isLargeText = useIsLargeText();

  function getButtonProps(count: number, monthIndex: number): PressableProps {
    return {
      label: formatList([formatMonth(monthIndex, 'wide'), t('common.bookCount', { count })]),
      disabled: count === 0,
      onPress: () => onSelectMonth(monthIndex),
    };
  }

  if (isLargeText) {
    return monthlyCounts.map(
      (count, monthIndex) =>
        count > 0 && (
          <Pressable key={monthIndex} {...getButtonProps(count, monthIndex)}>
            <CountBar
              isStacked
              label={formatMonth(monthIndex, 'wide')}
              count={count}
              maxCount={Math.max(...monthlyCounts)}
            />
          </Pressable>
        ),
    );
  }

  return (
    <View className="-mx-1 pb-6">
      <MonthBars monthlyCounts={monthlyCounts} peakMonthIndex={peakMonthIndex} />
      <View className="absolute inset-0 flex-row">
        {monthlyCounts.map((count, monthIndex) => (
          <Pressable
            key={monthIndex}
            {...getButtonProps(count, monthIndex)}
            className="flex-1 justify-end rounded-cover active:bg-chart/15"
          >
            <Text variant="footnote" color="textSecondary" align="center" numberOfLines={1}>
              {monthLabels[monthIndex]}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
