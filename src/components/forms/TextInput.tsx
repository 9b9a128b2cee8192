import { clsx } from 'clsx';
import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { getFontStyle, needsSystemFont } from '@/themes/fontStyles';
import type { FontRole } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';

export interface TextInputProps extends ComponentPropsWithRef<typeof NativeTextInput> {
  /** The accessible name. */
  label: string;
  font?: FontRole;
  variant?: 'body' | 'headline';
}

/** A themed input without a border or a visible label. Forms use `TextField`. */
export function TextInput({
  label,
  font = 'regular',
  variant = 'body',
  className,
  style,
  ...props
}: TextInputProps): ReactNode {
  const theme = useTheme();
  const { isRightToLeft } = useLocalization();
  const isSystemFont = needsSystemFont(props.value || (props.placeholder ?? ''));

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.brandText}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={clsx(variant === 'body' ? 'text-body' : 'text-headline', className)}
      style={[
        // Unlike Text, an input does not swap left and right in a right-to-left layout.
        { color: theme.colors.text, textAlign: isRightToLeft ? 'right' : 'left' },
        getFontStyle(theme, font, isSystemFont),
        style,
      ]}
      {...props}
    />
  );
}
