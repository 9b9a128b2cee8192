import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { useIsLargeText } from '@/themes/useFontScale';

import type { BookFieldProps } from './bookFieldProps';

export function EditionFields({ control }: BookFieldProps): ReactNode {
  const { t } = useTranslation();
  const isRow = !useIsLargeText();

  return (
    <View className={clsx('gap-3', isRow && 'flex-row')}>
      <FormTextField
        control={control}
        name="pageCount"
        label={t('editBook.pageCount')}
        inputMode="numeric"
        className={clsx(isRow && 'w-1/3')}
      />
      {/* Not the numeric keypad: an ISBN-10 can end in X. */}
      <FormTextField
        control={control}
        name="isbn"
        label={t('bookDetail.facts.isbn')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        className={clsx(isRow && 'flex-1')}
      />
    </View>
  );
}
