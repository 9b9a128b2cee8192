import { startTimer } from '@/domain/readingTimer';
import { createStores } from '@/stores/stores';
import { UNOBSERVED_TASK } from '@dev/node/unobservedTask';
import {
  buildLibrary,
  createArchive,
  createContextWithCovers,
  dumpLibrary,
  listCoverFiles,
  listTitles,
  validateArchive,
} from '@tests/backup/backupHelpers';
import { buildBook } from '@tests/builders';
import { expectAtomicWrite } from '@tests/faultInjection';
import { failStatements } from '@tests/testContext';

import { restoreBackup } from './restoreBackup';

/** Returns a phone that holds Emma and runs a timer, and a backup with two covers. */
async function prepareRestore() {
  const library = buildLibrary('Dracula');
  library.books.push(buildBook({ title: 'Ulysses', coverPath: 'Ulysses.jpg' }));
  const archive = await createArchive(await createContextWithCovers(library));

  const context = await createContextWithCovers(buildLibrary('Emma'));
  const target = { ...context, stores: createStores(context.keyValueStorage) };
  target.stores.timer.setState({ activeTimer: startTimer('book', 0) });
  return { target, backup: await validateArchive(target, archive) };
}

async function dumpState(target) {
  return {
    library: await dumpLibrary(target),
    coverFiles: await listCoverFiles(target),
    settings: target.stores.settings.getState(),
    timer: target.stores.timer.getState(),
  };
}

function failCall(service, method: string, failingIndex: number) {
  const implementation = service[method];
  let callCount = 0;
  service[method] = async (...parameters) => {
    // The operation takes effect first, as a write that fills the disk does.
    const result = await implementation(...parameters);
    if (callCount++ === failingIndex) throw new Error(`Injected failure in ${method}`);
    return result;
  };
}

async function countFileCalls(method: string) {
  const { target, backup } = await prepareRestore();
  const spy = jest.spyOn(target.files, method);
  await restoreBackup(target, backup, UNOBSERVED_TASK);
  return spy.mock.calls.length;
}

describe('a restore with a fault', () => {
  it('leaves the database unchanged when any SQL statement fails', async () => {
    const { target, backup } = await prepareRestore();

    await expectAtomicWrite(target, () => restoreBackup(target, backup, UNOBSERVED_TASK));

    expect(listTitles(target)).toEqual(['Dracula', 'Ulysses']);
  });

  it('leaves the covers, settings and timer unchanged when the commit fails', async () => {
    const { target, backup } = await prepareRestore();
    const initialState = await dumpState(target);
    failStatements(target, /^commit/);

    await expect(restoreBackup(target, backup, UNOBSERVED_TASK)).rejects.toThrow('Injected');

    expect(await dumpState(target)).toEqual(initialState);
  });

  it.each(['readRange', 'writeBytes'])('changes nothing when any %s call fails', async (method) => {
    const callCount = await countFileCalls(method);
    expect(callCount).toBeGreaterThan(1);

    for (let failingIndex = 0; failingIndex < callCount; failingIndex++) {
      const { target, backup } = await prepareRestore();
      const initialState = await dumpState(target);
      failCall(target.files, method, failingIndex);

      await expect(restoreBackup(target, backup, UNOBSERVED_TASK)).rejects.toThrow('Injected');

      expect(await dumpState(target)).toEqual(initialState);
    }
  });

  it('changes nothing when it is cancelled inside the transaction', async () => {
    const { target, backup } = await prepareRestore();
    const initialState = await dumpState(target);
    const controller = new AbortController();
    target.sql.onStatement = () => controller.abort(new Error('Cancelled'));

    await expect(
      restoreBackup(target, backup, { ...UNOBSERVED_TASK, signal: controller.signal }),
    ).rejects.toThrow('Cancelled');

    expect(await dumpState(target)).toEqual(initialState);
  });

  it('succeeds when a replaced cover cannot be deleted', async () => {
    const { target, backup } = await prepareRestore();
    failCall(target.files, 'deleteFile', 0);

    await restoreBackup(target, backup, UNOBSERVED_TASK);

    expect(listTitles(target)).toEqual(['Dracula', 'Ulysses']);
  });

  it('reports settings that cannot be saved after the commit', async () => {
    const { target, backup } = await prepareRestore();
    jest.spyOn(target.keyValueStorage, 'setItem').mockImplementation(() => {
      throw new Error('Injected failure in setItem');
    });

    const result = await restoreBackup(target, backup, UNOBSERVED_TASK);

    expect(result).toEqual({ areSettingsSaved: false });
  });
});
