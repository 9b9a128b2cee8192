import type { ImportBatch } from '@/database/importRepository';
import type { Book } from '@/domain/book';
import { parseLocalDate, type Instant } from '@/domain/localDate';
import { memoize } from '@/domain/memoize';
import type { IdGenerator } from '@/services/system';

import type { ImportEntry } from '../plan/readEntry';
import { getReadHistory, type ReadHistory } from '../plan/readHistory';
import type { DateOrder } from '../values/dates';

interface BuildOptions {
  ids: IdGenerator;
  now: Instant;
  dateOrder: DateOrder;
  shelfIdsByName: Map<string, string>;
}

const getStartInstant = memoize((localDate: string) => parseLocalDate(localDate).toISOString());

function buildBook(
  entry: ImportEntry,
  { startedAt, finishedAt, dnfAt }: ReadHistory,
  { ids, now, dateOrder }: BuildOptions,
): Book {
  const createdAt = entry.dateAdded ? getStartInstant(entry.dateAdded[dateOrder]) : now;
  return {
    id: ids.createId(),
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
}

export function buildImportBatch(entries: ImportEntry[], options: BuildOptions): ImportBatch {
  const { ids, now, dateOrder, shelfIdsByName } = options;
  const batch: ImportBatch = { books: [], pastReads: [], quotes: [], bookShelves: [] };

  for (const entry of entries) {
    const history = getReadHistory(entry, dateOrder);
    const book = buildBook(entry, history, options);
    const bookId = book.id;
    batch.books.push(book);
    for (const dates of history.pastReads) {
      batch.pastReads.push({ id: ids.createId(), bookId, ...dates });
    }
    for (const text of entry.quoteTexts) {
      batch.quotes.push({
        id: ids.createId(),
        bookId,
        text,
        page: null,
        comment: null,
        createdAt: now,
      });
    }
    for (const name of entry.shelfNames) {
      const shelfId = shelfIdsByName.get(name);
      if (shelfId === undefined) throw new Error(`shelfIdsByName has no key "${name}"`);
      batch.bookShelves.push({ bookId, shelfId });
    }
  }
  return batch;
}
