import { isLocalDate } from '@/domain/localDate';
import { countCharacters } from '@/domain/text';
import { parseWatchPayload, type WatchNotice } from '@/domain/watchSession';

// Plain predicates, because a large backup has about a million values and Hermes has no JIT.
export type Predicate = (value: unknown) => boolean;

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

/** Matches SQLite's `trim(value) <> ''`, which removes only U+0020. */
export function isNonBlankString(value: unknown): boolean {
  return isString(value) && /[^ ]/.test(value);
}

export function isStringArray(value: unknown): boolean {
  return Array.isArray(value) && value.every(isString);
}

export function isDate(value: unknown): boolean {
  return isString(value) && isLocalDate(value);
}

export function isInstant(value: unknown): boolean {
  return isString(value) && !Number.isNaN(Date.parse(value));
}

export function isWatchNoticeJson(value: unknown): boolean {
  if (!isString(value)) return false;
  try {
    const notice = JSON.parse(value) as WatchNotice;
    if (notice.kind === 'lastPageReached') return isString(notice.bookId);
    if (notice.kind === 'bookDeleted') {
      return parseWatchPayload(JSON.stringify(notice.payload)) !== null;
    }
    return notice.kind === 'malformed';
  } catch {
    return false;
  }
}

export function allowNull(isValid: Predicate): Predicate {
  return (value) => value === null || isValid(value);
}

export function requireOneOf(allowedValues: readonly unknown[]): Predicate {
  return (value) => allowedValues.includes(value);
}

export function requireNumber(minimum: number, maximum: number): Predicate {
  return (value) => typeof value === 'number' && value >= minimum && value <= maximum;
}

export function requireInteger(minimum: number, maximum = Number.MAX_SAFE_INTEGER): Predicate {
  const isInRange = requireNumber(minimum, maximum);
  return (value) => Number.isInteger(value) && isInRange(value);
}

/** Matches SQLite's `length(value)`, which stops at the first NUL. */
export function requireLength(minimum: number, maximum: number): Predicate {
  const isInRange = requireNumber(minimum, maximum);
  return (value) => isString(value) && isInRange(countCharacters(value.replace(/\0.*/s, '')));
}
