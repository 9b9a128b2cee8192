import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconData } from '@/components/Icon';
import { Text } from '@/components/Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconData;
  illustration?: ReactNode;
  /** The actions that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 py-8">
      {illustration}
      {icon && <Icon icon={icon} size={44} color="accent" />}
      <View className="gap-2 self-stretch px-3">
        <Text role="heading" variant={illustration ? 'headline' : 'heading'} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View className="gap-2 self-stretch">{children}</View>}
    </View>
  );
}
