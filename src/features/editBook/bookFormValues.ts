import type { BookFields, BookFormat } from '@/domain/book';
import { getChangedFields } from '@/domain/bookEdit';
import { parseIsbn } from '@/domain/isbn';
import { collapseWhitespace } from '@/domain/text';
import { parseWholeNumber } from '@/domain/wholeNumber';

import type { ReadingState } from './readingState';

export interface CoverValue extends Pick<BookFields, 'coverPath' | 'coverUrl'> {
  /** Previews `coverUrl`, which is downloaded only after the save. */
  thumbnailUrl: string | null;
}

export interface BookFormValues {
  title: string;
  /** One item for each input, so it has at least one, and an item can be empty. */
  authors: string[];
  pageCount: string;
  isbn: string;
  format: BookFormat;
  genres: string[];
  cover: CoverValue;
  reading: ReadingState;
  rating: number | null;
  /** Sorted, so that equal selections compare equal. */
  shelfIds: string[];
  notes: string;
}

export const EMPTY_COVER: CoverValue = { coverPath: null, coverUrl: null, thumbnailUrl: null };

export function toFormValues(
  book: BookFields,
  shelfIds: string[] = [],
  thumbnailUrl: string | null = null,
): BookFormValues {
  const { status, currentPage, startedAt, finishedAt, dnfAt } = book;
  return {
    title: book.title,
    authors: book.authors.length > 0 ? book.authors : [''],
    pageCount: String(book.pageCount ?? ''),
    isbn: book.isbn ?? '',
    format: book.format,
    genres: book.genres,
    cover: { coverPath: book.coverPath, coverUrl: book.coverUrl, thumbnailUrl },
    reading: { status, currentPage, startedAt, finishedAt, dnfAt, isReread: false },
    rating: book.rating,
    shelfIds: shelfIds.toSorted(),
    notes: book.notes,
  };
}

export function toBookFields(values: BookFormValues): Omit<BookFields, 'source'> {
  const { isReread, ...readingFields } = values.reading;
  return {
    ...readingFields,
    title: collapseWhitespace(values.title),
    authors: values.authors.map(collapseWhitespace).filter(Boolean),
    pageCount: parseWholeNumber(values.pageCount),
    isbn: parseIsbn(values.isbn),
    format: values.format,
    genres: values.genres,
    coverPath: values.cover.coverPath,
    coverUrl: values.cover.coverUrl,
    rating: values.rating,
    notes: values.notes.trim(),
  };
}

/** Returns only the book fields that the reader changed. */
export function getFormChanges(
  initialValues: BookFormValues,
  values: BookFormValues,
): Partial<BookFields> {
  const changes = getChangedFields(toBookFields(initialValues), toBookFields(values));
  // The cover fields change together: a download can set `coverPath` while the form is open.
  const { coverPath, coverUrl } = values.cover;
  const hasCoverChanged = 'coverPath' in changes || 'coverUrl' in changes;
  return hasCoverChanged ? { ...changes, coverPath, coverUrl } : changes;
}
