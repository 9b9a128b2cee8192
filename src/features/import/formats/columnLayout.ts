import { CsvRefusalError } from '../table/CsvRefusalError';
import { toKeyword } from '../values/cellText';

import { DECKLE_FORMAT } from './deckle';
import { GOODREADS_FORMAT } from './goodreads';
import type { Column, SourceFormat } from './sourceFormat';
import { STORYGRAPH_FORMAT } from './storyGraph';

/** Headers that readers type in tables of their own. */
const TYPED_HEADERS: SourceFormat['headers'] = {
  title: 'Book Title',
  isbn: 'ISBN10',
  rating: 'Rating',
  pageCount: 'Pages',
  dateRead: 'Date Finished',
};

const HEADER_SETS = [
  GOODREADS_FORMAT.headers,
  STORYGRAPH_FORMAT.headers,
  DECKLE_FORMAT.headers,
  TYPED_HEADERS,
];

const KNOWN_HEADER_KEYWORDS = new Set(HEADER_SETS.flatMap(Object.values).map(toKeyword));
const TITLE_HEADER = /^\W*(book[ _-]?)?title\W*$/i;

export interface ColumnLayout {
  format: SourceFormat;
  columnIndexes: Partial<Record<Column, number>>;
  /** The number of cells in a row that reaches the last of `columnIndexes`. */
  requiredCellCount: number;
}

export function isTitleHeader(cell: string): boolean {
  return cell !== '' && TITLE_HEADER.test(cell) && KNOWN_HEADER_KEYWORDS.has(toKeyword(cell));
}

export function countKnownHeaders(cells: string[]): number {
  return cells.filter((cell) => KNOWN_HEADER_KEYWORDS.has(toKeyword(cell))).length;
}

function detectFormat(keywords: string[]): SourceFormat {
  if (keywords.includes('status') && keywords.includes('currentpage')) return DECKLE_FORMAT;
  const isStoryGraph = keywords.includes('readstatus') && !keywords.includes('exclusiveshelf');
  return isStoryGraph ? STORYGRAPH_FORMAT : GOODREADS_FORMAT;
}

/** Finds each column under the header of the file's own format, or else under any known header. */
export function getColumnLayout(headerCells: string[]): ColumnLayout {
  const keywords = headerCells.map(toKeyword);
  const format = detectFormat(keywords);
  const columnIndexes: Record<string, number> = {};

  for (const headers of [format.headers, ...HEADER_SETS]) {
    for (const [column, header] of Object.entries(headers)) {
      const index = keywords.indexOf(toKeyword(header));
      if (index === -1 || column in columnIndexes) continue;
      if (index !== keywords.lastIndexOf(toKeyword(header))) {
        throw new CsvRefusalError({ reason: 'repeatedColumn', header });
      }
      columnIndexes[column] = index;
    }
  }
  return {
    format,
    columnIndexes,
    requiredCellCount: Math.max(...Object.values(columnIndexes)) + 1,
  };
}
