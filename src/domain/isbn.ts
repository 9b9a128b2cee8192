import { parse } from 'isbn3';

import { toAsciiDigits } from './wholeNumber';

/** The prefix 9790 identifies printed music (ISMN). */
const ISBN_13_PATTERN = /^(978\d|979[1-9])\d{9}$/;

function hasValidEanChecksum(digits: string): boolean {
  const weightedDigits = Array.from(digits, (digit, index) => Number(digit) * (index % 2 ? 3 : 1));
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

/** Returns the ISBN-13 for an ISBN-10 or ISBN-13 with a valid checksum, and null for other `text`. */
export function parseIsbn(text: string): string | null {
  const digits = toAsciiDigits(text)
    .toUpperCase()
    .replace(/^\s*ISBN(-1[03])?:?/, '')
    .replace(/[\s\u200e\u200f\u2010-\u2015-]/g, '');
  // isbn3 rejects an ISBN-13 whose registrant range was assigned after the library's release.
  if (ISBN_13_PATTERN.test(digits)) return hasValidEanChecksum(digits) ? digits : null;
  return parse(digits)?.isbn13 ?? null;
}
