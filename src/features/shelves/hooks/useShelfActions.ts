import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import { deleteShelf, renameShelf } from '@/database/shelfRepository';
import type { ShelfSummary } from '@/domain/shelf';
import { useCreateShelfMutation } from '@/queries/shelfMutations';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';

interface ShelfActions {
  /** Rejects if the write fails. */
  saveNewShelf(name: string): Promise<void>;
  /** Rejects if the write fails. */
  saveShelfName(shelfId: string, name: string): Promise<void>;
  confirmShelfDeletion(shelf: ShelfSummary): Promise<void>;
}

export function useShelfActions(): ShelfActions {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const createMutation = useCreateShelfMutation();
  const renameMutation = useDatabaseMutation(renameShelf);
  const deleteMutation = useDatabaseMutation(deleteShelf);

  return {
    async saveNewShelf(name) {
      await createMutation.mutateAsync(name);
      toast.showSuccess(t('shelves.saved'));
    },
    async saveShelfName(shelfId, name) {
      await renameMutation.mutateAsync({ shelfId, name });
      toast.showSuccess(t('shelves.saved'));
    },
    async confirmShelfDeletion({ id, name }) {
      const isConfirmed = await dialog.askConfirmation({
        title: t('shelves.deleteTitle', { name }),
        message: t('shelves.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      deleteMutation.mutate(id, { onSuccess: () => toast.showSuccess(t('shelves.deleted')) });
    },
  };
}
