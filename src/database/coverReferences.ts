import type { Database } from './schema';

/** Returns the `coverPath` of each book that has one. */
export async function listCoverPaths(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('books')
    .select('coverPath')
    .where('coverPath', 'is not', null)
    .$narrowType<{ coverPath: string }>()
    .execute();
  return rows.map(({ coverPath }) => coverPath);
}

export async function countCovers(database: Database): Promise<number> {
  const { coverCount } = await database
    .selectFrom('books')
    .select(({ fn }) => fn.count<number>('coverPath').as('coverCount'))
    .executeTakeFirstOrThrow();
  return coverCount;
}
