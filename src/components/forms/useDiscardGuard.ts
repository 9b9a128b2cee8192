import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';

interface DiscardGuard {
  /** Call after saving and before navigating away. */
  disableGuard(): void;
}

/** Asks before the screen closes while `hasUnsavedChanges`, by any button or gesture. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isDisabledRef.current ||
      (await dialog.askConfirmation({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('discardChanges.discard'),
        cancelLabel: t('discardChanges.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
