import { sql, type SelectQueryBuilder } from 'kysely';

import type { JournalEntry } from '@/domain/session';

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

async function averageMinutesPerPage(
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
  const bookPace = await averageMinutesPerPage(database, sessions.where('bookId', '=', bookId));
  return bookPace ?? averageMinutesPerPage(database, sessions);
}
