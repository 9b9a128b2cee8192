import { addHours } from 'date-fns/addHours';
import { min as getEarliestDate } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';

import { DEFAULT_BOOK_FIELDS, type Book, type BookFields } from '@/domain/book';
import {
  addLocalDays,
  getLocalYear,
  parseLocalDate,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/domain/localDate';
import type { Mood, Session } from '@/domain/session';

import { createEmptyLibrary, type LibraryData } from './libraryData';
import { createRandom, type Random } from './random';
import sampleBooksJson from './sampleBooks.json';

interface SampleBook extends Partial<BookFields> {
  title: string;
  /** The first and the last day of reading, in days before today. */
  readDaysAgo?: [number, number];
  pastReadDaysAgo?: number;
  shelves?: string[];
  quotes?: { text: string; page: number | null; comment?: string }[];
  /** Attached to the book's latest sessions, newest first. */
  diary?: { mood: Mood; placeName: string; text: string }[];
}

const SAMPLE_BOOKS = sampleBooksJson as SampleBook[];
const SHELF_NAMES = [
  'Favourites',
  'Book club',
  'Winter evenings',
  'Short and strange',
  'Lent to friends',
];
/** Every day this close to today has a session, so that the sample has a current streak. */
const STREAK_DAY_COUNT = 6;

/** Sample ids are readable, so that a link can address a book: /book/to-the-lighthouse. */
function toSlug(text: string): string {
  return text.toLowerCase().replace(/\W+/g, '-');
}

function getDateBefore(now: Date, dayCount: number): LocalDate {
  return addLocalDays(toLocalDate(now), -dayCount);
}

function getEveningBefore(now: Date, dayCount: number): Instant {
  const evening = addHours(parseLocalDate(getDateBefore(now, dayCount)), 20);
  return getEarliestDate([evening, subHours(now, 1)]).toISOString();
}

function buildBook(sample: SampleBook, sampleIndex: number, now: Date): Book {
  const { readDaysAgo, pastReadDaysAgo, shelves, quotes, diary, ...fields } = sample;
  const createdAt = getEveningBefore(now, readDaysAgo ? readDaysAgo[0] + 2 : sampleIndex * 9);
  const book = {
    ...DEFAULT_BOOK_FIELDS,
    ...fields,
    id: toSlug(sample.title),
    progressAt: null,
    createdAt,
    updatedAt: createdAt,
  };
  if (readDaysAgo === undefined) return book;

  const endDate = getDateBefore(now, readDaysAgo[1]);
  return {
    ...book,
    currentPage: book.status === 'finished' ? (book.pageCount ?? 0) : book.currentPage,
    startedAt: getDateBefore(now, readDaysAgo[0]),
    finishedAt: book.status === 'finished' ? endDate : null,
    dnfAt: book.status === 'dnf' ? endDate : null,
    progressAt: getEveningBefore(now, readDaysAgo[1]),
  };
}

/** Returns sessions, oldest first, that cover the pages up to `book.currentPage`. */
function buildSessions(
  book: Book,
  [firstDaysAgo, lastDaysAgo]: [number, number],
  { now, random }: { now: Date; random: Random },
): Session[] {
  const sessionDays = Array.from(
    { length: firstDaysAgo - lastDaysAgo + 1 },
    (_, index) => firstDaysAgo - index,
  ).filter(
    (daysAgo) =>
      daysAgo === firstDaysAgo ||
      daysAgo === lastDaysAgo ||
      daysAgo < STREAK_DAY_COUNT ||
      random.getBoolean(0.55),
  );
  let endPage = 0;
  return sessionDays.map((daysAgo, index) => {
    const startPage = endPage;
    const jitter = daysAgo === lastDaysAgo ? 0 : (random.getFraction() - 0.5) * 0.7;
    endPage = Math.round((book.currentPage * (index + 1 + jitter)) / sessionDays.length);
    return {
      id: `${book.id}-session-${index}`,
      bookId: book.id,
      startedAt: getEveningBefore(now, daysAgo),
      localDate: getDateBefore(now, daysAgo),
      durationMin: Math.round(
        Math.max(endPage - startPage, 14) * (1.4 + random.getFraction() * 0.5),
      ),
      startPage,
      endPage,
      origin: random.getBoolean(0.12) ? 'watch' : 'phone',
    };
  });
}

/** Returns the first `bookCount` sample books with 14 months of history that ends at `now`. */
export function buildSampleLibrary(now: Date, bookCount: number): LibraryData {
  const random = createRandom(7);
  const year = getLocalYear(toLocalDate(now));
  const library: LibraryData = {
    ...createEmptyLibrary(),
    shelves: SHELF_NAMES.map((name, sortIndex) => ({
      id: toSlug(name),
      name,
      sortIndex,
      createdAt: getEveningBefore(now, 430),
    })),
    goals: [
      { year: year - 1, targetBooks: 18 },
      { year, targetBooks: 20 },
    ],
  };

  for (const [sampleIndex, sample] of SAMPLE_BOOKS.slice(0, bookCount).entries()) {
    const { readDaysAgo, pastReadDaysAgo, shelves = [], quotes = [], diary = [] } = sample;
    const book = buildBook(sample, sampleIndex, now);
    const bookId = book.id;
    const sessions = readDaysAgo ? buildSessions(book, readDaysAgo, { now, random }).reverse() : [];

    library.books.push(book);
    library.sessions.push(...sessions);
    library.bookShelves.push(...shelves.map((name) => ({ bookId, shelfId: toSlug(name) })));
    for (const [index, session] of sessions.entries()) {
      const [diaryFields, quote] = [diary[index], quotes[index]];
      if (diaryFields)
        library.diaryEntries.push({ ...diaryFields, sessionId: session.id, lat: null, lng: null });
      if (quote)
        library.quotes.push({
          comment: null,
          ...quote,
          id: `${bookId}-quote-${index}`,
          bookId,
          createdAt: session.startedAt,
        });
    }
    if (pastReadDaysAgo !== undefined) {
      library.pastReads.push({
        id: `${bookId}-past-read`,
        bookId,
        startedAt: getDateBefore(now, pastReadDaysAgo + 18),
        finishedAt: getDateBefore(now, pastReadDaysAgo),
      });
    }
  }
  return library;
}
