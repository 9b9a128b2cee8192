import type { ComponentType } from 'react';

import type { LocalDate } from '@/domain/localDate';

export interface PhotoPicker {
  /** Returns the URI of a copy in the temporary directory, or null if the reader cancels. */
  pickPhoto(): Promise<string | null>;
}

export interface PickedDocument {
  /** A copy in the temporary directory, which the caller deletes. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Offers files of every MIME type. Returns null if the reader cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface DatePickerProps {
  label: string;
  value: LocalDate;
  maximumDate: LocalDate;
  language: string;
  accentColor: string;
  isDark: boolean;
  onChange(value: LocalDate): void;
  onDismiss(): void;
}

export interface DatePickerService {
  /** An `inline` picker is laid out by its parent. A `dialog` picker opens a system dialog on mount. */
  presentation: 'inline' | 'dialog';
  DatePicker: ComponentType<DatePickerProps>;
}
