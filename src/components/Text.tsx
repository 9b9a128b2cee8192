import { clsx } from 'clsx';
import { Children, isValidElement, type ReactNode, type Ref } from 'react';
import {
  Text as NativeText,
  type HostInstance,
  type TextProps as NativeTextProps,
} from 'react-native';

import { getFontStyle, needsSystemFont } from '@/themes/fontStyles';
import textVariants from '@/themes/textVariants.json';
import type { ColorToken, FontRole } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';

export type TextVariant = keyof typeof textVariants;

const VARIANT_STYLES: Record<TextVariant, { size: string; leading: string; font: FontRole }> = {
  display: { size: 'text-display', leading: 'leading-display', font: 'heading' },
  title: { size: 'text-title', leading: 'leading-title', font: 'heading' },
  headline: { size: 'text-headline', leading: 'leading-headline', font: 'heading' },
  heading: { size: 'text-heading', leading: 'leading-heading', font: 'heading' },
  subheading: { size: 'text-subheading', leading: 'leading-subheading', font: 'heading' },
  body: { size: 'text-body', leading: 'leading-body', font: 'regular' },
  caption: { size: 'text-caption', leading: 'leading-caption', font: 'regular' },
  footnote: { size: 'text-footnote', leading: 'leading-footnote', font: 'regular' },
  overline: { size: 'text-overline', leading: 'leading-overline', font: 'strong' },
  tabLabel: { size: 'text-tabLabel', leading: 'leading-tabLabel', font: 'regular' },
};

// React Native swaps left and right text alignment in a right-to-left layout.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

export interface TextProps extends NativeTextProps {
  ref?: Ref<HostInstance>;
  variant?: TextVariant;
  color?: ColorToken;
  font?: FontRole;
  align?: keyof typeof ALIGNMENT_CLASSES;
}

function getTextContent(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) =>
      isValidElement<NativeTextProps>(child) ? getTextContent(child.props.children) : String(child),
    )
    .join('');
}

/** Themed text. Scripts that the bundled fonts lack get the system font and its own line height. */
export function Text({
  variant = 'body',
  color = 'text',
  font,
  align = 'start',
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const { size, leading, font: variantFont } = VARIANT_STYLES[variant];
  const isSystemFont = needsSystemFont(getTextContent(props.children));

  return (
    <NativeText
      maxFontSizeMultiplier={textVariants[variant].maxScale ?? undefined}
      className={clsx(
        size,
        ALIGNMENT_CLASSES[align],
        !isSystemFont && leading,
        !isSystemFont && variant === 'overline' && 'uppercase tracking-[1.2px]',
        className,
      )}
      style={[
        { color: theme.colors[color] },
        getFontStyle(theme, font ?? variantFont, isSystemFont),
        style,
      ]}
      {...props}
    />
  );
}

/** A run inside a `Text`. Inherits every style that it does not set. */
export function TextSpan({
  font,
  style,
  ...props
}: NativeTextProps & { font?: FontRole }): ReactNode {
  const theme = useTheme();
  const fontStyle =
    font && getFontStyle(theme, font, needsSystemFont(getTextContent(props.children)));
  return <NativeText style={[fontStyle, style]} {...props} />;
}
