import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { useDiscardPrompt } from '@/components/forms/useDiscardPrompt';
import { Sheet } from '@/components/overlays/Sheet';
import { useToast } from '@/components/overlays/ToastProvider';
import type { WriteContext } from '@/database/schema';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';

interface FormSheetProps<Values extends FieldValues, Result> {
  title: string;
  form: UseFormReturn<Values>;
  successMessage: string;
  writeValues(context: WriteContext, values: Values): Promise<Result>;
  onSaved?: (result: Result) => void;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that saves `form`, and asks before it closes with unsaved changes. */
export function FormSheet<Values extends FieldValues, Result>({
  title,
  form,
  successMessage,
  writeValues,
  onSaved,
  onClose,
  children,
}: FormSheetProps<Values, Result>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const confirmDiscard = useDiscardPrompt();
  const { isDirty } = useFormState({ control: form.control });
  const saveMutation = useDatabaseMutation(writeValues);

  function saveValues(values: Values): void {
    saveMutation.mutate(values, {
      onSuccess(result) {
        toast.showSuccess(successMessage);
        onClose();
        onSaved?.(result);
      },
    });
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <Button
          label={t('common.save')}
          isBusy={saveMutation.isPending}
          onPress={form.handleSubmit(saveValues)}
        />
      }
    >
      {children}
    </Sheet>
  );
}
