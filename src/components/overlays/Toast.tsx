import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SHADOWS } from '@/themes/themes';

import { useEntryProgress } from './useEntryProgress';

export interface ToastProps {
  message: string;
  isError: boolean;
}

export function Toast({ message, isError }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const progress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * 24 }],
  }));

  return (
    <View className="absolute w-full px-5" style={{ top: insets.top + 4, pointerEvents: 'none' }}>
      <Animated.View style={entryStyle}>
        <View
          className={clsx(
            'max-w-full flex-row items-center gap-2 self-center rounded-card border bg-card px-4 py-3',
            isError ? 'border-destructive' : 'border-outline',
          )}
          style={SHADOWS.floating}
        >
          <Icon
            icon={isError ? AlertCircleIcon : Tick02Icon}
            size={20}
            color={isError ? 'destructive' : 'success'}
          />
          <Text role={isError ? 'alert' : 'status'} variant="caption" className="shrink">
            {message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
