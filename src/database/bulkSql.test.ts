import { dumpTables } from '@tests/faultInjection';
import { createTestContext } from '@tests/testContext';

import { insertRows } from './bulkSql';

describe('insertRows', () => {
  it('matches values to columns by name when the key order of rows differs', async () => {
    const { database, sql } = await createTestContext();
    const goals = [
      { year: 2025, targetBooks: 12 },
      { targetBooks: 24, year: 2026 },
    ];

    await database.transaction().execute((transaction) => insertRows(transaction, 'goals', goals));

    expect(dumpTables(sql).goals).toEqual(goals);
  });

  it('can omit a null column, because no column has a default value', async () => {
    const { sql } = await createTestContext();

    const columnsWithDefault = sql.sqlite
      .prepare(
        `select columns.name from sqlite_schema as tables, pragma_table_info(tables.name) as columns
         where columns.dflt_value is not null`,
      )
      .all();

    expect(columnsWithDefault).toEqual([]);
  });
});
