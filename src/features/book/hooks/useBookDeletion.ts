import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import type { Book } from '@/domain/book';
import { useDeleteBooksMutation } from '@/queries/useDeleteBooksMutation';

interface BookDeletion {
  /** True from the confirmation until the screen has closed. */
  isDeleting: boolean;
  confirmDelete(book: Book): Promise<void>;
}

export function useBookDeletion(): BookDeletion {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const deleteMutation = useDeleteBooksMutation();

  function closeScreen(): void {
    toast.showSuccess(t('bookDetail.deleted'));
    navigation.goBack();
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
      if (isConfirmed) deleteMutation.mutate([book.id], { onSuccess: closeScreen });
    },
  };
}
