import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/themes/useFontScale';

import type { BookFieldProps } from './bookFieldProps';

export function EditionFields({ control }: BookFieldProps): ReactNode {
  const { t } = useTranslation();
  const isRow = !useIsLargeText();
  const pageCountLabel = t('editBook.pageCount');
  const isbnLabel = t('bookDetail.facts.isbn');

  return (
    <View className="gap-1.5">
      {/* Labels in different scripts differ in height. In their own row, they keep the inputs level. */}
      {isRow && (
        <View className="flex-row items-center gap-3">
          <Text variant="overline" color="textSecondary" className="w-2/5">
            {pageCountLabel}
          </Text>
          <Text variant="overline" color="textSecondary" className="flex-1">
            {isbnLabel}
          </Text>
        </View>
      )}
      <View className={clsx('gap-3', isRow && 'flex-row')}>
        <FormTextField
          control={control}
          name="pageCount"
          label={pageCountLabel}
          isLabelHidden={isRow}
          inputMode="numeric"
          className={clsx(isRow && 'w-2/5')}
        />
        {/* Not the numeric keypad: an ISBN-10 can end in X. */}
        <FormTextField
          control={control}
          name="isbn"
          label={isbnLabel}
          isLabelHidden={isRow}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          className={clsx(isRow && 'flex-1')}
        />
      </View>
    </View>
  );
}
