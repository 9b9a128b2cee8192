import { format } from 'date-fns/format';

import { LANGUAGE_TAGS } from '@/domain/languages';

import calendarData from './calendarData.json';
import { createDateLocale } from './createDateLocale';
import { LANGUAGES } from './languageResources';

/** The first days of the twelve months also cover the seven weekdays. */
const DATES = Array.from({ length: 12 }, (_, monthIndex) => new Date(2023, monthIndex, 1));
const STANDALONE_PATTERNS = ['LLL', 'LLLL', 'LLLLL', 'cccc', 'ccccc'];

describe.each(LANGUAGE_TAGS)('createDateLocale(%s)', (language) => {
  const sourceLocale = jest.requireActual('date-fns/locale')[calendarData[language].sourceLocale];

  it('formats months and weekdays as the date-fns locale does', () => {
    const pattern = [...LANGUAGES[language].datePatterns, ...STANDALONE_PATTERNS].join(' ');
    const locale = createDateLocale(language);

    expect(DATES.map((date) => format(date, pattern, { locale }))).toEqual(
      DATES.map((date) => format(date, pattern, { locale: sourceLocale })),
    );
  });

  it('has the first weekday of the date-fns locale', () => {
    expect(createDateLocale(language).options?.weekStartsOn).toBe(
      sourceLocale.options.weekStartsOn,
    );
  });
});
