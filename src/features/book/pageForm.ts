import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

import { createPageCountSchema, createPageSchema } from '@/components/forms/numberSchemas';
import { parseWholeNumber } from '@/domain/wholeNumber';

export interface PageFormValues {
  page: string;
  pageCount: string;
}

export function parsePage(pageText: string): number {
  return parseWholeNumber(pageText) ?? 0;
}

export function createPageFormSchema(t: TFunction): ObjectSchema<PageFormValues> {
  return object({
    page: createPageSchema(t, { isRequired: true }),
    pageCount: string()
      .defined()
      .when('page', ([pageText]) => createPageCountSchema(t, parsePage(pageText))),
  });
}
