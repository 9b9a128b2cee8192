import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

/** The large title of a tab, followed by its actions. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="min-h-[60px] flex-row items-center pb-2 pe-2.5 ps-5 pt-2">
      <Text role="heading" variant="title" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
