import type { ReactNode } from 'react';

import { TextField } from '@/components/forms/TextField';
import { isLocalDate } from '@/domain/localDate';
import type { DatePickerProps, DatePickerService } from '@/services/pickers';

function DatePicker({ value, maximumDate, onChange }: DatePickerProps): ReactNode {
  return (
    <TextField
      label="YYYY-MM-DD"
      defaultValue={value}
      onChangeText={(text) => {
        if (isLocalDate(text) && text <= maximumDate) onChange(text);
      }}
    />
  );
}

export const fakeDatePicker: DatePickerService = { presentation: 'inline', DatePicker };
