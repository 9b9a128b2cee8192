import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { get as readStoredValue, set as writeStoredValue } from 'idb-keyval';

import type { SqlConnection, SqlService } from '@/services/storage';

/** Defined by public/loadSqlite.js. */
declare function initializeSqlite(): Promise<Sqlite3Static>;

const STORAGE_KEY = 'database';
const WRITE_STATEMENT = /^\s*(commit|insert|update|delete|vacuum)/i;

async function loadSqlite(): Promise<Sqlite3Static> {
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), {
        type: 'module',
        src: '/loadSqlite.js',
        onload,
        onerror,
      }),
    );
  });
  return initializeSqlite();
}

function deserializeDatabase(
  { capi, wasm }: Sqlite3Static,
  database: Database,
  bytes: Uint8Array,
): void {
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(
      database,
      'main',
      wasm.allocFromTypedArray(bytes),
      bytes.length,
      bytes.length,
      flags,
    ),
  );
}

/** Returns an in-memory SQLite database that is saved to IndexedDB after each committed write. */
export async function createBrowserSql(): Promise<SqlService> {
  const sqlite = await loadSqlite();
  const database = new sqlite.oo1.DB();
  const storedBytes = await readStoredValue<Uint8Array>(STORAGE_KEY);
  if (storedBytes) deserializeDatabase(sqlite, database, storedBytes);

  const connection: SqlConnection = {
    async executeSql(statement, parameters) {
      const rows = database.selectObjects(
        statement,
        parameters.length > 0 ? [...parameters] : undefined,
      );
      if (WRITE_STATEMENT.test(statement) && sqlite.capi.sqlite3_get_autocommit(database)) {
        await writeStoredValue(STORAGE_KEY, sqlite.capi.sqlite3_js_db_export(database));
      }
      // The rows have no prototype, unlike those of the phone's SQLite.
      return rows.map((row) => ({ ...row }));
    },
  };
  return { openConnection: async () => connection };
}
