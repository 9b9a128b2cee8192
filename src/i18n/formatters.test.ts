import { LANGUAGE_TAGS } from '@/domain/languages';
import { toAsciiDigits } from '@/domain/wholeNumber';

import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

function getFormatters(language) {
  return createFormatters(language, createI18n(language).t);
}

describe('createFormatters', () => {
  it.each([
    ['en', '2 Nov 2026'],
    ['de', '2. Nov. 2026'],
    ['ja', '2026年11月2日'],
    ['fa', '۲ نوامبر ۲۰۲۶'],
  ])('formats a date in %s', (language, expectedText) => {
    expect(getFormatters(language).formatDate('2026-11-02')).toBe(expectedText);
  });

  it.each(LANGUAGE_TAGS)('uses the Gregorian year in %s', (language) => {
    expect(toAsciiDigits(getFormatters(language).formatDate('2026-11-02'))).toContain('2026');
  });

  it('omits the current year from a short date', () => {
    expect(getFormatters('en').formatShortDate('2026-11-02', '2026-12-31')).toBe('2 Nov');
  });

  it('groups thousands as the language does', () => {
    expect(getFormatters('de').formatNumber(7912.25)).toBe('7.912,3');
  });

  it('isolates each detail in a right-to-left language', () => {
    expect(getFormatters('ar').formatDetails(['Emma', null, '25'])).toBe(
      '\u200f\u2068Emma\u2069 · \u200f\u206825\u2069',
    );
  });

  it.each([
    [45, '45 min'],
    [120, '2 h'],
    [130, '2 h 10 min'],
  ])('formats %d minutes as "%s"', (minutes, expectedText) => {
    expect(getFormatters('en').formatDuration(minutes)).toBe(expectedText);
  });
});
