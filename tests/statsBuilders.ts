import type { Book } from '@/domain/book';
import type { LocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/session';

import { buildBook, buildSession } from './builders';

export function buildFinishedBook(overrides: Partial<Book> = {}): Book {
  return buildBook({ status: 'finished', finishedAt: '2026-03-10', ...overrides });
}

/** Returns one 300-page book with a session on each of `dates`. */
export function buildSessionHistory(dates: LocalDate[], overrides: Partial<Session> = {}) {
  const book = buildBook({ status: 'reading', pageCount: 300 });
  const sessions = dates.map((localDate) =>
    buildSession({ bookId: book.id, localDate, ...overrides }),
  );
  return { books: [book], sessions };
}
