import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconData } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorToken } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';

import { Pressable } from './Pressable';
import { useExclusiveAction } from './useExclusiveAction';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

const VARIANT_STYLES: Record<ButtonVariant, { container: string; color: ColorToken }> = {
  primary: { container: 'min-h-12 bg-brand px-4 py-2', color: 'onBrand' },
  secondary: { container: 'min-h-12 bg-controlBackground px-4 py-2', color: 'text' },
  destructive: { container: 'min-h-12 border border-destructive px-4 py-2', color: 'destructive' },
  link: { container: 'min-h-11 min-w-11', color: 'brandText' },
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconData;
  /** The alignment of a label that wraps. */
  labelAlign?: 'start' | 'center';
  isDisabled?: boolean;
  isBusy?: boolean;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  labelAlign = 'center',
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isRunning, runAction } = useExclusiveAction(onPress);
  const { container, color } = VARIANT_STYLES[variant];
  const hasSpinner = isBusy || isRunning;

  return (
    <Pressable
      label={accessibilityLabel}
      onPress={() => void runAction()}
      disabled={isDisabled || isBusy}
      aria-busy={hasSpinner}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control',
        container,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {hasSpinner && (
        <View aria-hidden>
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
      {icon && !hasSpinner && (
        <Icon icon={icon} size={variant === 'link' ? 18 : 20} color={color} />
      )}
      <Text
        variant={variant === 'link' ? 'caption' : 'body'}
        font="strong"
        color={color}
        align={labelAlign}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
