import BookSearchIcon from '@hugeicons/core-free-icons/BookSearchIcon';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COVER_WIDTHS, CoverImage } from '@/components/books/BookCover';
import { Pressable } from '@/components/controls/Pressable';
import { Sheet } from '@/components/overlays/Sheet';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton } from '@/components/states/Skeleton';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/ServicesContext';
import { COVER_HEIGHT_RATIO } from '@/themes/placeholderCover';

import type { CoverValue } from '../bookFormValues';
import { searchCovers } from '../catalogueCovers';

interface CatalogueCoverSheetProps {
  queries: string[];
  onSelect(cover: Pick<CoverValue, 'coverUrl' | 'thumbnailUrl'>): void;
  onClose(): void;
}

export function CatalogueCoverSheet({
  queries,
  onSelect,
  onClose,
}: CatalogueCoverSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { language, formatList } = useLocalization();
  const { data: records } = useQuery({
    queryKey: ['catalogueCovers', queries, language],
    queryFn: () => searchCovers(services, queries, language),
    gcTime: 0,
  });

  return (
    <Sheet title={t('editBook.cover.findInCatalogue')} onClose={onClose}>
      {records === undefined && (
        <Skeleton blockHeights={[COVER_WIDTHS.grid * COVER_HEIGHT_RATIO]} />
      )}
      {records?.length === 0 && (
        <EmptyState
          icon={BookSearchIcon}
          title={t('editBook.cover.notFoundTitle')}
          message={t('editBook.cover.notFoundMessage')}
        />
      )}
      <View className="flex-row flex-wrap justify-center gap-4">
        {records?.map(({ title, authors, coverUrl, thumbnailUrl }, index) => (
          <Pressable
            key={index}
            label={formatList([title, ...authors])}
            onPress={() => {
              onClose();
              onSelect({ coverUrl, thumbnailUrl });
            }}
          >
            <CoverImage title={title} imageUri={thumbnailUrl} width={COVER_WIDTHS.grid} />
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
