import { appendFile, readFile, stat, writeFile } from 'node:fs/promises';

import { openDatabase } from '@/database/openDatabase';
import { writeCsvExport } from '@/features/export/csv/writeCsvExport';
import type { ImportSummary } from '@/features/import/write/writeImport';
import { createFakeClock, createSequentialIds } from '@dev/fakes/system';
import { createNodeSql } from '@dev/node/nodeSql';

import { buildReport } from './buildReport';
import { importCsvFile } from './importCsvFile';
import { parseArguments } from './parseArguments';

const files = {
  getFileSize: async (filePath: string) => (await stat(filePath)).size,
  readBytes: readFile,
  writeBytes: writeFile,
  appendBytes: appendFile,
};

/** Prints what the app's summary lists, on standard error so that standard output stays JSON. */
function printWarnings(filePath: string, { failedRows, unreadableCounts }: ImportSummary): void {
  for (const { rowNumber, reason } of failedRows) {
    console.error(`${filePath}: row ${rowNumber} failed: ${reason}`);
  }
  for (const [kind, count] of Object.entries(unreadableCounts)) {
    console.error(`${filePath}: unreadable values of kind ${kind}: ${count}`);
  }
}

async function inspectCsv(): Promise<void> {
  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  const options = parseArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  const database = await openDatabase(createNodeSql());
  const context = { database, files, clock: createFakeClock(), ids: createSequentialIds() };

  let summary: ImportSummary = {
    addedCount: 0,
    skippedRows: [],
    failedRows: [],
    unreadableCounts: {},
  };
  for (const filePath of options.filePaths) {
    summary = await importCsvFile(context, filePath, options.dateOrder).catch((error: Error) => {
      throw new Error(`${filePath}: ${error.message}`, { cause: error });
    });
    printWarnings(filePath, summary);
  }

  if (options.exportPath !== undefined) await writeCsvExport(context, options.exportPath);
  console.log(JSON.stringify(await buildReport(database, summary, options), null, 2));
}

inspectCsv().catch((error: Error) => {
  console.error(error.message);
  // process.exit() would discard output that a pipe has not consumed yet.
  process.exitCode = 1;
});
