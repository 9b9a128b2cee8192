import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type ObjectSchema } from 'yup';

import { DateField } from '@/components/forms/DateField';
import type { WriteContext } from '@/database/schema';

import type { ReadDates } from '../hooks/useReadDescription';

import { FormSheet } from './FormSheet';

function createReadDatesSchema(t: TFunction): ObjectSchema<ReadDates> {
  return object({
    startedAt: string().defined().nullable(),
    finishedAt: string()
      .defined()
      .nullable()
      .test('order', t('editBook.errors.dateOrder'), (finishedAt, { parent }) => {
        const { startedAt } = parent as ReadDates;
        return startedAt === null || finishedAt === null || startedAt <= finishedAt;
      }),
  });
}

interface ReadDatesSheetProps {
  title: string;
  dates: ReadDates;
  successMessage: string;
  writeValues(context: WriteContext, dates: ReadDates): Promise<unknown>;
  onClose(): void;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** Edits the dates of a finished read. */
export function ReadDatesSheet({ dates, children, ...sheetProps }: ReadDatesSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<ReadDates>({
    defaultValues: { startedAt: dates.startedAt, finishedAt: dates.finishedAt },
    resolver: yupResolver(createReadDatesSchema(t)),
  });
  const dateFields = [
    { name: 'startedAt', label: t('bookDetail.facts.started') },
    { name: 'finishedAt', label: t('bookDetail.facts.finished') },
  ] as const;

  return (
    <FormSheet form={form} {...sheetProps}>
      {dateFields.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ deps: ['finishedAt'] }}
          render={({ field, fieldState }) => (
            <DateField
              label={label}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      ))}
      {children}
    </FormSheet>
  );
}
