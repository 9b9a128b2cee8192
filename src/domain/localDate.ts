import { addDays, differenceInCalendarDays, isValid, lightFormat, parseISO } from 'date-fns';

/** A calendar date in the reader's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A point in time, as an ISO 8601 string in UTC. */
export type Instant = string;

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && isValid(parseISO(text));
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function getLocalYear(localDate: LocalDate): number {
  return Number(localDate.slice(0, 4));
}
