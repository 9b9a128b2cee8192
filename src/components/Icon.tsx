import { HugeiconsIcon, type IconSvgElement } from '@hugeicons/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ColorToken } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';

export type IconData = IconSvgElement;

export const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

export interface IconProps {
  icon: IconData;
  size?: number;
  color?: ColorToken;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

/** A decorative line icon, hidden from screen readers. */
export function Icon({
  icon,
  size = 22,
  color = 'text',
  isDirectional = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const { isRightToLeft } = useLocalization();
  return (
    <View aria-hidden style={isDirectional && isRightToLeft ? MIRRORED_STYLE : undefined}>
      <HugeiconsIcon icon={icon} size={size} color={colors[color]} strokeWidth={1.6} />
    </View>
  );
}
