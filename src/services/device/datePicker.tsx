import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { parseLocalDate, toLocalDate } from '@/domain/localDate';

import type { DatePickerProps, DatePickerService } from '../pickers';

interface DateOptions {
  mode: 'date';
  value: Date;
  maximumDate: Date;
  onValueChange(event: unknown, date: Date): void;
}

function getDateOptions({ value, maximumDate, onChange }: DatePickerProps): DateOptions {
  return {
    mode: 'date',
    value: parseLocalDate(value),
    maximumDate: endOfDay(parseLocalDate(maximumDate)),
    onValueChange: (_event, date) => onChange(toLocalDate(date)),
  };
}

function InlineDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...getDateOptions(props)}
      display="inline"
      locale={`${props.language}@calendar=gregorian`}
      accentColor={props.accentColor}
      themeVariant={props.isDark ? 'dark' : 'light'}
    />
  );
}

/**
 * Opens the dialog once, on mount. The library's Android component reopens it whenever a callback
 * changes identity, which discards the date that the reader has selected.
 */
export function DialogDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...getDateOptions(props), onDismiss: props.onDismiss }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const deviceDatePicker: DatePickerService =
  Platform.OS === 'ios'
    ? { presentation: 'inline', DatePicker: InlineDatePicker }
    : { presentation: 'dialog', DatePicker: DialogDatePicker };
