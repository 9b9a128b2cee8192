import type { TFunction } from 'i18next';
import { array, mixed, number, object, string, type ObjectSchema, type StringSchema } from 'yup';

import { createNumberSchema } from '@/components/forms/numberSchemas';
import { BOOK_FORMATS, MAX_PAGE_COUNT } from '@/domain/book';
import { parseIsbn } from '@/domain/isbn';
import { parseWholeNumber } from '@/domain/wholeNumber';

import type { BookFormValues, CoverValue } from './bookFormValues';
import type { ReadingState } from './readingState';

function isBlank(text: string): boolean {
  return text.trim() === '';
}

function hasOrderedDates({ startedAt, finishedAt, dnfAt }: ReadingState): boolean {
  const endedAt = finishedAt ?? dnfAt;
  return startedAt === null || endedAt === null || startedAt <= endedAt;
}

function createOptionalPageCountSchema(t: TFunction): StringSchema<string> {
  const rangeSchema = createNumberSchema(t, { min: 1, max: MAX_PAGE_COUNT, isRequired: false });
  return rangeSchema.test((text, { parent, createError }) => {
    const { status, currentPage } = (parent as BookFormValues).reading;
    const pageCount = parseWholeNumber(text);
    // The current page of a finished book follows its page count.
    if (pageCount === null || pageCount >= currentPage || status === 'finished') return true;
    return createError({ message: t('editBook.errors.belowCurrentPage', { page: currentPage }) });
  });
}

export function createBookFormSchema(t: TFunction): ObjectSchema<BookFormValues> {
  const text = string().defined();
  const textList = array(text).defined();
  return object({
    title: text.test('required', t('editBook.errors.title'), (title) => !isBlank(title)),
    authors: textList,
    pageCount: createOptionalPageCountSchema(t),
    isbn: text.test(
      'checksum',
      t('editBook.errors.isbn'),
      (isbn) => isBlank(isbn) || parseIsbn(isbn) !== null,
    ),
    format: text.oneOf(BOOK_FORMATS),
    genres: textList,
    cover: mixed<CoverValue>().defined(),
    reading: mixed<ReadingState>()
      .defined()
      .test('dateOrder', t('editBook.errors.dateOrder'), hasOrderedDates),
    rating: number().nullable().defined(),
    shelfIds: textList,
    notes: text,
  });
}
