import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';

/** Returns a function that resolves to whether the reader agrees to discard unsaved changes. */
export function useDiscardPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const dialog = useDialog();
  return () =>
    dialog.askConfirmation({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discardChanges.discard'),
      cancelLabel: t('discardChanges.keepEditing'),
      isDestructive: true,
    });
}
