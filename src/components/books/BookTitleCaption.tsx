import type { ReactNode } from 'react';

import { Text } from '@/components/Text';

/** Names the book that a form belongs to. */
export function BookTitleCaption({ title }: { title: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
      {title}
    </Text>
  );
}
