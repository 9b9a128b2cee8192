import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabase } from '@/database/openDatabase';
import { deleteStaleFiles } from '@/features/backup/deleteStaleFiles';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createNodeFiles } from '@dev/node/nodeFiles';
import { createNodeSql } from '@dev/node/nodeSql';

import {
  buildLibrary,
  createArchive,
  createContextWithCovers,
  dumpLibrary,
  listCoverFiles,
  restoreArchive,
} from './backupHelpers';

let rootDirectory: string;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'deckle-restore-'));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

async function openFileContext() {
  const sql = createNodeSql(`${rootDirectory}/deckle.db`);
  const files = createNodeFiles(rootDirectory);
  return { ...createFakeServices(), sql, files, database: await openDatabase(sql) };
}

/** Restores `backup` over `original` in a child process that dies at `killPoint`. */
async function killRestore(killPoint: string) {
  const original = await createContextWithCovers(buildLibrary('Emma'));
  const backup = await createContextWithCovers(buildLibrary('Dracula'));
  const fileContext = await openFileContext();
  await restoreArchive(fileContext, await createArchive(original));
  fileContext.sql.sqlite.close();
  writeFileSync(`${rootDirectory}/backup.zip`, await createArchive(backup));

  const scriptPath = path.join(__dirname, 'restoreUntilKilled.ts');
  const child = spawnSync(process.execPath, ['--import=tsx', scriptPath, rootDirectory, killPoint]);
  if (child.signal !== 'SIGKILL') {
    throw new Error(`The child process did not reach killPoint ${killPoint}: ${child.stderr}`);
  }
  return { original, backup, reopened: await openFileContext() };
}

describe('a restore whose process is killed', () => {
  it.each(['delete from "books"', 'insert into "quotes"', 'commit'])(
    'leaves the original library when it dies before: %s',
    async (killPoint) => {
      const { original, reopened } = await killRestore(killPoint);

      expect(await dumpLibrary(reopened)).toEqual(await dumpLibrary(original));
    },
  );

  it('leaves the restored library when it dies after the commit', async () => {
    const { backup, reopened } = await killRestore('deleteFile');

    expect(await dumpLibrary(reopened)).toEqual(await dumpLibrary(backup));
  });

  it('leaves an extracted cover that the next launch deletes', async () => {
    const { reopened } = await killRestore('begin');
    expect(await listCoverFiles(reopened)).toHaveLength(2);

    await deleteStaleFiles(reopened, reopened.database);

    expect(await listCoverFiles(reopened)).toEqual(['00000000-0000-4000-8000-000000000001.jpg']);
  });
});
