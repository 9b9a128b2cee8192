import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useExclusiveAction } from '@/components/controls/useExclusiveAction';
import { createNumberSchema } from '@/components/forms/numberSchemas';
import { useDiscardPrompt } from '@/components/forms/useDiscardPrompt';
import { useToast } from '@/components/overlays/ToastProvider';
import { setGoalTarget } from '@/database/goalRepository';
import { MAX_GOAL_TARGET, MIN_GOAL_TARGET } from '@/domain/goal';
import { parseWholeNumber } from '@/domain/wholeNumber';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';

export interface GoalFormOptions {
  year: number;
  targetBooks: number | null;
  onClose(): void;
}

interface GoalForm {
  control: Control<{ target: string }>;
  submitGoal(): Promise<void>;
  removeGoal(): Promise<void>;
  /** Asks first if the target was edited. */
  requestClose(): Promise<void>;
}

export function useGoalForm({ year, targetBooks, onClose }: GoalFormOptions): GoalForm {
  const { t } = useTranslation();
  const { formatDigits } = useLocalization();
  const toast = useToast();
  const askToDiscard = useDiscardPrompt();
  const mutation = useDatabaseMutation((context, newTarget: number | null) =>
    setGoalTarget(context, year, newTarget),
  );
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: { target: targetBooks === null ? '' : formatDigits(targetBooks) },
    resolver: yupResolver(
      object({
        target: createNumberSchema(t, {
          min: MIN_GOAL_TARGET,
          max: MAX_GOAL_TARGET,
          isRequired: true,
        }),
      }),
    ),
  });

  async function saveTarget(newTarget: number | null): Promise<void> {
    try {
      await mutation.mutateAsync(newTarget);
    } catch {
      return; // The mutation has shown the error.
    }
    toast.showSuccess(newTarget === null ? t('goal.removed') : t('goal.saved'));
    onClose();
  }

  const { runAction: submitGoal } = useExclusiveAction(
    handleSubmit(({ target }) => saveTarget(parseWholeNumber(target))),
  );

  return {
    control,
    submitGoal,
    removeGoal: () => saveTarget(null),
    async requestClose() {
      if (!isDirty || (await askToDiscard())) onClose();
    },
  };
}
