import { sql, type SelectQueryBuilder } from 'kysely';

import type { Book } from '@/domain/book';
import type { JournalEntry } from '@/domain/session';
import type { OtherSessionsSummary } from '@/domain/sessionCorrection';

import { selectValues } from './bulkSql';
import type { Database, Schema } from './schema';

/** The number of latest timed sessions that determine the reader's pace. */
const PACE_SESSION_COUNT = 30;

function listJournalEntries(
  database: Database,
  filter: { column: 'id' | 'bookId'; value: string },
): Promise<JournalEntry[]> {
  return database
    .selectFrom('sessions')
    .leftJoin('diaryEntries', 'diaryEntries.sessionId', 'sessions.id')
    .selectAll('sessions')
    .select(['mood', 'placeName', 'lat', 'lng', sql<string>`coalesce(text, '')`.as('text')])
    .where(filter.column, '=', filter.value)
    .orderBy('localDate', 'desc')
    .orderBy('startedAt', 'desc')
    .orderBy(sql`sessions.rowid`, 'desc')
    .execute();
}

/** Returns the book's sessions with their diary fields, latest first. */
export function listBookJournal(database: Database, bookId: string): Promise<JournalEntry[]> {
  return listJournalEntries(database, { column: 'bookId', value: bookId });
}

export async function findJournalEntry(
  database: Database,
  sessionId: string,
): Promise<JournalEntry | null> {
  const [entry] = await listJournalEntries(database, { column: 'id', value: sessionId });
  return entry ?? null;
}

async function getAverageMinutesPerPage(
  database: Database,
  sessions: SelectQueryBuilder<Schema, 'sessions', object>,
): Promise<number | null> {
  const timedSessions = sessions
    .select(['durationMin', 'startPage', 'endPage'])
    .where('durationMin', '>', 0)
    .whereRef('endPage', '>', 'startPage')
    .orderBy('localDate', 'desc')
    .limit(PACE_SESSION_COUNT);
  const { pace } = await database
    .selectFrom(timedSessions.as('timedSessions'))
    .select(sql<number | null>`total(durationMin) / sum(endPage - startPage)`.as('pace'))
    .executeTakeFirstOrThrow();
  return pace;
}

/** Returns the reader's pace in this book, or in any book if this one has no timed pages. */
export async function findMinutesPerPage(
  database: Database,
  bookId: string,
): Promise<number | null> {
  const sessions = database.selectFrom('sessions');
  const bookPace = await getAverageMinutesPerPage(database, sessions.where('bookId', '=', bookId));
  return bookPace ?? getAverageMinutesPerPage(database, sessions);
}

/** Summarises the sessions in the current read of `book`, except `sessionId`. */
export function summariseOtherSessions(
  database: Database,
  book: Book,
  sessionId: string,
): Promise<OtherSessionsSummary> {
  return database
    .selectFrom('sessions')
    .select([
      sql<number>`coalesce(
        max(endPage) filter (where endPage > startPage and endPage <= ${book.currentPage}), 0
      )`.as('maxEndPage'),
      sql<string | null>`min(localDate)`.as('minLocalDate'),
    ])
    .where('bookId', '=', book.id)
    .where('id', '<>', sessionId)
    .where('localDate', '>=', book.startedAt ?? '')
    .executeTakeFirstOrThrow();
}

/** Returns, by book id, the highest `endPage` within `pageCount` in each book's current read. */
export async function getMaxEndPages(
  database: Database,
  bookIds: string[],
): Promise<Map<string, number>> {
  if (bookIds.length === 0) return new Map();
  const rows = await database
    .selectFrom('books')
    .innerJoin('sessions', 'sessions.bookId', 'books.id')
    .select(({ fn }) => ['books.id', fn.max('endPage').as('maxEndPage')])
    .where('books.id', 'in', selectValues(bookIds))
    .where('localDate', '>=', sql<string>`coalesce(books.startedAt, '')`)
    .whereRef('endPage', '>', 'startPage')
    .whereRef('endPage', '<=', 'pageCount')
    .groupBy('books.id')
    .execute();
  return new Map(rows.map(({ id, maxEndPage }) => [id, maxEndPage]));
}
