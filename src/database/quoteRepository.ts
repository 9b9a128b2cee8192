import type { Quote } from '@/domain/quote';

import { getNextRowId, insertRows } from './bulkSql';
import type { DatabaseTransaction } from './schema';
import { insertSearchEntries } from './searchIndex';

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
