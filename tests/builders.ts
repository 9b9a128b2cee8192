import { DEFAULT_BOOK_FIELDS, type Book, type PastRead } from '@/domain/book';
import type { Quote } from '@/domain/quote';
import type { DiaryEntry, Session } from '@/domain/session';
import type { Shelf } from '@/domain/shelf';

const CREATED_AT = '2026-01-01T12:00:00.000Z';

let idCount = 0;

function createId(prefix: string) {
  return `${prefix}-${++idCount}`;
}

export function buildBook(overrides: Partial<Book> = {}): Book {
  return {
    ...DEFAULT_BOOK_FIELDS,
    id: createId('book'),
    title: 'Persuasion',
    authors: ['Jane Austen'],
    progressAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildBooks(bookCount: number, overrides: Partial<Book> = {}): Book[] {
  return Array.from({ length: bookCount }, (_, index) =>
    buildBook({ title: `Book ${index + 1}`, ...overrides }),
  );
}

export function buildPastRead(overrides: Partial<PastRead> & { bookId: string }): PastRead {
  return { id: createId('past-read'), startedAt: null, finishedAt: null, ...overrides };
}

export function buildShelf(overrides: Partial<Shelf> = {}): Shelf {
  return {
    id: createId('shelf'),
    name: 'Favourites',
    sortIndex: idCount,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> & { bookId: string }): Session {
  const localDate = overrides.localDate ?? '2026-06-14';
  return {
    id: createId('session'),
    startedAt: new Date(`${localDate}T12:00`).toISOString(),
    localDate,
    durationMin: 30,
    startPage: 0,
    endPage: 0,
    origin: 'phone',
    ...overrides,
  };
}

export function buildDiaryEntry(
  overrides: Partial<DiaryEntry> & { sessionId: string },
): DiaryEntry {
  return { mood: null, placeName: null, lat: null, lng: null, text: '', ...overrides };
}

export function buildQuote(overrides: Partial<Quote> & { bookId: string }): Quote {
  return {
    id: createId('quote'),
    text: 'I am half agony, half hope.',
    page: null,
    comment: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
