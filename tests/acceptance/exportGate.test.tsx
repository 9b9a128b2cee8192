import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { parse } from 'papaparse';

import { buildBooks } from '@tests/builders';
import { pressControl, renderApp } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

async function pressExportAsFreeReader() {
  const context = await createTestContext({ books: buildBooks(3, { notes: 'Two\nlines' }) });
  await renderApp(context, 'settings');
  await pressControl(/^Export CSV/);
  return context;
}

describe('export gated to Pro', () => {
  it('opens the Paywall instead of exporting', async () => {
    const context = await pressExportAsFreeReader();

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(context.sharing.sharedFiles).toEqual([]);
  });

  it('exports one row per book after subscribing', async () => {
    const context = await pressExportAsFreeReader();

    await pressControl('Subscribe');
    await pressControl('Continue');

    await screen.findByText('Your spreadsheet is ready');
    const csv = strFromU8(context.sharing.sharedFiles[0].bytes);
    expect(parse(csv, { header: true, skipEmptyLines: true }).data).toHaveLength(3);
  });
});
