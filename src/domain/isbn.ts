import { parse } from 'isbn3';

import { toAsciiDigits } from './wholeNumber';

/** The prefix 9790 identifies printed music (ISMN). */
const ISBN_13_PATTERN = /^(978\d|979[1-9])\d{9}$/;
const LABEL_AND_SEPARATORS = /^\s*ISBN(?:-1[03])?:?|[\s\u200e\u200f\u2010-\u2015-]/gi;

function hasValidEanChecksum(digits: string): boolean {
  let sum = 0;
  for (let index = 0; index < digits.length; index++) {
    sum += Number(digits[index]) * (index % 2 === 0 ? 1 : 3);
  }
  return sum % 10 === 0;
}

/** Like `parseIsbn`, for ASCII `digits` without a label or separators. */
export function parseIsbnDigits(digits: string): string | null {
  // isbn3 rejects an ISBN-13 whose registrant range was assigned after the library's release.
  if (ISBN_13_PATTERN.test(digits)) return hasValidEanChecksum(digits) ? digits : null;
  return parse(digits.toUpperCase())?.isbn13 ?? null;
}

export function removeIsbnFormatting(text: string): string {
  return toAsciiDigits(text).replace(LABEL_AND_SEPARATORS, '');
}

/** Returns the ISBN-13 for an ISBN-10 or ISBN-13 with a valid checksum, and null for other `text`. */
export function parseIsbn(text: string): string | null {
  return parseIsbnDigits(removeIsbnFormatting(text));
}
