import * as fc from 'fast-check';

import { planImport } from '@/features/import/plan/planImport';
import { CsvRefusalError } from '@/features/import/table/CsvRefusalError';
import { readCsvText } from '@/features/import/table/readCsvText';
import { writeImport } from '@/features/import/write/writeImport';
import { createTestContext } from '@tests/testContext';

import { CSV_URI, readFixture } from './importCsv';

const HEADERS = [
  'Title,Bookshelves,My Review,Date Read,My Rating,Number of Pages,ISBN,Read Count',
  'Title,Read Status,Dates Read,Last Date Read,Tags',
  'Title,Status,CurrentPage,Number of Pages,Shelves,Quotes',
];
const TOKENS = [
  ...',,,";|\n\r\t\0 \\<&-/.0a\u0301\ufeff',
  '2024/02/30',
  '1/2/03',
  '99999',
  '1e99',
  'read',
];
const noise = fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 60, size: 'max' });

const noiseUnderHeader = fc
  .tuple(fc.constantFrom(...HEADERS), noise)
  .map(([header, body]) => Buffer.from(`${header}\n${body}`));

const damagedSample = fc
  .tuple(fc.constantFrom('basic.csv', 'storygraph.csv'), fc.nat(900), fc.nat(40), noise)
  .map(([fileName, offset, deletedCount, insertedText]) => {
    const bytes = readFixture(fileName);
    const tail = bytes.subarray(offset + deletedCount);
    return Buffer.concat([bytes.subarray(0, offset), Buffer.from(insertedText), tail]);
  });

/** Returns the number of rows that the summary omits. Rejects on any error but a refusal. */
async function countUnreportedRows(bytes: Uint8Array) {
  const context = await createTestContext();
  await context.files.writeBytes(CSV_URI, bytes);
  try {
    const plan = await planImport(context, await readCsvText(context.files, CSV_URI));
    const summary = await writeImport(context, { plan, dateOrder: 'dmy', isPro: true });
    return (
      plan.rowCount - summary.addedCount - summary.skippedRows.length - summary.failedRows.length
    );
  } catch (error) {
    if (error instanceof CsvRefusalError) return 0;
    throw error;
  }
}

describe('the importer', () => {
  it.each([
    ['arbitrary bytes', fc.uint8Array({ maxLength: 200 })],
    ['arbitrary text under a header', noiseUnderHeader],
    ['a damaged sample file', damagedSample],
  ])('gives a complete summary or a refusal for %s', async (_name, files) => {
    await fc.assert(
      fc.asyncProperty(files, async (bytes) => {
        expect(await countUnreportedRows(bytes)).toBe(0);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
