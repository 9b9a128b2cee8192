import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { AdaptiveRow } from '@/components/layout/AdaptiveRow';

import type { SessionFormValues } from '../sessionForm';

export function TimeFields({ control }: { control: Control<SessionFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { field: dateField } = useController({ control, name: 'localDate' });

  return (
    <AdaptiveRow>
      <DateField label={t('sessions.date')} value={dateField.value} onChange={dateField.onChange} />
      <FormTextField
        control={control}
        name="minutes"
        dependentNames={['endPage']}
        label={t('sessions.minutes')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </AdaptiveRow>
  );
}
