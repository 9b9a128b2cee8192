import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { MIRRORED_STYLE } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getGoalFraction, type GoalProgress } from '@/domain/goal';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/themes/ThemeScope';
import { useFontScale } from '@/themes/useFontScale';

const RING_SIZE = 112;
const MAX_RING_SCALE = 2;
const STROKE_WIDTH = 9;
const TRACK_OPACITY = 0.25;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function GoalRing({ finishedCount, targetBooks }: GoalProgress): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatList, formatNumber, isRightToLeft } = useLocalization();
  const size = RING_SIZE * Math.min(useFontScale(), MAX_RING_SCALE);
  const fraction = getGoalFraction({ finishedCount, targetBooks });
  const nameParts =
    targetBooks === null
      ? [t('status.finished'), t('common.bookCount', { count: finishedCount })]
      : [t('goal.title'), t('goal.progress', { finished: finishedCount, target: targetBooks })];

  return (
    <View
      accessible
      role="img"
      aria-label={formatList(nameParts)}
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0" style={isRightToLeft ? MIRRORED_STYLE : undefined}>
        <Svg width={size} height={size} viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}>
          <Circle {...CIRCLE_PROPS} stroke={colors.chart} strokeOpacity={TRACK_OPACITY} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.chart}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      </View>
      <Text variant="title" align="center" className="-my-1">
        {formatNumber(finishedCount)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {targetBooks === null
          ? t('yearlyReview.books', { count: finishedCount })
          : t('goal.ofTarget', { target: targetBooks })}
      </Text>
    </View>
  );
}
