import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Field } from '@/components/forms/Field';
import { BOOK_FORMATS } from '@/domain/book';

import type { BookFieldProps } from './bookFieldProps';

export function FormatField({ control }: BookFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: format, onChange: setFormat } = useController({ control, name: 'format' }).field;
  const label = t('bookDetail.facts.format');

  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={BOOK_FORMATS.map((value) => ({ value, label: t(`format.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
    </Field>
  );
}
