/** A comma or semicolon, except the comma before the year in "Feb 20, 2025". */
const RANGE_LIST_SEPARATOR = /;|(?<![a-z]\.? \d\d?(?:st|nd|rd|th)?),/i;
const SPELLED_RANGE_SEPARATOR = / to | - |[–—]/;

/** Returns the start and end of `range`. A single date is an end. A missing date is empty. */
function splitRange(range: string): [start: string, end: string] {
  const [spelledStart = '', spelledEnd] = range.split(SPELLED_RANGE_SEPARATOR);
  if (spelledEnd !== undefined) return [spelledStart, spelledEnd];
  if (range.startsWith('-')) return ['', range.slice(1)];
  if (range.endsWith('-')) return [range.slice(0, -1), ''];

  // The dates can contain hyphens too, so the separator is the middle one.
  const parts = range.split('-');
  if (parts.length % 2 === 1) return ['', range];
  return [parts.slice(0, parts.length / 2).join('-'), parts.slice(parts.length / 2).join('-')];
}

/** Splits a StoryGraph Dates Read cell, such as `2023/05/02-2023/05/19, 2025/02/20`. */
export function splitDateRanges(cell: string): [start: string, end: string][] {
  if (cell === '') return [];
  return cell
    .split(RANGE_LIST_SEPARATOR)
    .map((range) => range.trim())
    .filter((range) => range !== '')
    .map(splitRange);
}
