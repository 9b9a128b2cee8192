import type { ReactNode } from 'react';

import type { DatePickerProps, DatePickerService } from '@/services/pickers';

function DatePicker({
  label,
  value,
  maximumDate,
  accentColor,
  isDark,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={value}
      min="1900-01-01"
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: 16,
        fontSize: 20,
        background: 'none',
        color: accentColor,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const browserDatePicker: DatePickerService = { presentation: 'inline', DatePicker };
