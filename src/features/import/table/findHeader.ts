import { countKnownHeaders, isTitleHeader } from '../formats/columnLayout';

import { CsvRefusalError } from './CsvRefusalError';
import { parseLine } from './readRecords';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_LINE_COUNT = 50;
const MAX_HEADER_LENGTH = 10_000;

export interface CsvHeader {
  cells: string[];
  delimiter: string;
  lineIndex: number;
}

/**
 * Returns the first line with Title and another known column or, failing that, with Title alone.
 * That passes over a title, export details and a `sep=` line, and never over an earlier table.
 */
export function findHeader(lines: string[]): CsvHeader {
  const firstLineIndex = lines.findIndex((line) => line.trim() !== '');
  if (firstLineIndex === -1) throw new CsvRefusalError({ reason: 'emptyFile' });

  const candidates = lines
    .slice(firstLineIndex, firstLineIndex + MAX_PREAMBLE_LINE_COUNT + 1)
    .map((line, index) => ({ line, lineIndex: firstLineIndex + index }))
    .filter(({ line }) => line.length <= MAX_HEADER_LENGTH && /title/i.test(line))
    .flatMap(({ line, lineIndex }) =>
      DELIMITERS.map((delimiter) => ({ cells: parseLine(line, delimiter), delimiter, lineIndex })),
    )
    .filter(({ cells }) => cells.some(isTitleHeader));

  const header = candidates.find(({ cells }) => countKnownHeaders(cells) > 1) ?? candidates[0];
  if (header === undefined) throw new CsvRefusalError({ reason: 'noTitleColumn' });
  return header;
}
