import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { useToast } from '@/components/overlays/ToastProvider';
import { saveBookEdit } from '@/database/bookEditRepository';
import { getChangedFields } from '@/domain/bookEdit';
import { useBookDeletion } from '@/queries/useBookDeletion';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { deleteCoverFiles } from '@/services/coverFiles';
import { useServices } from '@/services/ServicesContext';

import { getFormChanges, type BookFormValues } from '../bookFormValues';
import { useBookForm } from '../hooks/useBookForm';

import { BookForm } from './BookForm';

interface StoredBookEditorProps {
  bookId: string;
  initialValues: BookFormValues;
}

export function StoredBookEditor({ bookId, initialValues }: StoredBookEditorProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const { form, disableGuard } = useBookForm(initialValues);
  const { isDeleting, confirmDelete } = useBookDeletion(() => {
    disableGuard();
    navigation.dispatch(StackActions.popToTop());
  });
  const saveMutation = useDatabaseMutation(async (context, values: BookFormValues) => {
    const replacedCoverPaths = await saveBookEdit(context, {
      bookId,
      changes: getFormChanges(initialValues, values),
      shelfIds: getChangedFields(initialValues, values).shelfIds,
      shouldKeepFinishedRead: values.reading.isReread,
    });
    await deleteCoverFiles(files, replacedCoverPaths);
  });

  async function saveBook(values: BookFormValues): Promise<void> {
    try {
      await saveMutation.mutateAsync(values);
    } catch {
      return; // The mutation has shown the error.
    }
    toast.showSuccess(t('editBook.saved'));
    disableGuard();
    navigation.dispatch(StackActions.popTo('BookDetail', { bookId }, { merge: true }));
  }

  return (
    <BookForm
      title={t('editBook.editTitle')}
      form={form}
      initialValues={initialValues}
      onSave={saveBook}
    >
      <Button
        label={t('editBook.delete')}
        variant="destructive"
        icon={Delete02Icon}
        isBusy={isDeleting}
        onPress={() => void confirmDelete({ id: bookId, title: initialValues.title })}
        className="mt-2"
      />
    </BookForm>
  );
}
