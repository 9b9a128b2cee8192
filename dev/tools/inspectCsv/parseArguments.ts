import path from 'node:path';
import { parseArgs } from 'node:util';

import { DATE_ORDERS, type DateOrder } from '@/features/import/values/dates';

const USAGE =
  'Usage: npm run -s inspect-csv -- FILE... [--search QUERY]... [--year YYYY] [--date-order dmy|mdy] [--export OUT]';

export interface InspectOptions {
  filePaths: string[];
  queries: string[];
  year: number;
  dateOrder: DateOrder | undefined;
  exportPath: string | undefined;
}

/** Resolves each path in `args` against `workingDirectory`. */
export function parseArguments(args: string[], workingDirectory: string): InspectOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      search: { type: 'string', multiple: true, default: [] },
      year: { type: 'string', default: String(new Date().getFullYear()) },
      'date-order': { type: 'string' },
      export: { type: 'string' },
    },
  });

  if (positionals.length === 0) throw new Error(USAGE);
  if (!/^\d{4}$/.test(values.year)) throw new Error(`--year must be YYYY, got "${values.year}"`);
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (dateOrder !== values['date-order']) {
    throw new Error(`--date-order must be dmy or mdy, got "${values['date-order']}"`);
  }

  return {
    filePaths: positionals.map((filePath) => path.resolve(workingDirectory, filePath)),
    queries: values.search,
    year: Number(values.year),
    dateOrder,
    exportPath: values.export && path.resolve(workingDirectory, values.export),
  };
}
