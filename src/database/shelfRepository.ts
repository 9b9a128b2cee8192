import { sql } from 'kysely';

import { getShelfNameKey, type Shelf } from '@/domain/shelf';
import { collapseWhitespace } from '@/domain/text';

import { insertRows, selectValues } from './bulkSql';
import type { Database, DatabaseTransaction, WriteContext } from './schema';

const SHELF_COLUMNS = ['id', 'name', 'sortIndex', 'createdAt'] as const;

export function listShelves(database: Database): Promise<Shelf[]> {
  return database.selectFrom('shelves').select(SHELF_COLUMNS).orderBy('sortIndex').execute();
}

export function listBookShelves(database: Database, bookId: string): Promise<Shelf[]> {
  return database
    .selectFrom('bookShelves')
    .innerJoin('shelves', 'shelves.id', 'bookShelves.shelfId')
    .select(SHELF_COLUMNS)
    .where('bookId', '=', bookId)
    .orderBy('sortIndex')
    .execute();
}

export function insertShelves(transaction: DatabaseTransaction, shelves: Shelf[]): Promise<void> {
  const rows = shelves.map((shelf) => ({ ...shelf, nameKey: getShelfNameKey(shelf.name) }));
  return insertRows(transaction, 'shelves', rows);
}

/** Creates a shelf for each of `names`, after the existing shelves. */
export async function appendShelves(
  transaction: DatabaseTransaction,
  { clock, ids }: Omit<WriteContext, 'database'>,
  names: string[],
): Promise<Shelf[]> {
  const { firstSortIndex } = await transaction
    .selectFrom('shelves')
    .select(sql<number>`coalesce(max(sortIndex) + 1, 0)`.as('firstSortIndex'))
    .executeTakeFirstOrThrow();
  const shelves = names.map((name, index) => ({
    id: ids.createId(),
    name: collapseWhitespace(name),
    sortIndex: firstSortIndex + index,
    createdAt: clock.getNow().toISOString(),
  }));
  await insertShelves(transaction, shelves);
  return shelves;
}

/** Makes `shelfIds` the only shelves of the book. */
export async function replaceBookShelves(
  transaction: DatabaseTransaction,
  bookId: string,
  shelfIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('bookShelves')
    .where('bookId', '=', bookId)
    .where('shelfId', 'not in', selectValues(shelfIds))
    .execute();
  await transaction
    .insertInto('bookShelves')
    .orIgnore()
    .columns(['bookId', 'shelfId'])
    .expression(
      transaction
        .selectFrom('shelves')
        .select([sql.val(bookId).as('bookId'), 'id'])
        .where('id', 'in', selectValues(shelfIds)),
    )
    .execute();
}
