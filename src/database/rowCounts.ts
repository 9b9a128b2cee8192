import type { Database, Schema } from './schema';

export interface LibraryTotals {
  bookCount: number;
  quoteCount: number;
  sessionCount: number;
}

export async function countRows(database: Database, table: keyof Schema): Promise<number> {
  const { rowCount } = await database
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function getLibraryTotals(database: Database): Promise<LibraryTotals> {
  return {
    bookCount: await countRows(database, 'books'),
    quoteCount: await countRows(database, 'quotes'),
    sessionCount: await countRows(database, 'sessions'),
  };
}
