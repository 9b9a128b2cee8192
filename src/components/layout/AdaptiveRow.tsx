import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/themes/useFontScale';

/** Lays out its children as equal columns, and stacks them at large text sizes. */
export function AdaptiveRow({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(
        children,
        (child) => child && <View className={isLargeText ? '' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
