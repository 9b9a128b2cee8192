import BookSearchIcon from '@hugeicons/core-free-icons/BookSearchIcon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/forms/Field';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { collapseWhitespace } from '@/domain/text';

import { EMPTY_COVER, type CoverValue } from '../bookFormValues';
import { listCoverQueries } from '../catalogueCovers';
import { useCoverPhotoPicker } from '../hooks/useCoverPhotoPicker';

import type { BookFieldProps } from './bookFieldProps';
import { CatalogueCoverSheet } from './CatalogueCoverSheet';
import { CoverButton } from './CoverButton';

export function CoverField({
  control,
  placeholderTitle,
}: BookFieldProps & { placeholderTitle: string }): ReactNode {
  const { t } = useTranslation();
  const { value: cover, onChange } = useController({ control, name: 'cover' }).field;
  const [title, authors, isbn] = useWatch({ control, name: ['title', 'authors', 'isbn'] });
  const photoPicker = useCoverPhotoPicker();
  const [openSheet, setOpenSheet] = useState<'actions' | 'catalogue' | null>(null);
  const hasCover = cover.coverPath !== null || cover.coverUrl !== null;
  const catalogueQueries = listCoverQueries({ title, authors, isbn });

  function setCover(coverFields: Partial<CoverValue>): void {
    photoPicker.reset();
    onChange({ ...EMPTY_COVER, ...coverFields });
  }

  function choosePhoto(): void {
    photoPicker.mutate(undefined, {
      onSuccess(coverPath) {
        if (coverPath !== null) setCover({ coverPath });
      },
    });
  }

  const actions: SheetAction[] = [
    { label: t('editBook.cover.choosePhoto'), icon: Image01Icon, onPress: choosePhoto },
  ];
  if (catalogueQueries.length > 0) {
    actions.push({
      label: t('editBook.cover.findInCatalogue'),
      description: t('editBook.cover.cataloguePrivacy'),
      icon: BookSearchIcon,
      onPress: () => setOpenSheet('catalogue'),
    });
  }
  if (hasCover) {
    actions.push({
      label: t('editBook.cover.remove'),
      icon: Delete02Icon,
      isDestructive: true,
      onPress: () => setCover(EMPTY_COVER),
    });
  }

  return (
    <View className="items-center">
      <CoverButton
        label={hasCover ? t('editBook.cover.change') : t('editBook.cover.add')}
        title={collapseWhitespace(placeholderTitle)}
        cover={cover}
        isBusy={photoPicker.isPending}
        onPress={() => setOpenSheet('actions')}
      />
      <FieldError message={photoPicker.isError ? t('editBook.cover.photoFailed') : undefined} />
      {openSheet === 'actions' && (
        <ActionSheet
          title={t('editBook.cover.title')}
          actions={actions}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'catalogue' && (
        <CatalogueCoverSheet
          queries={catalogueQueries}
          onSelect={setCover}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}
