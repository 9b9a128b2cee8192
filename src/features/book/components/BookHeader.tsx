import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/components/layout/StackHeader';
import { Text } from '@/components/Text';

interface BookHeaderProps {
  title: string;
  /** Repeats `title` on one line, after the heading has scrolled out of view. */
  isTitleVisible: boolean;
  actions: ReactNode;
}

export function BookHeader({ title, isTitleVisible, actions }: BookHeaderProps): ReactNode {
  return (
    <View className={clsx('border-b', isTitleVisible ? 'border-text/10' : 'border-transparent')}>
      {isTitleVisible && (
        <View aria-hidden className="absolute size-full justify-center pe-28 ps-14">
          <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        </View>
      )}
      <StackHeader exit="back" actions={actions} />
    </View>
  );
}
