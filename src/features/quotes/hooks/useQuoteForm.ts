import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useToast } from '@/components/overlays/ToastProvider';
import { createQuote, updateQuote } from '@/database/quoteRepository';
import type { Book } from '@/domain/book';
import type { Quote, QuoteFields } from '@/domain/quote';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';

import {
  createQuoteSchema,
  toQuoteFields,
  toQuoteFormValues,
  type QuoteFormValues,
} from '../quoteForm';

import { useQuoteSharing } from './useQuoteSharing';

interface QuoteFormState {
  control: Control<QuoteFormValues>;
  /** True from the start of a save until it fails or the screen has closed. */
  isSaving: boolean;
  saveQuote(): Promise<void>;
  /** Shares the text as it is in the form. The comment stays private. */
  shareQuote(): Promise<void>;
  /** Closes the screen without asking about unsaved changes. */
  closeForm(): void;
}

/** Edits `quote`, or adds a quote to `book` if `quote` is null. */
export function useQuoteForm(book: Book, quote: Quote | null): QuoteFormState {
  const { t } = useTranslation();
  const { formatDigits } = useLocalization();
  const navigation = useNavigation();
  const toast = useToast();
  const shareText = useQuoteSharing(book);
  const { control, formState, handleSubmit } = useForm<QuoteFormValues>({
    defaultValues: toQuoteFormValues(quote, formatDigits),
    resolver: yupResolver(createQuoteSchema(t)),
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty);
  const saveMutation = useDatabaseMutation((context, fields: QuoteFields) =>
    quote === null ? createQuote(context, book.id, fields) : updateQuote(context, quote.id, fields),
  );

  function closeForm(): void {
    disableGuard();
    navigation.goBack();
  }

  async function saveValues(values: QuoteFormValues): Promise<void> {
    try {
      await saveMutation.mutateAsync(toQuoteFields(values));
    } catch {
      // The mutation reports its own failure.
      return;
    }
    toast.showSuccess(t('quotes.saved'));
    closeForm();
  }

  return {
    control,
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    saveQuote: handleSubmit(saveValues),
    shareQuote: handleSubmit(({ text }) => shareText(text)),
    closeForm,
  };
}
