import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';

interface StatsCardProps {
  title: string;
  summary?: string;
  children?: ReactNode;
}

export function StatsCard({ title, summary, children }: StatsCardProps): ReactNode {
  return (
    <Card className="gap-2">
      <View>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {summary !== undefined && (
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
