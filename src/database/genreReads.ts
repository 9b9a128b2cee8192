import { sql } from 'kysely';

import type { Database } from './schema';

/** Returns each genre that at least one book has, in no defined order. */
export async function listLibraryGenres(database: Database): Promise<string[]> {
  const { rows } = await sql<{ genre: string }>`
    select distinct value as genre from books, json_each(books.genres)
  `.execute(database);
  return rows.map(({ genre }) => genre);
}
