import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import type { WriteContext } from '@/database/schema';

import { useDatabaseMutation } from './useDatabaseMutation';

interface ConfirmedDeleteOptions {
  title: string;
  message: string;
  successMessage: string;
  deleteRecord(context: WriteContext): Promise<void>;
  onDeleted(): void;
}

/** Returns a function that asks for confirmation, runs `deleteRecord` and reports the result. */
export function useConfirmedDelete({
  title,
  message,
  successMessage,
  deleteRecord,
  onDeleted,
}: ConfirmedDeleteOptions): () => Promise<void> {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const deleteMutation = useDatabaseMutation(async (context) => {
    await deleteRecord(context);
    // Shown here, because the refresh after the write can unmount the caller.
    toast.showSuccess(successMessage);
  });

  return async function confirmDelete() {
    const isConfirmed = await dialog.askConfirmation({
      title,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: () => onDeleted() });
  };
}
