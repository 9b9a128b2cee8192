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
      title: t('selection.deleteTitle'),
      message: t('selection.deleteMessage'),
      confirmLabel: t('selection.delete', { count }),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      // Deleting the last book unmounts the caller, so the callbacks of `mutate` would not run.
      await deleteMutation.mutateAsync(bookIds);
      toast.showSuccess(t('selection.deleted', { count }));
      onDeleted();
    } catch {
      // The mutation shows the error toast, and the selection stays for a retry.
    }
  };
}
