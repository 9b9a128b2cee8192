import type { Book } from '@/domain/book';
import { applyPageCount } from '@/domain/bookProgress';
import type { DiaryEntry, DiaryFields, Session, SessionDraft } from '@/domain/session';
import { applySessionCorrection } from '@/domain/sessionCorrection';
import { applySession, type SessionProgress } from '@/domain/sessionRules';

import { getBook } from './bookReads';
import { writeBookChange } from './bookRepository';
import { getNextRowId, insertRows } from './bulkSql';
import { findPastReadEndDate } from './pastReadRepository';
import type { DatabaseTransaction, WriteContext } from './schema';
import { insertSearchEntries } from './searchIndex';
import { summariseOtherSessions } from './sessionReads';

/** Inserts and indexes `entries`. */
export async function insertDiaryEntries(
  transaction: DatabaseTransaction,
  entries: DiaryEntry[],
): Promise<void> {
  const firstRowId = await getNextRowId(transaction, 'diaryEntries');
  const rows = entries.map((entry, index) => ({ ...entry, rowId: firstRowId + index }));
  await insertRows(transaction, 'diaryEntries', rows);
  await insertSearchEntries(transaction, 'diarySearch', rows);
}

/** Inserts `session`, applies it to its book and returns the updated book. */
export async function recordSession(
  transaction: DatabaseTransaction,
  session: Session,
  now: Date,
): Promise<Book> {
  const storedBook = await getBook(transaction, session.bookId);
  const pastReadEndDate = await findPastReadEndDate(transaction, session.bookId);
  const changedBook = {
    ...applySession(storedBook, session, pastReadEndDate),
    progressAt: now.toISOString(),
  };
  await transaction.insertInto('sessions').values(session).execute();
  return writeBookChange(transaction, { storedBook, changedBook }, now);
}

/** Stores `draft` as a new session of the book and returns the updated book. */
export function createSession(
  { database, clock, ids }: WriteContext,
  bookId: string,
  { fields, diary, correctedPageCount }: SessionDraft,
): Promise<Book> {
  const now = clock.getNow();
  const session: Session = { ...fields, id: ids.createId(), bookId, origin: 'phone' };

  return database.transaction().execute(async (transaction) => {
    if (correctedPageCount !== null) {
      const storedBook = await getBook(transaction, bookId);
      const changedBook = applyPageCount(storedBook, correctedPageCount);
      await writeBookChange(transaction, { storedBook, changedBook }, now);
    }
    const book = await recordSession(transaction, session, now);
    await replaceDiaryEntry(transaction, session.id, diary);
    return book;
  });
}

/** Replaces the session and its diary entry with `draft` and returns the updated book. */
export function updateSession(
  { database, clock }: WriteContext,
  sessionId: string,
  { fields, diary, correctedPageCount }: SessionDraft,
): Promise<Book> {
  return database.transaction().execute(async (transaction) => {
    const book = await correctBookProgress(
      transaction,
      {
        storedSession: await getSession(transaction, sessionId),
        correctedSession: fields,
        correctedPageCount,
      },
      clock.getNow(),
    );
    await transaction.updateTable('sessions').set(fields).where('id', '=', sessionId).execute();
    await replaceDiaryEntry(transaction, sessionId, diary);
    return book;
  });
}

/** Deletes the session and its diary entry, and undoes the progress that only it had made. */
export function deleteSession({ database, clock }: WriteContext, sessionId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const storedSession = await getSession(transaction, sessionId);
    const correctedSession = { ...storedSession, endPage: storedSession.startPage };
    await correctBookProgress(
      transaction,
      { storedSession, correctedSession, correctedPageCount: null },
      clock.getNow(),
    );
    await transaction.deleteFrom('sessions').where('id', '=', sessionId).execute();
  });
}

function getSession(transaction: DatabaseTransaction, sessionId: string): Promise<Session> {
  return transaction
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
}

async function replaceDiaryEntry(
  transaction: DatabaseTransaction,
  sessionId: string,
  diary: DiaryFields | null,
): Promise<void> {
  await transaction.deleteFrom('diaryEntries').where('sessionId', '=', sessionId).execute();
  if (diary !== null) await insertDiaryEntries(transaction, [{ ...diary, sessionId }]);
}

interface ProgressCorrection {
  storedSession: Session;
  correctedSession: SessionProgress;
  correctedPageCount: number | null;
}

async function correctBookProgress(
  transaction: DatabaseTransaction,
  { storedSession, correctedSession, correctedPageCount }: ProgressCorrection,
  now: Date,
): Promise<Book> {
  const storedBook = await getBook(transaction, storedSession.bookId);
  const changedBook = applySessionCorrection(applyPageCount(storedBook, correctedPageCount), {
    storedSession,
    correctedSession,
    otherSessions: await summariseOtherSessions(transaction, storedBook, storedSession.id),
    pastReadEndDate: await findPastReadEndDate(transaction, storedBook.id),
  });
  return writeBookChange(transaction, { storedBook, changedBook }, now);
}
