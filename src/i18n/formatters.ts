import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import { isGenreId } from '@/domain/genres';
import { isRightToLeftLanguage, type LanguageTag } from '@/domain/languages';
import { getLocalYear, parseLocalDate, type LocalDate } from '@/domain/localDate';

import { LANGUAGES } from './languageResources';

export interface Formatters {
  /** Groups thousands and keeps at most one decimal. */
  formatNumber(value: number): string;
  /** Always shows one decimal. */
  formatDecimal(value: number): string;
  /** No grouping: for years, and for clock digits with `minimumDigitCount` 2. */
  formatDigits(value: number, minimumDigitCount?: number): string;
  /** `percent` is between 0 and 100. */
  formatPercent(percent: number): string;
  formatDuration(totalMinutes: number): string;
  /** Day, month and year. */
  formatDate(date: LocalDate): string;
  /** Like `formatDate`, without the year if it is the year of `today`. */
  formatShortDate(date: LocalDate, today: LocalDate): string;
  /** `monthIndex` 0 is January. */
  formatMonth(monthIndex: number, width: 'narrow' | 'abbreviated' | 'wide'): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, width: 'narrow' | 'wide'): string;
  formatList(items: string[]): string;
  /** Joins the non-empty `parts` with a middle dot. */
  formatDetails(parts: (string | null | undefined)[]): string;
  formatGenre(genre: string): string;
}

const MONTH_PATTERNS = { narrow: 'LLLLL', abbreviated: 'LLL', wide: 'LLLL' };
const WEEKDAY_PATTERNS = { narrow: 'ccccc', wide: 'cccc' };
/** 1 January of this year is a Sunday. */
const REFERENCE_YEAR = 2023;

const RIGHT_TO_LEFT_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Without isolation, a Latin `text` takes an adjacent number into its own direction. */
function isolateInRightToLeftText(text: string): string {
  return `${RIGHT_TO_LEFT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

export function createFormatters(language: LanguageTag, t: TFunction): Formatters {
  const locale = LANGUAGES[language].loadDateLocale();
  const [monthDayPattern, datePattern] = LANGUAGES[language].datePatterns;
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const decimalFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });

  function localizeDigits(text: string): string {
    return text.replace(/\d/g, (digit) => numberFormat.format(Number(digit)));
  }

  function formatPattern(date: Date, pattern: string): string {
    return localizeDigits(format(date, pattern, { locale }));
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatDecimal: (value) => decimalFormat.format(value),
    formatDigits: (value, minimumDigitCount = 1) =>
      localizeDigits(String(value).padStart(minimumDigitCount, '0')),
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('duration.minutes', { minutes });
      if (minutes === 0) return t('duration.hours', { hours });
      return t('duration.hoursAndMinutes', { hours, minutes });
    },
    formatDate: (date) => formatPattern(parseLocalDate(date), datePattern),
    formatShortDate: (date, today) =>
      formatPattern(
        parseLocalDate(date),
        getLocalYear(date) === getLocalYear(today) ? monthDayPattern : datePattern,
      ),
    formatMonth: (monthIndex, width) =>
      formatPattern(new Date(REFERENCE_YEAR, monthIndex), MONTH_PATTERNS[width]),
    formatWeekday: (weekday, width) =>
      formatPattern(new Date(REFERENCE_YEAR, 0, 1 + weekday), WEEKDAY_PATTERNS[width]),
    formatList: (items) => items.join(t('common.listSeparator')),
    formatDetails: (parts) =>
      parts
        .filter((part): part is string => Boolean(part))
        .map((part) => (isRightToLeftLanguage(language) ? isolateInRightToLeftText(part) : part))
        .join(' · '),
    formatGenre: (genre) => (isGenreId(genre) ? t(`genre.${genre}`) : genre),
  };
}
