import { screen } from '@testing-library/react-native';

import { listBookReports } from '@dev/tools/inspectCsv/buildReport';
import { readFixture } from '@tests/csv/importCsv';
import { getListRow, openImportPreview } from '@tests/csv/importScreen';
import { pressControl } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

async function importFiveRowsWithOneDuplicate() {
  const context = await createTestContext();
  context.billing.control.setValue('active');
  await openImportPreview(context, readFixture('basic.csv'));
  await pressControl('Import 4 books');
  await screen.findByRole('heading', { name: '4 books added to your library' });
  return listBookReports(context.database);
}

describe('CSV import with duplicates', () => {
  it('shows 4 added and 1 skipped', async () => {
    await importFiveRowsWithOneDuplicate();

    expect(getListRow('Added')).toHaveTextContent('Added4');
    expect(getListRow('Skipped')).toHaveTextContent('Skipped1');
  });

  it('creates the shelves', async () => {
    const books = await importFiveRowsWithOneDuplicate();

    expect(books[0].shelves).toEqual(['classics', 'favorites']);
  });

  it('leaves the rating of a "0" row empty', async () => {
    const books = await importFiveRowsWithOneDuplicate();

    expect(books[1]).toMatchObject({ title: 'Middlemarch', rating: null });
  });
});
