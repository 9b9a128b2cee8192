import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqlConnection, SqlValue } from '@/services/storage';

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqlConnection.executeSql(sql, parameters as SqlValue[]);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming; read in pages');
    },
  };

  async function executeStatement(statement: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(statement));
  }

  // Kysely serialises access, because SqliteAdapter declares a single connection.
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    releaseConnection: async () => {},
    destroy: async () => {},
  };
}

/** Returns a Kysely dialect that runs every statement on `sqlConnection`. */
export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlConnection),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
