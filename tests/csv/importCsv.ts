import { readFileSync } from 'node:fs';
import path from 'node:path';

import { unparse } from 'papaparse';

import type { DateOrder } from '@/features/import/values/dates';
import { listBookReports } from '@dev/tools/inspectCsv/buildReport';
import { importCsvFile } from '@dev/tools/inspectCsv/importCsvFile';
import { createTestContext, type TestContext } from '@tests/testContext';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/csv');
export const CSV_URI = 'memory://temporary/library.csv';

export function readFixture(fileName: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
}

interface ImportOptions {
  /** An empty library by default. */
  context?: TestContext;
  dateOrder?: DateOrder;
}

/** Imports `content` as Pro. Returns the summary, and every book in the library afterwards. */
export async function importCsv(content: string | Uint8Array, options: ImportOptions = {}) {
  const context = options.context ?? (await createTestContext());
  await context.files.writeBytes(CSV_URI, Buffer.from(content));
  const summary = await importCsvFile(context, CSV_URI, options.dateOrder);
  const books = await listBookReports(context.database);
  return { ...summary, context, books, titles: books.map(({ title }) => title) };
}

/** Imports a file whose only row has a title and `cellsByHeader`. */
export async function importRow(cellsByHeader: Record<string, string>) {
  const result = await importCsv(unparse([{ Title: 'Emma', ...cellsByHeader }]));
  return { ...result, book: result.books[0] };
}
