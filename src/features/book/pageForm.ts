import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

import { createPageCountSchema, createPageSchema } from '@/components/forms/numberSchemas';
import type { Book } from '@/domain/book';
import { exceedsPageCount } from '@/domain/bookProgress';
import { parseWholeNumber } from '@/domain/wholeNumber';

export interface PageFormValues {
  page: string;
  pageCount: string;
}

export function parsePage(pageText: string): number {
  return parseWholeNumber(pageText) ?? 0;
}

/** Returns whether the form asks for a page count: `book` has none, or `pageText` exceeds it. */
export function needsPageCount(book: Book, pageText: string): boolean {
  return book.pageCount === null || exceedsPageCount(book, parsePage(pageText));
}

export function createPageFormSchema(t: TFunction, book: Book): ObjectSchema<PageFormValues> {
  return object({
    page: createPageSchema(t, { isRequired: true }),
    pageCount: string()
      .defined()
      .when('page', ([pageText], schema) =>
        needsPageCount(book, pageText) ? createPageCountSchema(t, parsePage(pageText)) : schema,
      ),
  });
}
