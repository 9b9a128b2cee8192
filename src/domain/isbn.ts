import { parse } from 'isbn3';

import { toAsciiDigits } from './wholeNumber';

/** Returns the ISBN-13 for an ISBN-10 or ISBN-13 with a valid checksum, and null for other `text`. */
export function parseIsbn(text: string): string | null {
  const digits = toAsciiDigits(text)
    .toUpperCase()
    .replace(/^\s*ISBN(-1[03])?:?/, '')
    .replace(/[\s\u200e\u200f\u2010-\u2015-]/g, '');
  return parse(digits)?.isbn13 ?? null;
}
