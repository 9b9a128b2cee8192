import type { Day, Locale, LocalizeFnOptions } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

import type { LanguageTag } from '@/domain/languages';

import calendarData from './calendarData.json';

/** Indexed by date-fns context, then width, then month or weekday. */
type NameTable = Record<string, Record<string, string[]>>;

function getName(table: NameTable, index: number, options: LocalizeFnOptions = {}): string {
  const { context = 'standalone', width = 'wide' } = options;
  const name = table[context]?.[width]?.[index];
  if (name === undefined) {
    throw new RangeError(`calendarData has no context ${context}, width ${width}, index ${index}`);
  }
  return name;
}

/**
 * Returns a date-fns locale with only the month names, weekday names and first weekday of
 * `language`. calendarData.json copies them from date-fns, whose complete locales add 0.35 MB to
 * the bundle.
 */
export function createDateLocale(language: LanguageTag): Locale {
  const { months, weekdays, weekStartsOn } = calendarData[language];
  return {
    ...enUS,
    code: language,
    options: { weekStartsOn: weekStartsOn as Day },
    localize: {
      ...enUS.localize,
      month: (monthIndex, options) => getName(months, monthIndex, options),
      day: (weekday, options) => getName(weekdays, weekday, options),
    },
  };
}
