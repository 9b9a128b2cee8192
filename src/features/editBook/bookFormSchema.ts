import type { TFunction } from 'i18next';
import { array, mixed, number, object, string, type ObjectSchema } from 'yup';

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

function getPageCountError(text: string, reading: ReadingState, t: TFunction): string | null {
  if (isBlank(text)) return null;
  const pageCount = parseWholeNumber(text);
  if (pageCount === null || pageCount < 1 || pageCount > MAX_PAGE_COUNT) {
    return t('editBook.errors.pageCount', { limit: MAX_PAGE_COUNT });
  }
  // The current page of a finished book follows its page count.
  if (reading.status !== 'finished' && pageCount < reading.currentPage) {
    return t('editBook.errors.belowCurrentPage', { page: reading.currentPage });
  }
  return null;
}

export function createBookFormSchema(t: TFunction): ObjectSchema<BookFormValues> {
  const text = string().defined();
  const textList = array(text).defined();
  return object({
    title: text.test('required', t('editBook.errors.title'), (title) => !isBlank(title)),
    authors: textList,
    pageCount: text.test((pageCount, { parent, createError }) => {
      const message = getPageCountError(pageCount, (parent as BookFormValues).reading, t);
      return message === null || createError({ message });
    }),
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
