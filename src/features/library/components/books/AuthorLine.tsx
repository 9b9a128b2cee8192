import type { ReactNode } from 'react';

import { Text, type TextVariant } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useIsLargeText } from '@/themes/useFontScale';

export function AuthorLine({
  authors,
  variant,
}: {
  authors: string[];
  variant: TextVariant;
}): ReactNode {
  const { formatList } = useLocalization();
  const isLargeText = useIsLargeText();
  if (authors.length === 0) return null;
  return (
    <Text variant={variant} color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
      {formatList(authors)}
    </Text>
  );
}
