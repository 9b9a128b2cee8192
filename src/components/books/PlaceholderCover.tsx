import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { ArtworkText } from '@/components/ArtworkText';
import { MIRRORED_STYLE } from '@/components/Icon';
import { getTitleInitials } from '@/domain/titleInitials';
import { useLocalization } from '@/i18n/LocalizationProvider';
import {
  COVER_FOIL_COLOR,
  COVER_FRAME,
  COVER_HEIGHT_RATIO,
  COVER_MEDALLION,
  getPlaceholderDesign,
} from '@/themes/placeholderCover';

/** A cloth binding with the initials of `title` in a medallion. */
export const PlaceholderCover = memo(function PlaceholderCover({
  title,
  width,
}: {
  title: string;
  width: number;
}): ReactNode {
  const { isRightToLeft } = useLocalization();
  const { color, patternPath } = getPlaceholderDesign(title);
  const initials = getTitleInitials(title);
  const scale = width / 100;
  const { cx, cy, r } = COVER_MEDALLION;

  return (
    <View>
      <View style={isRightToLeft ? MIRRORED_STYLE : undefined}>
        <Svg width={width} height={width * COVER_HEIGHT_RATIO} viewBox="0 0 100 150">
          <Rect width={100} height={150} fill={color} />
          <Path
            d={patternPath}
            fill="none"
            stroke={COVER_FOIL_COLOR}
            strokeOpacity={0.26}
            strokeWidth={0.6}
          />
          <Rect
            {...COVER_FRAME}
            fill="none"
            stroke={COVER_FOIL_COLOR}
            strokeOpacity={0.75}
            strokeWidth={0.9}
          />
          <Circle cx={cx} cy={cy} r={r} fill={color} stroke={COVER_FOIL_COLOR} strokeWidth={1.1} />
          <Circle
            cx={cx}
            cy={cy}
            r={r - 3}
            fill="none"
            stroke={COVER_FOIL_COLOR}
            strokeOpacity={0.6}
            strokeWidth={0.5}
          />
          <Rect width={4} height={150} fill="#ffffff" fillOpacity={0.1} />
          <Rect x={4} width={2.2} height={150} fill="#000000" fillOpacity={0.32} />
        </Svg>
      </View>
      <View
        className="absolute items-center justify-center"
        style={{
          start: (cx - r) * scale,
          top: (cy - r - 1) * scale,
          width: 2 * r * scale,
          height: 2 * r * scale,
        }}
      >
        <ArtworkText fontSize={(initials.length > 1 ? 20 : 26) * scale} color={COVER_FOIL_COLOR}>
          {initials}
        </ArtworkText>
      </View>
    </View>
  );
});
