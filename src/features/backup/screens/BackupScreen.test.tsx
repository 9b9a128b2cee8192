import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import {
  buildArchive,
  buildLibrary,
  createContextWithCovers,
  listTemporaryFiles,
  listTitles,
  suspendCalls,
} from '@tests/backup/backupHelpers';
import { pressControl, renderApp } from '@tests/renderApp';
import { failStatements, type TestContext } from '@tests/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createContextWithCovers(buildLibrary('Emma'));
  await renderApp(context, 'settings');
  await pressControl(/^Backup/);
});

async function pickFile(bytes: Uint8Array) {
  context.documentPicker.selectedFile = { name: 'picked.zip', bytes };
  await pressControl('Restore');
}

async function requestRestore() {
  await pickFile(await buildArchive('Dracula'));
  await pressControl('Restore this backup');
}

describe('Back up', () => {
  it('shares a dated ZIP file without Pro', async () => {
    await pressControl('Back up');

    await screen.findByText('Backup file created');
    expect(context.sharing.sharedFiles).toMatchObject([
      { name: 'deckle-backup-2026-06-15.zip', mimeType: 'application/zip' },
    ]);
  });

  it('shows the date of the last backup', async () => {
    await pressControl('Back up');

    expect(await screen.findByRole('heading', { name: '15 Jun 2026' })).toBeOnTheScreen();
  });

  it('shares nothing after Cancel', async () => {
    const resumeWrites = suspendCalls(context.files, 'appendBytes');
    await pressControl('Back up');

    await pressControl('Cancel');
    resumeWrites();

    await screen.findByText('No backup yet');
    expect(context.sharing.sharedFiles).toEqual([]);
  });

  it('reports a failed write and records no backup', async () => {
    jest.spyOn(context.files, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Back up');

    await screen.findByText(/^Couldn’t make the backup/);
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('shows the restored books in the Library', async () => {
    await requestRestore();

    await pressControl('Replace');
    await pressControl('Done');

    expect(await screen.findByRole('button', { name: /^Dracula/ })).toBeOnTheScreen();
  });

  it('changes nothing when the confirmation is declined', async () => {
    await requestRestore();

    await pressControl('Cancel');

    expect(listTitles(context)).toEqual(['Emma']);
  });

  it('changes nothing when the reader goes back during the restore', async () => {
    await requestRestore();
    const resumeWrites = suspendCalls(context.files, 'writeBytes');
    await pressControl('Replace');

    await pressControl('Back');
    resumeWrites();

    await screen.findByText('No backup yet');
    expect(listTitles(context)).toEqual(['Emma']);
  });

  it('states the cause of a refusal', async () => {
    await pickFile((await buildArchive('Dracula')).slice(0, 500));

    expect(await screen.findByText(/^The end of this backup is missing/)).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    await requestRestore();
    failStatements(context);

    await pressControl('Replace');

    expect(await screen.findByText('Nothing on this phone was changed.')).toBeOnTheScreen();
  });

  it('reports a file that the picker cannot copy', async () => {
    jest.spyOn(context.documentPicker, 'pickDocument').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Restore');

    expect(await screen.findByText(/^Check that the phone has free storage/)).toBeOnTheScreen();
  });

  it('deletes the picked copy after restoring it', async () => {
    await requestRestore();

    await pressControl('Replace');
    await pressControl('Done');

    expect(await listTemporaryFiles(context)).toEqual([]);
  });

  it('deletes the picked copy after refusing it', async () => {
    await pickFile(strToU8('Title,Author'));

    await screen.findByText(/^It isn’t a Deckle backup/);
    expect(await listTemporaryFiles(context)).toEqual([]);
  });

  it('deletes the picked copy when the reader leaves the preview', async () => {
    await pickFile(await buildArchive('Dracula'));
    await screen.findByText('In this backup');

    await pressControl('Back');

    expect(await listTemporaryFiles(context)).toEqual([]);
  });
});
