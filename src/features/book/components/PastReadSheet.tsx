import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type ObjectSchema } from 'yup';

import { Button } from '@/components/controls/Button';
import { DateField } from '@/components/forms/DateField';
import { deletePastRead, updatePastRead } from '@/database/pastReadRepository';
import type { PastRead } from '@/domain/book';
import { useConfirmedDelete } from '@/queries/useConfirmedDelete';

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

interface PastReadSheetProps {
  pastRead: PastRead;
  onClose(): void;
}

export function PastReadSheet({ pastRead, onClose }: PastReadSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<ReadDates>({
    defaultValues: { startedAt: pastRead.startedAt, finishedAt: pastRead.finishedAt },
    resolver: yupResolver(createReadDatesSchema(t)),
  });
  const confirmDelete = useConfirmedDelete({
    title: t('bookDetail.pastReads.deleteTitle'),
    message: t('bookDetail.pastReads.deleteMessage'),
    successMessage: t('bookDetail.pastReads.deleted'),
    deleteRecord: (context) => deletePastRead(context, pastRead.id),
    onDeleted: onClose,
  });
  const dateFields = [
    { name: 'startedAt', label: t('bookDetail.facts.started') },
    { name: 'finishedAt', label: t('bookDetail.facts.finished') },
  ] as const;

  return (
    <FormSheet
      title={t('bookDetail.pastReads.edit')}
      form={form}
      successMessage={t('bookDetail.pastReads.saved')}
      writeValues={(context, dates) => updatePastRead(context, { id: pastRead.id, ...dates })}
      onClose={onClose}
    >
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
      <Button
        label={t('bookDetail.pastReads.delete')}
        variant="destructive"
        onPress={() => void confirmDelete()}
      />
    </FormSheet>
  );
}
