import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { getFontStyle, needsSystemFont } from '@/themes/fontStyles';
import type { FontRole } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';

interface ArtworkTextProps extends TextProps {
  children: string;
  fontSize: number;
  /** A colour value, not a token name. */
  color: string;
  font?: FontRole;
}

/** Lettering that is part of a picture, such as a cover or a spine. Ignores the system text size. */
export function ArtworkText({
  fontSize,
  color,
  font = 'heading',
  style,
  ...props
}: ArtworkTextProps): ReactNode {
  const fontStyle = getFontStyle(useTheme(), font, needsSystemFont(props.children));
  return (
    <NativeText
      allowFontScaling={false}
      style={[fontStyle, { fontSize, color, textAlign: 'center' }, style]}
      {...props}
    />
  );
}
