import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pressable } from '@/components/controls/Pressable';
import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

/** Marks the position of the page number, which differs between translations. */
const PAGE_PLACEHOLDER = '\ufffc';

interface PageButtonProps {
  page: number;
  pageCount: number;
  onPress(): void;
}

/** "page X of Y", with X drawn as an input. */
export function PageButton({ page, pageCount, onPress }: PageButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const isNarrowWindow = useIsNarrowWindow();
  const labelVariant = isNarrowWindow ? 'caption' : 'body';
  const [prefix, suffix] = t('bookDetail.pageOfTotal', { page: PAGE_PLACEHOLDER, total: pageCount })
    .split(PAGE_PLACEHOLDER)
    .map((part) => part.trim());

  return (
    <Pressable
      label={t('common.pageOfTotal', { page, total: pageCount })}
      onPress={onPress}
      className="min-h-11 shrink grow flex-row flex-wrap items-baseline justify-center gap-x-1.5 py-1"
    >
      <Text variant={labelVariant} color="textSecondary">
        {prefix}
      </Text>
      <Text
        variant={isNarrowWindow ? 'heading' : 'headline'}
        align="center"
        className="min-w-8 border-b border-outline pb-0.5"
      >
        {formatNumber(page)}
      </Text>
      <Text variant={labelVariant} color="textSecondary">
        {suffix}
      </Text>
    </Pressable>
  );
}
