import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToggleChip } from '@/components/controls/ToggleChip';
import { Field } from '@/components/forms/Field';
import { BOOK_FORMATS } from '@/domain/book';

import type { BookFieldProps } from './bookFieldProps';

export function FormatField({ control }: BookFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: format, onChange: setFormat } = useController({ control, name: 'format' }).field;
  const label = t('bookDetail.facts.format');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {BOOK_FORMATS.map((value) => (
          <ToggleChip
            key={value}
            role="radio"
            label={t(`format.${value}`)}
            isChecked={value === format}
            onPress={() => setFormat(value)}
          />
        ))}
      </View>
    </Field>
  );
}
