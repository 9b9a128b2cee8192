import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

import { createPageSchema } from '@/components/forms/numberSchemas';
import type { QuoteFields } from '@/domain/quote';
import { parseWholeNumber } from '@/domain/wholeNumber';

export interface QuoteFormValues {
  text: string;
  page: string;
  comment: string;
}

export function createQuoteSchema(t: TFunction): ObjectSchema<QuoteFormValues> {
  return object({
    text: string().trim().required(t('quotes.textRequired')),
    page: createPageSchema(t, { isRequired: false }),
    comment: string().trim().defined(),
  });
}

export function toQuoteFormValues(
  quote: QuoteFields | null,
  formatDigits: (value: number) => string,
): QuoteFormValues {
  if (quote === null) return { text: '', page: '', comment: '' };
  return {
    text: quote.text,
    page: quote.page === null ? '' : formatDigits(quote.page),
    comment: quote.comment ?? '',
  };
}

export function toQuoteFields({ text, page, comment }: QuoteFormValues): QuoteFields {
  return { text, page: parseWholeNumber(page), comment: comment || null };
}
