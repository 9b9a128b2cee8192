import type { Control } from 'react-hook-form';

import type { BookFormValues } from '../bookFormValues';

export interface BookFieldProps {
  control: Control<BookFormValues>;
}
