import type { ReactNode } from 'react';

import { ArtworkText } from '@/components/ArtworkText';
import { needsSystemFont } from '@/themes/fontStyles';
import type { ColorToken, FontRole } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';

interface CardTextStyle {
  fontSize: number;
  font: FontRole;
  color: ColorToken;
  isUppercase?: boolean;
}

const VARIANT_STYLES = {
  title: { fontSize: 12, font: 'strong', color: 'accent', isUppercase: true },
  year: { fontSize: 56, font: 'heading', color: 'text' },
  total: { fontSize: 24, font: 'heading', color: 'text' },
  label: { fontSize: 11, font: 'strong', color: 'textSecondary', isUppercase: true },
  bookTitle: { fontSize: 13, font: 'strong', color: 'text' },
  detail: { fontSize: 13, font: 'regular', color: 'textSecondary' },
  appName: { fontSize: 13, font: 'italic', color: 'textSecondary' },
} satisfies Record<string, CardTextStyle>;

const UPPERCASE_STYLE = { textTransform: 'uppercase', letterSpacing: 1.2 } as const;

interface CardTextProps {
  variant: keyof typeof VARIANT_STYLES;
  align?: 'center' | 'auto';
  numberOfLines?: number;
  children: string;
}

/** Text on the card. Its size is fixed, so that the shared image is the same at every text size. */
export function CardText({ variant, align = 'center', ...props }: CardTextProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, font, color, isUppercase }: CardTextStyle = VARIANT_STYLES[variant];

  return (
    <ArtworkText
      fontSize={fontSize}
      font={font}
      color={colors[color]}
      style={[
        { textAlign: align, maxWidth: '100%' },
        isUppercase && !needsSystemFont(props.children) && UPPERCASE_STYLE,
      ]}
      {...props}
    />
  );
}
