import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { MIRRORED_STYLE } from '@/components/Icon';
import { MAX_RATING } from '@/domain/book';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getRatingPath, RATING_VIEW_BOX } from '@/themes/ratingPath';
import { useTheme } from '@/themes/ThemeScope';

const OUTLINE_PATH = getRatingPath(MAX_RATING);

/** Five decorative stars, each `starSize` wide. The parent's accessible name states the rating. */
export function RatingStars({
  rating,
  starSize = 16,
}: {
  rating: number | null;
  starSize?: number;
}): ReactNode {
  const { colors } = useTheme();
  const { isRightToLeft } = useLocalization();
  const width = starSize * MAX_RATING;

  return (
    <View aria-hidden style={[{ width, pointerEvents: 'none' }, isRightToLeft && MIRRORED_STYLE]}>
      <Svg width={width} height={starSize} viewBox={RATING_VIEW_BOX}>
        {rating !== null && <Path d={getRatingPath(rating)} fill={colors.accent} />}
        <Path
          d={OUTLINE_PATH}
          fill="none"
          stroke={rating === null ? colors.outline : colors.accent}
          strokeWidth={1.1}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
