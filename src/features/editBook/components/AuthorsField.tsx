import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { TextField } from '@/components/forms/TextField';

import type { BookFieldProps } from './bookFieldProps';

/** One input for each author, because a name can contain any separator. */
export function AuthorsField({ control }: BookFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: authors, onChange: setAuthors } = useController({
    control,
    name: 'authors',
  }).field;

  function setAuthor(authorIndex: number, name: string): void {
    setAuthors(authors.map((author, index) => (index === authorIndex ? name : author)));
  }

  function renderAccessory(authorIndex: number): ReactNode {
    return authorIndex === 0 ? (
      <IconButton
        label={t('editBook.addAuthor')}
        icon={Add01Icon}
        size={20}
        color="brandText"
        onPress={() => setAuthors([...authors, ''])}
      />
    ) : (
      <IconButton
        label={t('editBook.removeAuthor', { position: authorIndex + 1 })}
        icon={Cancel01Icon}
        size={18}
        color="textSecondary"
        onPress={() => setAuthors(authors.filter((_, index) => index !== authorIndex))}
      />
    );
  }

  return (
    <View className="gap-4">
      {authors.map((author, index) => (
        <TextField
          key={index}
          label={
            index === 0
              ? t('editBook.author')
              : t('editBook.numberedAuthor', { position: index + 1 })
          }
          value={author}
          onChangeText={(name) => setAuthor(index, name)}
          autoFocus={index > 0 && author === ''}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          endAccessory={<View className="-me-3">{renderAccessory(index)}</View>}
        />
      ))}
    </View>
  );
}
