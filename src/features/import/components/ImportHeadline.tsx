import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface ImportHeadlineProps {
  /** A formatted number that `caption` completes. */
  figure?: string;
  caption: string;
  details: string;
}

export function ImportHeadline({ figure, caption, details }: ImportHeadlineProps): ReactNode {
  return (
    <View className="gap-0.5 pt-1">
      <View accessible role="heading">
        {figure !== undefined && (
          <Text variant="display" align="center">
            {figure}
          </Text>
        )}
        <Text variant="heading" align="center">
          {caption}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {details}
      </Text>
    </View>
  );
}
