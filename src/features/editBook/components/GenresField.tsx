import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/Field';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { BookFieldProps } from './bookFieldProps';
import { ChipSelect } from './ChipSelect';
import { GenreSheet } from './GenreSheet';

export function GenresField({ control }: BookFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatGenre } = useLocalization();
  const { value: genres, onChange: setGenres } = useController({ control, name: 'genres' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Field label={t('bookDetail.facts.genres')}>
      <ChipSelect
        options={genres.map((value) => ({ value, label: formatGenre(value) }))}
        selectedValues={genres}
        onChange={setGenres}
        addButton={{ label: t('editBook.addGenre'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <GenreSheet genres={genres} onChange={setGenres} onClose={() => setIsSheetOpen(false)} />
      )}
    </Field>
  );
}
