import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { parseLocalDate, toLocalDate } from '@/domain/localDate';

import type { DatePickerProps, DatePickerService } from '../pickers';

const presentation = Platform.OS === 'ios' ? 'inline' : 'dialog';

function DatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={presentation === 'inline' ? 'inline' : 'default'}
      value={parseLocalDate(props.value)}
      maximumDate={endOfDay(parseLocalDate(props.maximumDate))}
      locale={`${props.language}@calendar=gregorian`}
      accentColor={props.accentColor}
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => props.onChange(toLocalDate(date))}
      onDismiss={props.onDismiss}
    />
  );
}

export const deviceDatePicker: DatePickerService = { presentation, DatePicker };
