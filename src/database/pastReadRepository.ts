import type { PastRead } from '@/domain/book';
import type { LocalDate } from '@/domain/localDate';

import type { Database, WriteContext } from './schema';

/** Returns the book's past reads, latest first and undated last. */
export function listPastReads(database: Database, bookId: string): Promise<PastRead[]> {
  return database
    .selectFrom('pastReads')
    .selectAll()
    .where('bookId', '=', bookId)
    .orderBy('finishedAt', 'desc')
    .execute();
}

/** Returns the latest `finishedAt` among the book's past reads. */
export async function findPastReadEndDate(
  database: Database,
  bookId: string,
): Promise<LocalDate | null> {
  const [latestRead] = await listPastReads(database, bookId);
  return latestRead?.finishedAt ?? null;
}

export async function updatePastRead(
  { database }: WriteContext,
  { id, startedAt, finishedAt }: Omit<PastRead, 'bookId'>,
): Promise<void> {
  await database
    .updateTable('pastReads')
    .set({ startedAt, finishedAt })
    .where('id', '=', id)
    .execute();
}

export async function deletePastRead(
  { database }: WriteContext,
  pastReadId: string,
): Promise<void> {
  await database.deleteFrom('pastReads').where('id', '=', pastReadId).execute();
}
