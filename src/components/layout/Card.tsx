import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The card surface without padding, for a `Pressable` or a custom layout. */
export const CARD_CLASSES = 'rounded-card border border-divider bg-card';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={clsx(CARD_CLASSES, 'p-4', className)} {...props} />;
}
