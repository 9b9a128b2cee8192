import type { NodeSql } from '@dev/node/nodeSql';

/** A search table stores no text, so this joins the indexed terms of each entry with spaces. */
function listSearchEntries({ sqlite }: NodeSql, tableName: string): unknown[] {
  sqlite.exec(`create virtual table temp.terms using fts5vocab(main, ${tableName}, instance)`);
  const entries = sqlite
    .prepare(
      `select doc as rowid, group_concat(term, ' ' order by offset) as text from terms group by doc`,
    )
    .all();
  sqlite.exec('drop table terms');
  return entries;
}

/** Returns the rows of every table, search tables included, by table name. */
export function dumpTables(sql: NodeSql): Record<string, unknown[]> {
  const tables = sql.sqlite
    .prepare<[], { name: string; type: string }>(
      `select name, type from pragma_table_list where type in ('table', 'virtual') and name not like 'sqlite%'`,
    )
    .all();
  return Object.fromEntries(
    tables.map(({ name, type }) => [
      name,
      type === 'virtual'
        ? listSearchEntries(sql, name)
        : sql.sqlite.prepare(`select * from ${name}`).all(),
    ]),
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
