import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_BOOK_FIELDS } from '@/domain/book';
import { applyBookEdit } from '@/domain/bookEdit';
import type { NewBookParams } from '@/domain/routeParams';

import { toBookFields, toFormValues, type BookFormValues } from '../bookFormValues';
import { useBookForm } from '../hooks/useBookForm';
import { useSaveNewBook } from '../hooks/useSaveNewBook';

import { BookForm } from './BookForm';

export function NewBookEditor({
  prefill,
  shelfIds,
  thumbnailUrl,
  hasLookupFailed,
}: NewBookParams): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialFields = { ...DEFAULT_BOOK_FIELDS, ...prefill };
  const initialValues = toFormValues(initialFields, shelfIds, thumbnailUrl);
  const { form, disableGuard } = useBookForm(initialValues);
  const saveNewBook = useSaveNewBook(openBook);

  /** Shows Book Detail with only the tabs beneath it. */
  function openBook(bookId: string): void {
    disableGuard();
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'BookDetail', params: { bookId } }],
      }),
    );
  }

  function saveValues(values: BookFormValues): Promise<void> {
    const fields = applyBookEdit(initialFields, toBookFields(values));
    return saveNewBook({ fields, shelfIds: values.shelfIds });
  }

  return (
    <BookForm
      title={t('editBook.newTitle')}
      notice={hasLookupFailed ? t('addBook.lookupFailed') : undefined}
      form={form}
      initialValues={initialValues}
      onSave={saveValues}
    />
  );
}
