import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverImage } from '@/components/books/BookCover';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { CARD_CLASSES } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CatalogueRecord } from '@/services/catalogue';
import { useIsLargeText } from '@/themes/useFontScale';

const THUMBNAIL_WIDTH = 52;

interface CatalogueResultCardProps {
  record: CatalogueRecord;
  onPress(): void;
}

export function CatalogueResultCard({ record, onPress }: CatalogueResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatList, formatDetails, formatGenre } = useLocalization();
  const isLargeText = useIsLargeText();
  const authors = formatList(record.authors);
  const details = formatDetails([
    record.pageCount === null ? null : t('common.pageCount', { count: record.pageCount }),
    ...record.genres.slice(0, 1).map(formatGenre),
  ]);

  return (
    <Pressable
      label={formatList([record.title, authors, details].filter(Boolean))}
      onPress={onPress}
      className={clsx(CARD_CLASSES, 'gap-3.5 p-3', !isLargeText && 'flex-row items-center')}
    >
      <CoverImage title={record.title} imageUri={record.thumbnailUrl} width={THUMBNAIL_WIDTH} />
      <View className={clsx('gap-0.5', !isLargeText && 'flex-1')}>
        <Text variant="subheading" numberOfLines={3}>
          {record.title}
        </Text>
        {authors !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {authors}
          </Text>
        )}
        {details !== '' && (
          <Text variant="footnote" color="textSecondary">
            {details}
          </Text>
        )}
      </View>
      {!isLargeText && <Icon icon={Add01Icon} color="brandText" />}
    </Pressable>
  );
}
