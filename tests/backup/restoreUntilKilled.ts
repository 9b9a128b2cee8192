// Child process of restoreProcessKill.test.ts. Restores <rootDirectory>/backup.zip, and sends
// itself SIGKILL before the first SQL statement or file operation that starts with <killPoint>.
import { openDatabase } from '@/database/openDatabase';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { validateBackup } from '@/features/backup/validateBackup';
import { createStores } from '@/stores/stores';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { createNodeFiles } from '@dev/node/nodeFiles';
import { createNodeSql } from '@dev/node/nodeSql';
import { UNOBSERVED_TASK } from '@dev/node/unobservedTask';
import { createRandom } from '@dev/scenarios/random';

const [rootDirectory, killPoint] = process.argv.slice(2);

function killIfReached(operation: string) {
  if (operation.trimStart().startsWith(killPoint)) process.kill(process.pid, 'SIGKILL');
}

async function runRestore() {
  const sql = createNodeSql(`${rootDirectory}/deckle.db`);
  const database = await openDatabase(sql);
  // A one-page cache makes SQLite write uncommitted pages to the WAL, as a large restore does.
  sql.sqlite.pragma('cache_size = 1');
  sql.onStatement = killIfReached;

  const nodeFiles = createNodeFiles(rootDirectory);
  const files = {
    ...nodeFiles,
    deleteFile(uri: string) {
      killIfReached('deleteFile');
      return nodeFiles.deleteFile(uri);
    },
  };

  const backup = await validateBackup(files, `${rootDirectory}/backup.zip`, UNOBSERVED_TASK);
  const stores = createStores(createMemoryStorage());
  await restoreBackup({ database, files, ids: createRandom(1), stores }, backup, UNOBSERVED_TASK);
}

void runRestore();
