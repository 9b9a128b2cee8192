import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/TextField';

import type { BookFieldProps } from './bookFieldProps';

interface TitleFieldProps extends BookFieldProps {
  onBlur(title: string): void;
}

export function TitleField({ control, onBlur }: TitleFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'title' });
  const { ref, value: title, onChange: setTitle, onBlur: markTouched } = field;

  return (
    <TextField
      ref={ref}
      label={t('editBook.title')}
      value={title}
      error={fieldState.error?.message}
      onChangeText={setTitle}
      onBlur={() => {
        markTouched();
        onBlur(title);
      }}
      autoCapitalize="words"
      enterKeyHint="done"
    />
  );
}
