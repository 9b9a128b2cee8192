import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { Text } from '@/components/Text';
import { MONTHS_PER_YEAR } from '@/domain/stats';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/themes/ThemeScope';

const MAX_BAR_HEIGHT = 80;
const EMPTY_BAR_HEIGHT = 2;
const VALUE_LABEL_HEIGHT = 24;
const BAR_MARGIN = 3.5;
const BAR_RADIUS = 3;
/** Keeps a single book from filling the height of the chart. */
const MIN_AXIS_MAXIMUM = 3;

/** Faint full-height columns that give a nearly empty chart its shape. */
function BarTracks(): ReactNode {
  return (
    <View className="absolute inset-x-0 bottom-0 flex-row" style={{ height: MAX_BAR_HEIGHT }}>
      {Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => (
        <View
          key={monthIndex}
          className="flex-1 bg-controlBackground/60"
          style={{ marginHorizontal: BAR_MARGIN, borderRadius: BAR_RADIUS }}
        />
      ))}
    </View>
  );
}

interface MonthBarsProps {
  monthlyCounts: number[];
  peakMonthIndex: number | null;
}

/** Decorative bars in equal columns that fill the available width. */
export function MonthBars({ monthlyCounts, peakMonthIndex }: MonthBarsProps): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useLocalization();
  const [width, setWidth] = useState(0);
  const columnWidth = width / MONTHS_PER_YEAR;
  const maxCount = Math.max(...monthlyCounts);

  function toBar(count: number, monthIndex: number): barDataItem {
    if (count === 0) return { value: 0, frontColor: colors.divider };
    return {
      value: count,
      frontColor: monthIndex === peakMonthIndex ? colors.text : colors.chart,
      topLabelComponent: () => (
        <Text variant="tabLabel" color="textSecondary" align="center" className="pb-0.5">
          {formatNumber(count)}
        </Text>
      ),
    };
  }

  return (
    <View
      aria-hidden
      testID="month-bars"
      style={{ height: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT, pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {maxCount < MIN_AXIS_MAXIMUM && <BarTracks />}
      {width > 0 && (
        <BarChart
          data={monthlyCounts.map(toBar)}
          width={width}
          height={MAX_BAR_HEIGHT}
          minHeight={EMPTY_BAR_HEIGHT}
          maxValue={Math.max(maxCount, MIN_AXIS_MAXIMUM)}
          yAxisExtraHeight={VALUE_LABEL_HEIGHT}
          // The chart's own spacing is one-sided. Equal margins keep each bar centred in its
          // column when a right-to-left layout reverses the row.
          barWidth={columnWidth}
          spacing={0}
          initialSpacing={0}
          barStyle={{
            width: columnWidth - 2 * BAR_MARGIN,
            marginHorizontal: BAR_MARGIN,
            borderTopLeftRadius: BAR_RADIUS,
            borderTopRightRadius: BAR_RADIUS,
          }}
          xAxisThickness={0}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
      )}
    </View>
  );
}
