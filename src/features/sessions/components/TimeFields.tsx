import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/forms/DateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { useIsLargeText } from '@/themes/useFontScale';

import type { SessionFormValues } from '../sessionForm';

export function TimeFields({ control }: { control: Control<SessionFormValues> }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field: dateField } = useController({ control, name: 'localDate' });

  return (
    <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
      <DateField
        label={t('sessions.date')}
        value={dateField.value}
        onChange={dateField.onChange}
        className={clsx(!isLargeText && 'min-w-[168px] flex-1')}
      />
      <FormTextField
        control={control}
        name="minutes"
        dependentNames={['endPage']}
        label={t('sessions.minutes')}
        inputMode="numeric"
        selectTextOnFocus
        className={clsx(!isLargeText && 'flex-1')}
      />
    </View>
  );
}
