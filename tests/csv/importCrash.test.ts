import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabase } from '@/database/openDatabase';
import { createNodeSql } from '@dev/node/nodeSql';
import { insertLibrary } from '@dev/scenarios/libraryData';
import { buildBook } from '@tests/builders';
import { dumpTables } from '@tests/faultInjection';

const SCRIPT_PATH = path.join(__dirname, 'importUntilKilled.ts');

let databasePath: string;

function readTables() {
  const sql = createNodeSql(databasePath);
  const tables = dumpTables(sql);
  sql.sqlite.close();
  return tables;
}

function importUntilKilled({ rowCount, killPoint }: { rowCount: number; killPoint: string }) {
  const args = ['--import', 'tsx', SCRIPT_PATH, databasePath, String(rowCount), killPoint];
  expect(spawnSync(process.execPath, args).signal).toBe('SIGKILL');
}

beforeEach(async () => {
  databasePath = path.join(mkdtempSync(path.join(tmpdir(), 'deckle-')), 'library.db');
  const sql = createNodeSql(databasePath);
  await insertLibrary(await openDatabase(sql), { books: [buildBook()] });
  sql.sqlite.close();
});

afterEach(() => rmSync(path.dirname(databasePath), { recursive: true }));

describe('a process that is killed during an import', () => {
  it.each(['afterFirstBatch', 'beforeCommit'])('leaves the library unchanged %s', (killPoint) => {
    const initialTables = readTables();

    importUntilKilled({ rowCount: 700, killPoint });

    expect(readTables()).toEqual(initialTables);
  });

  it('leaves every book stored and indexed afterCommit', () => {
    importUntilKilled({ rowCount: 700, killPoint: 'afterCommit' });

    const { books, bookSearch } = readTables();
    expect([books.length, bookSearch.length]).toEqual([701, 701]);
  });
});
