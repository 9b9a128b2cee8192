import { sql } from 'kysely';

import type { CoverFields } from '@/domain/book';
import { SHELF_COVER_COUNT, type ShelfSummary } from '@/domain/shelf';

import { selectValues } from './bulkSql';
import type { Database } from './schema';

/** Returns every shelf with its book count and covers, in one statement. */
export async function listShelfSummaries(database: Database): Promise<ShelfSummary[]> {
  const rows = await database
    .selectFrom('shelves')
    .select([
      'id',
      'name',
      sql<number>`(select count(*) from bookShelves where shelfId = shelves.id)`.as('bookCount'),
      sql<string>`(
        select json_group_array(json_object('title', title, 'coverPath', coverPath))
        from (
          select title, coverPath from bookShelves join books on books.id = bookId
          where shelfId = shelves.id
          order by bookShelves.rowid desc
          limit ${sql.lit(SHELF_COVER_COUNT)}
        )
      )`.as('covers'),
    ])
    .orderBy('sortIndex')
    .execute();
  return rows.map((row) => ({ ...row, covers: JSON.parse(row.covers) as CoverFields[] }));
}

export interface ShelfMembership {
  id: string;
  name: string;
  memberCount: number;
}

/** Returns every shelf with the number of `bookIds` that are on it. */
export function listShelfMemberships(
  database: Database,
  bookIds: string[],
): Promise<ShelfMembership[]> {
  const memberCounts = database
    .selectFrom('bookShelves')
    .select(({ fn }) => ['shelfId', fn.countAll<number>().as('memberCount')])
    .where('bookId', 'in', selectValues(bookIds))
    .groupBy('shelfId');
  return database
    .selectFrom('shelves')
    .leftJoin(memberCounts.as('memberCounts'), 'memberCounts.shelfId', 'shelves.id')
    .select(['id', 'name', sql<number>`coalesce(memberCount, 0)`.as('memberCount')])
    .orderBy('sortIndex')
    .execute();
}
