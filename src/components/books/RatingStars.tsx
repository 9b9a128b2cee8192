import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { MIRRORED_STYLE } from '@/components/Icon';
import { MAX_RATING } from '@/domain/book';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/themes/ThemeScope';

const CELL_SIZE = 24;
/** Relative paths that start at the top point of a star. */
const HALF_STAR_PATH = 'l-2.9 6-6.6 .9 4.8 4.6-1.2 6.6 5.9-3.2';
const STAR_PATH = `${HALF_STAR_PATH} 5.9 3.2-1.2-6.6 4.8-4.6-6.6-.9`;
const STAR_INDEXES = Array.from({ length: MAX_RATING }, (_, index) => index);

function getRatingPath(rating: number): string {
  return STAR_INDEXES.filter((index) => index < rating)
    .map(
      (index) =>
        `M${(index + 0.5) * CELL_SIZE} 2.6${index + 1 <= rating ? STAR_PATH : HALF_STAR_PATH}z`,
    )
    .join('');
}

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
      <Svg width={width} height={starSize} viewBox={`0 0 ${CELL_SIZE * MAX_RATING} ${CELL_SIZE}`}>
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
