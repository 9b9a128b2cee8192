import SqliteDatabase from 'better-sqlite3';

import type { SqlConnection, SqlService } from '@/services/storage';

export interface NodeSql extends SqlService {
  /** The underlying handle, for assertions and benchmark baselines. */
  sqlite: SqliteDatabase.Database;
  /** Called before each statement. Throw from it to inject a failure. */
  onStatement: ((statement: string) => void) | null;
}

/** Returns real SQLite for Node. Every `openConnection` call returns the same database. */
export function createNodeSql(filePath = ':memory:'): NodeSql {
  const sqlite = new SqliteDatabase(filePath);

  const connection: SqlConnection = {
    async executeSql(statement, parameters) {
      nodeSql.onStatement?.(statement);
      try {
        const preparedStatement = sqlite.prepare(statement);
        if (preparedStatement.reader) return preparedStatement.all(parameters);
        preparedStatement.run(parameters);
        return [];
      } catch (error) {
        // The addon keeps the Error class of the first Jest sandbox that loaded it.
        throw new Error(String(error), { cause: error });
      }
    },
  };

  const nodeSql: NodeSql = { sqlite, onStatement: null, openConnection: async () => connection };
  return nodeSql;
}
