import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { Notice } from '@/components/states/Notice';
import { setCurrentPage } from '@/database/bookProgressRepository';
import type { Book } from '@/domain/book';
import { exceedsPageCount } from '@/domain/bookProgress';
import { parseWholeNumber } from '@/domain/wholeNumber';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useFinishPrompt } from '@/queries/useFinishPrompt';

import { createPageFormSchema, parsePage, type PageFormValues } from '../pageForm';

import { FormSheet } from './FormSheet';

/** Sets the current page and the page count, which can be from another edition. */
export function PageSheet({ book, onClose }: { book: Book; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDigits } = useLocalization();
  const offerFinish = useFinishPrompt();
  const form = useForm<PageFormValues>({
    defaultValues: {
      page: formatDigits(book.currentPage),
      pageCount: book.pageCount === null ? '' : formatDigits(book.pageCount),
    },
    resolver: yupResolver(createPageFormSchema(t)),
  });
  const page = parsePage(useWatch({ control: form.control, name: 'page' }));

  return (
    <FormSheet
      title={book.title}
      form={form}
      successMessage={t('bookDetail.progressSaved')}
      writeValues={(context, values) =>
        setCurrentPage(context, {
          bookId: book.id,
          page: parsePage(values.page),
          correctedPageCount: parseWholeNumber(values.pageCount),
        })
      }
      onSaved={offerFinish}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="page"
        dependentNames={['pageCount']}
        label={t('bookDetail.currentPage')}
        inputMode="numeric"
        autoFocus={book.pageCount !== null}
        selectTextOnFocus
      />
      {exceedsPageCount(book, page) && (
        <Notice message={t('pageInput.beyondPageCount', { pageCount: book.pageCount })} />
      )}
      <FormTextField
        control={form.control}
        name="pageCount"
        label={t('pageInput.pageCount')}
        inputMode="numeric"
        autoFocus={book.pageCount === null}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
