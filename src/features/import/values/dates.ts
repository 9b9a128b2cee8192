import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';

import { toLocalDate, type LocalDate } from '@/domain/localDate';

import { findMonthNumber } from './monthNames';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The value of a date in each order. The two differ only if the date is ambiguous. */
export interface ParsedDate extends Record<DateOrder, LocalDate> {
  text: string;
  /** Set if the date is valid in one order only, which is evidence for the file's order. */
  impliedOrder: DateOrder | null;
}

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
/** A two-digit year that would be earlier is more likely the day of a YY/MM/DD date. */
const MIN_TWO_DIGIT_YEAR = 1950;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

const TIME_OF_DAY =
  /(t|,? +(at )?)\d{1,2}:\d\d(:\d\d([.,]\d+)?)?( ?[ap]\.?m\.?)?( ?(z|utc|[a-z]{1,3}t)\b)?( ?[+-]\d\d(:?\d\d)?)?/;
const YEAR_FIRST_DATE = /^(\d{4})[-/. 年년]+(\d{1,2})[-/. 月월]+(\d{1,2})[.日일]?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d\d)\.?$/;
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;

function expandYear(digits: string, currentYear: number): number | null {
  if (digits.length === 4) return Number(digits);
  if (digits.length !== 2) return null;
  const year = 2000 + Number(digits);
  if (year <= currentYear + 1) return year;
  return year - 100 >= MIN_TWO_DIGIT_YEAR ? year - 100 : null;
}

function buildDate(year: number | null, month: number, day: number): LocalDate | null {
  if (year === null || year < MIN_YEAR || year > MAX_YEAR) return null;
  if (!isExists(year, month - 1, day)) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

function parseSerialDate(text: string): LocalDate | null {
  const date = addDays(SPREADSHEET_EPOCH, Number.parseInt(text, 10));
  return date.getFullYear() <= MAX_YEAR ? toLocalDate(date) : null;
}

function parseNamedMonthDate(text: string, currentYear: number): LocalDate | null {
  const month = findMonthNumber(text);
  const [firstNumber, secondNumber, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (month === null || !firstNumber || !secondNumber || otherNumbers.length > 0) return null;
  const [day, year] =
    firstNumber.length === 4 ? [secondNumber, firstNumber] : [firstNumber, secondNumber];
  return buildDate(expandYear(year, currentYear), month, Number(day));
}

function parseUnambiguousDate(text: string, currentYear: number): LocalDate | null {
  const match = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (match) return buildDate(Number(match[1]), Number(match[2]), Number(match[3]));
  if (SPREADSHEET_SERIAL.test(text)) return parseSerialDate(text);
  return parseNamedMonthDate(text, currentYear);
}

/** Returns the calendar date as written in `text`, ignoring any time and time zone, or null. */
export function parseDate(text: string, currentYear: number): ParsedDate | null {
  const dateText = text.toLowerCase().replace(TIME_OF_DAY, '');

  const match = YEAR_LAST_DATE.exec(dateText);
  if (match === null) {
    const date = parseUnambiguousDate(dateText, currentYear);
    return date === null ? null : { text, dmy: date, mdy: date, impliedOrder: null };
  }

  const [, firstNumber, secondNumber, yearDigits = ''] = match;
  const year = expandYear(yearDigits, currentYear);
  const dmy = buildDate(year, Number(secondNumber), Number(firstNumber));
  const mdy = buildDate(year, Number(firstNumber), Number(secondNumber));
  if (dmy !== null && mdy !== null) return { text, dmy, mdy, impliedOrder: null };
  if (dmy !== null) return { text, dmy, mdy: dmy, impliedOrder: 'dmy' };
  if (mdy !== null) return { text, dmy: mdy, mdy, impliedOrder: 'mdy' };
  return null;
}
