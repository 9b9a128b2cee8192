import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays out buttons side by side, and wraps them onto separate lines when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3 self-stretch">
      {Children.map(
        children,
        (child) => child && <View className="min-w-[46%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}
