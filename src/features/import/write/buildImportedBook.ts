import type { ImportedBook } from '@/database/importRepository';
import type { Book } from '@/domain/book';
import { parseLocalDate, type Instant } from '@/domain/localDate';
import type { IdGenerator } from '@/services/system';

import type { ImportEntry } from '../plan/readEntry';
import { getReadHistory } from '../plan/readHistory';
import type { DateOrder } from '../values/dates';
import { memoizeByText } from '../values/memoizeByText';

interface BuildOptions {
  ids: IdGenerator;
  now: Instant;
  dateOrder: DateOrder;
}

const getStartInstant = memoizeByText((localDate) => parseLocalDate(localDate).toISOString());

export function buildImportedBook(
  entry: ImportEntry,
  { ids, now, dateOrder }: BuildOptions,
): ImportedBook {
  const { startedAt, finishedAt, dnfAt, pastReads } = getReadHistory(entry, dateOrder);
  const createdAt = entry.dateAdded ? getStartInstant(entry.dateAdded[dateOrder]) : now;
  const bookId = ids.createId();

  const book: Book = {
    id: bookId,
    title: entry.title,
    authors: entry.authors,
    isbn: entry.isbn,
    pageCount: entry.pageCount,
    format: entry.format,
    genres: [],
    coverPath: null,
    coverUrl: null,
    status: entry.status,
    currentPage: entry.currentPage,
    rating: entry.rating,
    notes: entry.notes,
    startedAt,
    finishedAt,
    dnfAt,
    source: 'import',
    // An import is no reading activity, so it does not displace the reader's current book.
    progressAt: entry.status === 'reading' && entry.dateAdded ? createdAt : null,
    createdAt,
    updatedAt: now,
  };

  return {
    book,
    shelfNames: entry.shelfNames,
    pastReads: pastReads.map((dates) => ({ id: ids.createId(), bookId, ...dates })),
    quotes: entry.quoteTexts.map((text) => ({
      id: ids.createId(),
      bookId,
      text,
      page: null,
      comment: null,
      createdAt: now,
    })),
  };
}
