import { createNodeSql } from '@dev/node/nodeSql';
import { buildBook } from '@tests/builders';
import { dumpTables } from '@tests/faultInjection';
import { createTestContext } from '@tests/testContext';

import { MIGRATIONS } from './migrations';
import { NewerSchemaError, openDatabase } from './openDatabase';

describe('openDatabase', () => {
  it('records the schema version', async () => {
    const sql = createNodeSql();

    await openDatabase(sql);

    expect(sql.sqlite.pragma('user_version', { simple: true })).toBe(1);
  });

  it('applies only the pending migrations and keeps the rows', async () => {
    const { sql } = await createTestContext({ books: [buildBook({ title: 'Emma' })] });

    await openDatabase(sql, [...MIGRATIONS, ['alter table books add column series text']]);

    expect(sql.sqlite.prepare('select title, series from books').all()).toEqual([
      { title: 'Emma', series: null },
    ]);
  });

  it('leaves the data unchanged when a migration fails', async () => {
    const { sql } = await createTestContext({ books: [buildBook()] });
    const initialTables = dumpTables(sql);

    await expect(
      openDatabase(sql, [...MIGRATIONS, ['delete from books'], ['invalid sql']]),
    ).rejects.toThrow('syntax error');

    expect(dumpTables(sql)).toEqual(initialTables);
  });

  it('does not write to a database with a newer schema version', async () => {
    const { sql } = await createTestContext({ books: [buildBook()] });
    sql.sqlite.pragma('user_version = 99');
    const initialBytes = sql.sqlite.serialize();

    await expect(openDatabase(sql)).rejects.toThrow(NewerSchemaError);

    expect(sql.sqlite.serialize().equals(initialBytes)).toBe(true);
  });

  it('keeps a concurrent write when another transaction rolls back', async () => {
    const { database } = await createTestContext();

    await Promise.allSettled([
      database.transaction().execute(async (transaction) => {
        await transaction.insertInto('goals').values({ year: 2025, targetBooks: 1 }).execute();
        await new Promise((resolve) => setTimeout(resolve));
        throw new Error('Roll back');
      }),
      database.insertInto('goals').values({ year: 2026, targetBooks: 2 }).execute(),
    ]);

    expect(await database.selectFrom('goals').select('year').execute()).toEqual([{ year: 2026 }]);
  });

  it.each([
    ['a blank title', { title: ' ' }],
    ['a currentPage above pageCount', { pageCount: 10, currentPage: 11 }],
    ['a negative currentPage', { currentPage: -1 }],
    ['a rating between half steps', { rating: 3.2 }],
    ['an impossible date', { startedAt: '2026-02-30' }],
    ['a finishedAt on an unfinished book', { finishedAt: '2026-02-01' }],
  ])('rejects %s', async (_description, fields) => {
    await expect(createTestContext({ books: [buildBook(fields)] })).rejects.toThrow(
      'CHECK constraint failed',
    );
  });
});
