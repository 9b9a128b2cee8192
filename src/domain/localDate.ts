import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { setMonth } from 'date-fns/setMonth';

/** A calendar date in the reader's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A point in time, as an ISO 8601 string in UTC. */
export type Instant = string;

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

function getDateParts(localDate: LocalDate): [year: number, monthIndex: number, day: number] {
  return [getLocalYear(localDate), getLocalMonthIndex(localDate), Number(localDate.slice(8))];
}

/** Returns the start of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return new Date(...getDateParts(localDate));
}

export function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && isExists(...getDateParts(text));
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function getLocalYear(localDate: LocalDate): number {
  return Number(localDate.slice(0, 4));
}

/** Returns 0 for January. */
export function getLocalMonthIndex(localDate: LocalDate): number {
  return Number(localDate.slice(5, 7)) - 1;
}

/** Includes both dates. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export function getYearRange(year: number): DateRange {
  const yearDigits = String(year).padStart(4, '0');
  return { firstDate: `${yearDigits}-01-01`, lastDate: `${yearDigits}-12-31` };
}

/** `monthIndex` 0 is January. */
export function getMonthRange(year: number, monthIndex: number): DateRange {
  const firstDay = setMonth(parseLocalDate(getYearRange(year).firstDate), monthIndex);
  return { firstDate: toLocalDate(firstDay), lastDate: toLocalDate(lastDayOfMonth(firstDay)) };
}
