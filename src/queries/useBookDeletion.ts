import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import type { Book } from '@/domain/book';

import { useDeleteBooksMutation } from './useDeleteBooksMutation';

interface BookDeletion {
  /** True from the confirmation until the screen has closed. */
  isDeleting: boolean;
  confirmDelete(book: Pick<Book, 'id' | 'title'>): Promise<void>;
}

/** Deletes one book after a confirmation, then calls `onDeleted`. */
export function useBookDeletion(onDeleted: () => void): BookDeletion {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const deleteMutation = useDeleteBooksMutation();

  function reportDeletion(): void {
    toast.showSuccess(t('bookDetail.deleted'));
    onDeleted();
  }

  return {
    isDeleting: deleteMutation.isPending || deleteMutation.isSuccess,
    async confirmDelete(book) {
      const isConfirmed = await dialog.askConfirmation({
        title: t('deleteBooks.title', { title: book.title }),
        message: t('deleteBooks.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) deleteMutation.mutate([book.id], { onSuccess: reportDeletion });
    },
  };
}
