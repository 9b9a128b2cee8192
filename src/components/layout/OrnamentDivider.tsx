import type { ReactNode } from 'react';
import { View } from 'react-native';

export function OrnamentDivider(): ReactNode {
  return (
    <View aria-hidden className="flex-row items-center gap-3 self-stretch py-0.5">
      <View className="h-px flex-1 bg-divider" />
      <View className="size-2 bg-accent" style={{ transform: [{ rotate: '45deg' }] }} />
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}
