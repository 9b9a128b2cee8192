import { useState, type ReactNode } from 'react';
import { Controller, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RatingInput } from '@/components/books/RatingInput';
import { Button } from '@/components/controls/Button';
import { Field } from '@/components/forms/Field';
import { FormTextField } from '@/components/forms/FormTextField';
import { OrnamentDivider } from '@/components/layout/OrnamentDivider';
import { StackScreen } from '@/components/layout/StackScreen';
import { useToast } from '@/components/overlays/ToastProvider';
import { Notice } from '@/components/states/Notice';

import type { BookFormValues } from '../bookFormValues';

import { AuthorsField } from './AuthorsField';
import { CoverField } from './CoverField';
import { EditionFields } from './EditionFields';
import { FormatField } from './FormatField';
import { GenresField } from './GenresField';
import { ReadingFields } from './ReadingFields';
import { ShelvesField } from './ShelvesField';
import { TitleField } from './TitleField';

interface BookFormProps {
  title: string;
  notice?: string;
  form: UseFormReturn<BookFormValues>;
  initialValues: BookFormValues;
  onSave(values: BookFormValues): Promise<void>;
  /** Shown after the last field. */
  children?: ReactNode;
}

export function BookForm({
  title,
  notice,
  form,
  initialValues,
  onSave,
  children,
}: BookFormProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { control, handleSubmit } = form;
  // Set on blur: the placeholder's colour is a hash of the title and would flash on each keystroke.
  const [placeholderTitle, setPlaceholderTitle] = useState(initialValues.title);

  /** An invalid text input scrolls into view when it takes the focus. A date field cannot. */
  function showDateError({ reading }: FieldErrors<BookFormValues>): void {
    if (reading?.message) toast.showError(reading.message);
  }

  return (
    <StackScreen
      title={title}
      exit="close"
      footer={<Button label={t('common.save')} onPress={handleSubmit(onSave, showDateError)} />}
    >
      {notice !== undefined && <Notice message={notice} />}
      <CoverField control={control} placeholderTitle={placeholderTitle} />
      <TitleField control={control} onBlur={setPlaceholderTitle} />
      <AuthorsField control={control} />
      <EditionFields control={control} />
      <OrnamentDivider />
      <ReadingFields control={control} initialState={initialValues.reading} />
      <Controller
        control={control}
        name="rating"
        render={({ field }) => (
          <Field label={t('rating.label')}>
            <RatingInput value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <ShelvesField control={control} />
      <OrnamentDivider />
      <FormatField control={control} />
      <GenresField control={control} />
      <FormTextField
        control={control}
        name="notes"
        label={t('bookDetail.sections.notes')}
        multiline
      />
      {children}
    </StackScreen>
  );
}
