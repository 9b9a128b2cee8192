import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import { useDeleteBooksMutation } from '@/queries/useDeleteBooksMutation';

/** Returns a function that deletes `bookIds` after a confirmation. */
export function useBulkDelete(bookIds: string[], onDeleted: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const deleteMutation = useDeleteBooksMutation();
  const count = bookIds.length;

  return async function deleteSelectedBooks() {
    const isConfirmed = await dialog.askConfirmation({
      title: t('selection.deleteTitle', { count }),
      message: t('selection.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    deleteMutation.mutate(bookIds, {
      onSuccess() {
        toast.showSuccess(t('selection.deleted', { count }));
        onDeleted();
      },
    });
  };
}
