import { buildReport } from '@dev/tools/inspectCsv/buildReport';
import expectedResults from '@tests/fixtures/csv/expected.json';

import { importCsv, readFixture } from './importCsv';

describe('the sample files', () => {
  it.each([
    'basic.csv',
    'statuses-and-ratings.csv',
    'spreadsheet-resave.csv',
    'padded-columns.csv',
    'storygraph.csv',
  ] as const)('imports %s with the expected counts and books', async (fileName) => {
    const { addedCount, skippedRows, failedRows, books } = await importCsv(readFixture(fileName));

    expect({
      addedCount,
      skippedCount: skippedRows.length,
      failedCount: failedRows.length,
      books,
    }).toMatchObject(expectedResults[fileName]);
  });

  it('imports every row of scripts.csv', async () => {
    const result = await importCsv(readFixture('scripts.csv'));

    expect(result).toMatchObject({ addedCount: 8, skippedRows: [], failedRows: [] });
  });

  it.each(Object.entries(expectedResults['scripts.csv'].searches))(
    'searches the books of scripts.csv for %s',
    async (query, expectedTitles) => {
      const { context, ...summary } = await importCsv(readFixture('scripts.csv'));

      const report = await buildReport(context.database, summary, { queries: [query], year: 2025 });

      expect(report.searches[query]).toEqual(expectedTitles);
    },
  );

  it.each([
    ['wrong-columns.csv', 'no Title column'],
    ['not-utf8.csv', 'not UTF-8'],
  ])('refuses %s with the cause', async (fileName, expectedCause) => {
    await expect(importCsv(readFixture(fileName))).rejects.toThrow(expectedCause);
  });
});
