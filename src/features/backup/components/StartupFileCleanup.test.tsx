import { screen } from '@testing-library/react-native';

import {
  buildLibrary,
  createContextWithCovers,
  listCoverFiles,
  listTemporaryFiles,
  suspendCalls,
} from '@tests/backup/backupHelpers';
import { flushUpdates, renderApp } from '@tests/renderApp';
import { failStatements, type TestContext } from '@tests/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createContextWithCovers(buildLibrary('Emma'));
});

function createFile(uri: string) {
  return context.files.writeBytes(uri, new Uint8Array(1));
}

describe('StartupFileCleanup', () => {
  it('empties the temporary directory', async () => {
    await createFile('memory://temporary/stale.csv');

    await renderApp(context);

    expect(await listTemporaryFiles(context)).toEqual([]);
  });

  it('deletes only the covers that no book references', async () => {
    await createFile('memory://covers/unreferenced.jpg');

    await renderApp(context);

    expect(await listCoverFiles(context)).toEqual(['Emma.jpg']);
  });

  it('keeps a cover that is written while the cleanup runs', async () => {
    await createFile('memory://temporary/stale.csv');
    const resumeDeletion = suspendCalls(context.files, 'deleteFile');
    await renderApp(context);

    await createFile('memory://covers/uncommitted.jpg');
    resumeDeletion();
    await flushUpdates();

    expect(await listCoverFiles(context)).toEqual(['Emma.jpg', 'uncommitted.jpg']);
  });

  it('deletes no cover when the references cannot be read', async () => {
    failStatements(context, /^select "coverPath" from/);

    await renderApp(context);

    expect(await listCoverFiles(context)).toEqual(['Emma.jpg']);
  });

  it('does not delay the first screen', async () => {
    suspendCalls(context.files, 'listFileNames');

    await renderApp(context);

    expect(await screen.findByRole('button', { name: /^Emma/ })).toBeOnTheScreen();
  });
});
