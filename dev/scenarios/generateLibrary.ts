import { BOOK_FORMATS, DEFAULT_BOOK_FIELDS, type Book, type BookStatus } from '@/domain/book';
import { GENRE_IDS } from '@/domain/genres';
import { toLocalDate } from '@/domain/localDate';
import { MOODS } from '@/domain/session';

import { generateAuthorName, generateIsbn, generateText } from './generateText';
import { createEmptyLibrary, type LibraryData } from './libraryData';
import { createRandom, type Random } from './random';

const DAY_MS = 24 * 60 * 60 * 1000;
const HISTORY_MS = 10 * 365 * DAY_MS;
const SHELF_COUNT = 20;
const QUOTES_PER_BOOK = 3;
const SESSIONS_PER_BOOK = 5;

function generateStatus(random: Random): BookStatus {
  const fraction = random.getFraction();
  if (fraction < 0.6) return 'finished';
  if (fraction < 0.93) return 'want';
  return fraction < 0.99 ? 'dnf' : 'reading';
}

function generatePastTime(random: Random, now: Date): Date {
  return new Date(now.getTime() - Math.floor(random.getFraction() * HISTORY_MS));
}

function generateBook(random: Random, now: Date): Book {
  const status = generateStatus(random);
  const pageCount = random.getBoolean(0.92) ? random.getInteger(60, 900) : null;
  const endTime = generatePastTime(random, now);
  const startTime = new Date(endTime.getTime() - random.getInteger(1, 40) * DAY_MS);
  const endDate = random.getBoolean(0.9) ? toLocalDate(endTime) : null;
  const readFractions = {
    want: 0,
    reading: random.getFraction(),
    dnf: random.getFraction(),
    finished: 1,
  };

  return {
    ...DEFAULT_BOOK_FIELDS,
    id: random.createId(),
    title: generateText(random, random.getInteger(1, 5)),
    authors: [generateAuthorName(random)],
    isbn: random.getBoolean(0.8) ? generateIsbn(random) : null,
    pageCount,
    format: random.pickItem(BOOK_FORMATS),
    genres: [...new Set([random.pickItem(GENRE_IDS), random.pickItem(GENRE_IDS)])],
    status,
    currentPage: Math.floor((pageCount ?? 0) * readFractions[status]),
    rating: status === 'finished' && random.getBoolean(0.8) ? random.getInteger(1, 10) / 2 : null,
    notes: random.getBoolean(0.3) ? generateText(random, random.getInteger(10, 80)) : '',
    startedAt: status === 'want' ? null : toLocalDate(startTime),
    finishedAt: status === 'finished' ? endDate : null,
    dnfAt: status === 'dnf' ? endDate : null,
    progressAt: status === 'want' ? null : endTime.toISOString(),
    createdAt: startTime.toISOString(),
    updatedAt: endTime.toISOString(),
  };
}

function addSession(library: LibraryData, random: Random, now: Date): void {
  const book = random.pickItem(library.books);
  const startTime = generatePastTime(random, now);
  const endPage = random.getInteger(0, book.currentPage);
  const sessionId = random.createId();
  library.sessions.push({
    id: sessionId,
    bookId: book.id,
    startedAt: startTime.toISOString(),
    localDate: toLocalDate(startTime),
    durationMin: random.getInteger(5, 90),
    startPage: Math.max(0, endPage - random.getInteger(3, 50)),
    endPage,
    origin: random.getBoolean(0.1) ? 'watch' : 'phone',
  });
  if (random.getBoolean(0.3)) {
    const text = generateText(random, random.getInteger(4, 30));
    library.diaryEntries.push({
      sessionId,
      mood: random.pickItem(MOODS),
      placeName: null,
      lat: null,
      lng: null,
      text,
    });
  }
}

function addQuote(library: LibraryData, random: Random, now: Date): void {
  const book = random.pickItem(library.books);
  library.quotes.push({
    id: random.createId(),
    bookId: book.id,
    text: `${generateText(random, random.getInteger(6, 45))}.`,
    page: book.pageCount === null ? null : random.getInteger(1, book.pageCount),
    comment: random.getBoolean(0.2) ? generateText(random, 6) : null,
    createdAt: generatePastTime(random, now).toISOString(),
  });
}

/** Returns ten years of synthetic history with 3 quotes and 5 sessions per book on average. */
export function generateLibrary({
  bookCount,
  seed,
  now,
}: {
  bookCount: number;
  seed: number;
  now: Date;
}): LibraryData {
  const random = createRandom(seed);
  const library = createEmptyLibrary();

  library.books = Array.from({ length: bookCount }, () => generateBook(random, now));
  library.shelves = Array.from({ length: SHELF_COUNT }, (_, sortIndex) => ({
    id: random.createId(),
    name: `${generateText(random, 2)} ${sortIndex + 1}`,
    sortIndex,
    createdAt: now.toISOString(),
  }));
  for (const { id: bookId } of library.books) {
    if (random.getBoolean(0.7))
      library.bookShelves.push({ bookId, shelfId: random.pickItem(library.shelves).id });
    if (random.getBoolean(0.05)) {
      const finishedAt = toLocalDate(generatePastTime(random, now));
      library.pastReads.push({ id: random.createId(), bookId, startedAt: null, finishedAt });
    }
  }
  for (let index = 0; index < bookCount * SESSIONS_PER_BOOK; index++)
    addSession(library, random, now);
  for (let index = 0; index < bookCount * QUOTES_PER_BOOK; index++) addQuote(library, random, now);
  return library;
}
