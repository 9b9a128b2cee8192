import { sql } from 'kysely';

import { shouldOfferFinish } from '@/domain/sessionRules';
import { buildWatchSession, type WatchNotice, type WatchPayload } from '@/domain/watchSession';
import { MAX_WATCH_BOOK_COUNT, type WatchBookFields } from '@/domain/watchSnapshot';

import { findBook } from './bookReads';
import type { Database, DatabaseTransaction, WriteContext } from './schema';
import { recordSession } from './sessionRepository';

export interface WatchDelivery {
  sessionId: string;
  /** Null if the payload is malformed. */
  payload: WatchPayload | null;
}

export interface PendingWatchNotice {
  sessionId: string;
  notice: WatchNotice;
}

interface DeliveryResult {
  isStored: boolean;
  notice: WatchNotice | null;
}

/** Returns the Reading books with the most recent progress, the current book first. */
export function listWatchBooks(database: Database): Promise<WatchBookFields[]> {
  return database
    .selectFrom('books')
    .select(['id', 'title', 'currentPage', 'pageCount'])
    .where('status', '=', sql.lit('reading'))
    .orderBy('progressAt', 'desc')
    .orderBy('rowId', 'desc')
    .limit(MAX_WATCH_BOOK_COUNT)
    .execute();
}

async function isAlreadyDelivered(database: Database, sessionId: string): Promise<boolean> {
  const row = await database
    .selectFrom('watchDeliveries')
    .select('sessionId')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  return row !== undefined;
}

async function applyDelivery(
  transaction: DatabaseTransaction,
  { sessionId, payload }: WatchDelivery,
  now: Date,
): Promise<DeliveryResult> {
  if (payload === null) return { isStored: false, notice: { kind: 'malformed' } };

  const book = await findBook(transaction, payload.bookId);
  if (book === null) return { isStored: false, notice: { kind: 'bookDeleted', payload } };

  const session = buildWatchSession(sessionId, payload, book.pageCount);
  await recordSession(transaction, session, now);
  if (!shouldOfferFinish(book, session.endPage)) return { isStored: true, notice: null };
  return { isStored: true, notice: { kind: 'lastPageReached', bookId: book.id } };
}

/** Applies `delivery` at most once per `sessionId`. Returns whether this call stored a session. */
export function recordWatchDelivery(
  { database, clock }: WriteContext,
  delivery: WatchDelivery,
): Promise<boolean> {
  const now = clock.getNow();

  return database.transaction().execute(async (transaction) => {
    if (await isAlreadyDelivered(transaction, delivery.sessionId)) return false;

    const { isStored, notice } = await applyDelivery(transaction, delivery, now);
    await transaction
      .insertInto('watchDeliveries')
      .values({
        sessionId: delivery.sessionId,
        receivedAt: now.toISOString(),
        pendingNotice: notice === null ? null : JSON.stringify(notice),
      })
      .execute();
    return isStored;
  });
}

/** Returns the oldest notice that the reader has not answered. */
export async function findPendingWatchNotice(
  database: Database,
): Promise<PendingWatchNotice | null> {
  const row = await database
    .selectFrom('watchDeliveries')
    .select(['sessionId', 'pendingNotice'])
    .where('pendingNotice', 'is not', null)
    .$narrowType<{ pendingNotice: string }>()
    .orderBy('receivedAt')
    .limit(1)
    .executeTakeFirst();
  if (row === undefined) return null;
  return { sessionId: row.sessionId, notice: JSON.parse(row.pendingNotice) as WatchNotice };
}

/** Clears every pending notice that equals `notice`, so that the same question is asked once. */
export async function clearWatchNotice(
  { database }: WriteContext,
  notice: WatchNotice,
): Promise<void> {
  await database
    .updateTable('watchDeliveries')
    .set({ pendingNotice: null })
    .where('pendingNotice', '=', JSON.stringify(notice))
    .execute();
}
