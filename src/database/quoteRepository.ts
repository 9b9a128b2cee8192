import type { Quote, QuoteFields } from '@/domain/quote';

import { getNextRowId, insertRows } from './bulkSql';
import type { Database, DatabaseTransaction, WriteContext } from './schema';
import { insertSearchEntries, replaceSearchEntries } from './searchIndex';

const QUOTE_COLUMNS = ['id', 'bookId', 'text', 'page', 'comment', 'createdAt'] as const;

/** Returns the book's quotes, newest first. */
export function listBookQuotes(database: Database, bookId: string): Promise<Quote[]> {
  return database
    .selectFrom('quotes')
    .select(QUOTE_COLUMNS)
    .where('bookId', '=', bookId)
    .orderBy('createdAt', 'desc')
    .orderBy('rowId', 'desc')
    .execute();
}

export async function findQuote(database: Database, quoteId: string): Promise<Quote | null> {
  const quote = await database
    .selectFrom('quotes')
    .select(QUOTE_COLUMNS)
    .where('id', '=', quoteId)
    .executeTakeFirst();
  return quote ?? null;
}

/** Inserts and indexes `quotes`. */
export async function insertQuotes(
  transaction: DatabaseTransaction,
  quotes: Quote[],
): Promise<void> {
  const firstRowId = await getNextRowId(transaction, 'quotes');
  const rows = quotes.map((quote, index) => ({ ...quote, rowId: firstRowId + index }));
  await insertRows(transaction, 'quotes', rows);
  await insertSearchEntries(transaction, 'quoteSearch', rows);
}

export function createQuote(
  { database, clock, ids }: WriteContext,
  bookId: string,
  fields: QuoteFields,
): Promise<void> {
  const quote = { ...fields, id: ids.createId(), bookId, createdAt: clock.getNow().toISOString() };
  return database.transaction().execute((transaction) => insertQuotes(transaction, [quote]));
}

export function updateQuote(
  { database }: WriteContext,
  quoteId: string,
  fields: QuoteFields,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const searchEntry = await transaction
      .updateTable('quotes')
      .set(fields)
      .where('id', '=', quoteId)
      .returning(['rowId', 'text'])
      .executeTakeFirstOrThrow();
    await replaceSearchEntries(transaction, 'quoteSearch', [searchEntry]);
  });
}

export async function deleteQuote({ database }: WriteContext, quoteId: string): Promise<void> {
  await database.deleteFrom('quotes').where('id', '=', quoteId).execute();
}
