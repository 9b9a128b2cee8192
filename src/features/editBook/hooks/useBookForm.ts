import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/forms/useDiscardGuard';

import { createBookFormSchema } from '../bookFormSchema';
import type { BookFormValues } from '../bookFormValues';

interface GuardedBookForm {
  form: UseFormReturn<BookFormValues>;
  /** Call after saving and before navigating away. */
  disableGuard(): void;
}

export function useBookForm(initialValues: BookFormValues): GuardedBookForm {
  const { t } = useTranslation();
  const form = useForm<BookFormValues>({
    defaultValues: initialValues,
    resolver: yupResolver(createBookFormSchema(t)),
    mode: 'onTouched',
  });
  return { form, ...useDiscardGuard(form.formState.isDirty) };
}
