import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconData } from '@/components/Icon';
import { Text } from '@/components/Text';

interface BackupHeadlineProps {
  icon?: IconData;
  overline?: string;
  title: string;
  caption?: string;
}

export function BackupHeadline({ icon, overline, title, caption }: BackupHeadlineProps): ReactNode {
  return (
    <View className="gap-1 pb-1 pt-3">
      {icon && (
        <View className="items-center pb-2">
          <Icon icon={icon} size={44} color="accent" />
        </View>
      )}
      {overline !== undefined && (
        <Text variant="overline" color="accent" align="center">
          {overline}
        </Text>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" align="center" className="px-3">
          {caption}
        </Text>
      )}
    </View>
  );
}
