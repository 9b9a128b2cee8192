import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { useGoalForm, type GoalFormOptions } from '../hooks/useGoalForm';

export function GoalSheet({ year, targetBooks, onClose }: GoalFormOptions): ReactNode {
  const { t } = useTranslation();
  const { formatDigits } = useLocalization();
  const form = useGoalForm({ year, targetBooks, onClose });

  return (
    <Sheet
      title={t('goal.title')}
      onClose={() => void form.requestClose()}
      footer={
        <ButtonRow>
          {targetBooks !== null && (
            <Button label={t('goal.remove')} variant="secondary" onPress={form.removeGoal} />
          )}
          <Button label={t('common.save')} onPress={form.submitGoal} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={form.control}
        name="target"
        label={t('goal.targetLabel', { year: formatDigits(year) })}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void form.submitGoal()}
      />
    </Sheet>
  );
}
