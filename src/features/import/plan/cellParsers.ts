import { MAX_PAGE_COUNT, type BookFormat } from '@/domain/book';
import { memoize } from '@/domain/memoize';

import { parseBookFormat } from '../values/bookFormat';
import { toValueText } from '../values/cellText';
import { parseDate, type ParsedDate } from '../values/dates';
import { parseCount, parseRating } from '../values/numbers';

const MAX_READ_COUNT = 999;
/** No number or date is longer, and the limit bounds the time that their patterns take. */
const MAX_VALUE_LENGTH = 80;

export const UNREADABLE = Symbol('unreadable');

/** Null stands for an empty cell. */
export type CellValue<Value> = Value | null | typeof UNREADABLE;

export interface CellParsers {
  parseDate(cell: string): CellValue<ParsedDate>;
  parsePage(cell: string): CellValue<number>;
  parseReadCount(cell: string): CellValue<number>;
  parseRating(cell: string): CellValue<number>;
  parseFormat(cell: string): BookFormat;
}

function createCellParser<Value extends NonNullable<unknown>>(
  parseText: (text: string) => Value | null,
): (cell: string) => CellValue<Value> {
  return memoize<string, CellValue<Value>>((cell) => {
    const text = toValueText(cell);
    if (text.length > MAX_VALUE_LENGTH) return UNREADABLE;
    return text === '' ? null : (parseText(text) ?? UNREADABLE);
  });
}

/** Returns the memoised parsers for one file. `currentYear` decides the century of a two-digit year. */
export function createCellParsers(currentYear: number): CellParsers {
  return {
    parseDate: createCellParser((text) => parseDate(text, currentYear)),
    parsePage: createCellParser((text) => parseCount(text, MAX_PAGE_COUNT)),
    parseReadCount: createCellParser((text) => parseCount(text, MAX_READ_COUNT)),
    parseRating: createCellParser(parseRating),
    parseFormat: memoize(parseBookFormat),
  };
}
