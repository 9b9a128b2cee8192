import { Kysely, sql } from 'kysely';

import type { SqlService } from '@/services/storage';

import { createDialect } from './dialect';
import { MIGRATIONS, type Migration } from './migrations';
import type { Database, Schema } from './schema';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds supportedVersion ${supportedVersion}`);
  }
}

async function getSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

/**
 * Opens the database and applies the pending `migrations` in one transaction.
 * When it rejects, the stored data is unchanged.
 */
export async function openDatabase(
  sqlService: SqlService,
  migrations: Migration[] = MIGRATIONS,
): Promise<Database> {
  const database = new Kysely<Schema>({
    dialect: createDialect(await sqlService.openConnection()),
  });

  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length)
    throw new NewerSchemaError(schemaVersion, migrations.length);

  await sql`pragma journal_mode = wal`.execute(database);
  await sql`pragma foreign_keys = on`.execute(database);

  if (schemaVersion < migrations.length) {
    await database.transaction().execute(async (transaction) => {
      for (const statement of migrations.slice(schemaVersion).flat()) {
        await sql.raw(statement).execute(transaction);
      }
      await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
    });
  }
  return database;
}
