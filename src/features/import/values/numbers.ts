import { MAX_RATING, RATING_STEP } from '@/domain/book';
import { parseWholeNumber } from '@/domain/wholeNumber';

const DECIMAL_NUMBER = /^\+?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const COUNT_SUFFIX = /([.,]0{1,2})?\s*(pages?|pp?\.?)?$/i;
const RATING_SUFFIX = /\s*((\/|out of)\s*5)?\s*(stars?|[★⭐]\ufe0f?)?$/i;
const STAR_SYMBOLS = /^([★⭐]\ufe0f?)*☆*$/;

function parseDecimal(text: string): number | null {
  const pointText = text.replace(/[,\u066b]/, '.');
  return DECIMAL_NUMBER.test(pointText) ? Number(pointText) : null;
}

/** Parses a whole number up to `maximum`, such as `1,024`, `435.0` or `4.35E+02`. */
export function parseCount(text: string, maximum: number): number | null {
  const count = parseWholeNumber(text.replace(COUNT_SUFFIX, '')) ?? parseDecimal(text);
  return count !== null && Number.isInteger(count) && count <= maximum ? count : null;
}

/** Parses a rating such as `3,5`, `4/5` or `★★★★`, and rounds half up to a half star. Can return 0. */
export function parseRating(text: string): number | null {
  const rating = STAR_SYMBOLS.test(text)
    ? text.replace(/[^★⭐]/g, '').length
    : parseDecimal(text.replace(RATING_SUFFIX, ''));
  if (rating === null || rating > MAX_RATING) return null;
  return Math.round(rating / RATING_STEP) * RATING_STEP;
}
