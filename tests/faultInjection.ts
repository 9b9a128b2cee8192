import type { NodeSql } from '@dev/node/nodeSql';

/** Returns the rows of every table, search tables included, by table name. */
export function dumpTables({ sqlite }: NodeSql): Record<string, unknown[]> {
  const tableNames = sqlite
    .prepare(
      `select name from pragma_table_list where type in ('table', 'virtual') and name not like 'sqlite%'`,
    )
    .pluck()
    .all();
  return Object.fromEntries(
    tableNames.map((name) => [name, sqlite.prepare(`select * from ${name}`).all()]),
  );
}

/**
 * Runs `writeChange` once for each of its SQL statements, failing that statement, and expects a
 * rejection and an unchanged database each time. The last run has no failure and must change it.
 */
export async function expectAtomicWrite(
  { sql }: { sql: NodeSql },
  writeChange: () => Promise<unknown>,
) {
  const initialTables = dumpTables(sql);

  for (let failingIndex = 0; ; failingIndex++) {
    let statementCount = 0;
    sql.onStatement = () => {
      if (statementCount++ === failingIndex)
        throw new Error(`Injected failure at statement ${failingIndex}`);
    };
    const [result] = await Promise.allSettled([writeChange()]);
    sql.onStatement = null;

    if (statementCount <= failingIndex) {
      expect(result).toMatchObject({ status: 'fulfilled' });
      expect(dumpTables(sql)).not.toEqual(initialTables);
      return;
    }
    expect(result.status).toBe('rejected');
    expect(dumpTables(sql)).toEqual(initialTables);
  }
}
