import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type ObjectSchema } from 'yup';

import { Button } from '@/components/controls/Button';
import { useExclusiveAction } from '@/components/controls/useExclusiveAction';
import { FormTextField } from '@/components/forms/FormTextField';
import { useDiscardPrompt } from '@/components/forms/useDiscardPrompt';
import { Sheet } from '@/components/overlays/Sheet';
import { MAX_SHELF_NAME_LENGTH, validateShelfName } from '@/domain/shelf';

interface ShelfNameValues {
  name: string;
}

function createSchema(t: TFunction, otherNames: string[]): ObjectSchema<ShelfNameValues> {
  return object({
    name: string()
      .defined()
      .test((name, { createError }) => {
        const error = validateShelfName(name, otherNames);
        if (error === null) return true;
        return createError({
          message: t(`shelves.nameError.${error}`, { limit: MAX_SHELF_NAME_LENGTH }),
        });
      }),
  });
}

interface ShelfNameSheetProps {
  title: string;
  initialName?: string;
  /** The names that the new name must differ from. */
  otherNames: string[];
  /** The sheet calls `onClose` when the promise resolves, and stays open when it rejects. */
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
}

export function ShelfNameSheet({
  title,
  initialName = '',
  otherNames,
  onSubmit,
  onClose,
}: ShelfNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardPrompt();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm<ShelfNameValues>({
    defaultValues: { name: initialName },
    resolver: yupResolver(createSchema(t, otherNames)),
  });

  async function saveName({ name }: ShelfNameValues): Promise<void> {
    try {
      await onSubmit(name);
      onClose();
    } catch {
      // The mutation shows the error toast, and the name stays for a retry.
    }
  }

  async function closeSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  // Shared by the button and the return key, so that using both saves once.
  const { isRunning, runAction: submitForm } = useExclusiveAction(handleSubmit(saveName));

  return (
    <Sheet
      title={title}
      onClose={() => void closeSheet()}
      footer={<Button label={t('common.save')} isBusy={isRunning} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('shelves.name')}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
