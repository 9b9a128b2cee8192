import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { listLibraryGenres } from '@/database/genreReads';
import { GENRE_IDS } from '@/domain/genres';
import { normalizeSearchText } from '@/domain/searchText';
import { collapseWhitespace, foldCase } from '@/domain/text';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

import { ChipSelect } from './ChipSelect';

const MAX_GENRE_LENGTH = 40;

interface GenreSheetProps {
  genres: string[];
  onChange(genres: string[]): void;
  onClose(): void;
}

export function GenreSheet({ genres, onChange, onClose }: GenreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatGenre, language } = useLocalization();
  const { data: libraryGenres = [] } = useDatabaseQuery(['libraryGenres'], listLibraryGenres);
  const [text, setText] = useState('');
  const typedName = collapseWhitespace(text);

  const options = [...new Set([...GENRE_IDS, ...libraryGenres, ...genres])]
    .map((value) => ({ value, label: formatGenre(value) }))
    .filter(({ label }) => normalizeSearchText(label).includes(normalizeSearchText(typedName)))
    .sort((first, second) => first.label.localeCompare(second.label, language));
  // A typed name that equals a listed one selects it, so that Stats counts them as one genre.
  const exactOption = options.find(({ label }) => foldCase(label) === foldCase(typedName));
  const isNewName = typedName !== '' && exactOption === undefined;

  function changeGenres(changedGenres: string[]): void {
    onChange(changedGenres);
    setText('');
  }

  function addTypedGenre(): void {
    if (typedName !== '') changeGenres([...new Set([...genres, exactOption?.value ?? typedName])]);
  }

  function confirmGenres(): void {
    addTypedGenre();
    onClose();
  }

  return (
    <Sheet
      title={t('bookDetail.facts.genres')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmGenres} />}
    >
      <TextField
        label={t('editBook.genreField')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_GENRE_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={addTypedGenre}
      />
      <ChipSelect
        options={options}
        selectedValues={genres}
        onChange={changeGenres}
        addButton={
          isNewName
            ? { label: t('editBook.addTypedGenre', { genre: typedName }), onPress: addTypedGenre }
            : undefined
        }
      />
    </Sheet>
  );
}
