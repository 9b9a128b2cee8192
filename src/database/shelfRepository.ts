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

/** Creates a shelf that holds `bookIds`, after the existing shelves. */
export function createShelf(
  context: WriteContext,
  name: string,
  bookIds: string[] = [],
): Promise<Shelf> {
  return context.database.transaction().execute(async (transaction) => {
    const [shelf] = await appendShelves(transaction, context, [name]);
    if (shelf === undefined) throw new Error(`appendShelves returned no shelf for name "${name}"`);
    await addBooksToShelf({ ...context, database: transaction }, { shelfId: shelf.id, bookIds });
    return shelf;
  });
}

export async function renameShelf(
  { database }: WriteContext,
  { shelfId, name }: { shelfId: string; name: string },
): Promise<void> {
  await database
    .updateTable('shelves')
    .set({ name: collapseWhitespace(name), nameKey: getShelfNameKey(name) })
    .where('id', '=', shelfId)
    .execute();
}

/** Deletes the shelf and its `bookShelves` rows. Its books remain. */
export async function deleteShelf({ database }: WriteContext, shelfId: string): Promise<void> {
  await database.deleteFrom('shelves').where('id', '=', shelfId).execute();
}

/** Sets the `sortIndex` of each shelf to its index in `shelfIds`. */
export async function reorderShelves(
  { database }: WriteContext,
  shelfIds: string[],
): Promise<void> {
  await sql`
    update shelves set sortIndex = entry.key
    from json_each(${JSON.stringify(shelfIds)}) as entry
    where shelves.id = entry.value
  `.execute(database);
}

interface ShelfBooks {
  shelfId: string;
  bookIds: string[];
}

/** Adds each of `bookIds` that is not on the shelf yet. */
export async function addBooksToShelf(
  { database }: WriteContext,
  { shelfId, bookIds }: ShelfBooks,
): Promise<void> {
  await database
    .insertInto('bookShelves')
    .orIgnore()
    .columns(['bookId', 'shelfId'])
    .expression(
      database
        .selectFrom('books')
        .select(['id', sql.val(shelfId).as('shelfId')])
        .where('id', 'in', selectValues(bookIds)),
    )
    .execute();
}

export async function removeBooksFromShelf(
  { database }: WriteContext,
  { shelfId, bookIds }: ShelfBooks,
): Promise<void> {
  await database
    .deleteFrom('bookShelves')
    .where('shelfId', '=', shelfId)
    .where('bookId', 'in', selectValues(bookIds))
    .execute();
}
