import { act, screen, waitFor } from '@testing-library/react-native';

import { listTemporaryFiles, suspendCalls } from '@tests/backup/backupHelpers';
import { buildBooks } from '@tests/builders';
import { flushUpdates, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

async function openSettingsWithPro(bookCount = 2) {
  const context = await createTestContext({ books: buildBooks(bookCount) });
  context.billing.control.setValue('active');
  await renderApp(context, 'settings');
  return context;
}

describe('ExportScreen', () => {
  it.each([
    ['Export CSV', 'deckle-library-2026-06-15.csv', 'text/csv'],
    ['Export PDF', 'deckle-journal-2026-06-15.pdf', 'application/pdf'],
  ])('shares the file of %s on arrival', async (label, name, mimeType) => {
    const context = await openSettingsWithPro();

    await pressControl(label);

    await screen.findByText(/is ready$/);
    expect(context.sharing.sharedFiles).toMatchObject([{ name, mimeType }]);
  });

  it('shares again on request', async () => {
    const context = await openSettingsWithPro();
    await pressControl('Export CSV');

    await pressControl('Share again');

    await waitFor(() => expect(context.sharing.sharedFiles).toHaveLength(2));
  });

  it('discards a PDF that is completed after Cancel', async () => {
    const context = await openSettingsWithPro();
    const resumePrinting = suspendCalls(context.printing, 'writePdf');
    await pressControl('Export PDF');
    await screen.findByText('90%');

    await pressControl('Cancel');
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    resumePrinting();
    await flushUpdates();

    expect(context.sharing.sharedFiles).toEqual([]);
    expect(await listTemporaryFiles(context)).toEqual([]);
  });

  it('explains that an empty library has nothing to export', async () => {
    await openSettingsWithPro(0);

    await pressControl('Export PDF');

    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  });

  it('recovers from a failure with Try again', async () => {
    const context = await openSettingsWithPro();
    jest.spyOn(context.printing, 'writePdf').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Export PDF');

    await pressControl('Try again');

    expect(await screen.findByText('Your journal is ready')).toBeOnTheScreen();
  });

  it('locks when Pro lapses while it is open', async () => {
    const context = await openSettingsWithPro();
    await pressControl('Export CSV');
    await screen.findByText('Your spreadsheet is ready');

    await act(async () => context.billing.control.setValue('lapsed'));

    expect(await screen.findByText('Export is part of Deckle Pro')).toBeOnTheScreen();
  });

  it('exports after a subscription from the locked state', async () => {
    const context = await openSettingsWithPro();
    await pressControl('Export CSV');
    await act(async () => context.billing.control.setValue('lapsed'));

    await pressControl('See Deckle Pro');
    await pressControl('Subscribe');
    await pressControl('Continue');

    expect(await screen.findByText('Your spreadsheet is ready')).toBeOnTheScreen();
  });
});
