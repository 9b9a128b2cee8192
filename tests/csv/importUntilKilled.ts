// Usage: DATABASE_PATH ROW_COUNT KILL_POINT. Imports a generated file and kills its own process.
import { openDatabase } from '@/database/openDatabase';
import { planImport } from '@/features/import/plan/planImport';
import { writeImport } from '@/features/import/write/writeImport';
import { createFakeClock, createSequentialIds } from '@dev/fakes/system';
import { createNodeSql } from '@dev/node/nodeSql';
import { generateGoodreadsCsv } from '@dev/scenarios/generateGoodreadsCsv';

const [databasePath, rowCount, killPoint] = process.argv.slice(2);

function killProcessAt(point: string) {
  if (point === killPoint) process.kill(process.pid, 'SIGKILL');
}

async function importUntilKilled() {
  const sql = createNodeSql(databasePath);
  const database = await openDatabase(sql);
  // A small page cache makes SQLite write uncommitted pages to disk.
  sql.sqlite.pragma('cache_size = 10');
  sql.onStatement = (statement) => {
    if (statement === 'commit') killProcessAt('beforeCommit');
  };

  const context = { database, clock: createFakeClock(), ids: createSequentialIds() };
  const text = generateGoodreadsCsv({ rowCount: Number(rowCount), seed: 1 });
  await writeImport(context, {
    plan: await planImport(context, text),
    dateOrder: 'dmy',
    isPro: true,
    onProgress: () => killProcessAt('afterFirstBatch'),
  });
  killProcessAt('afterCommit');
}

void importUntilKilled();
