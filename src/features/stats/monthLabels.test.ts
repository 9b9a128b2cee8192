import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';

import { listMonthLabels } from './monthLabels';

describe('listMonthLabels', () => {
  it.each([
    ['en', 'J F M A M J J A S O N D'],
    ['ta', '1 2 3 4 5 6 7 8 9 10 11 12'],
  ] as const)('labels the months in %s as %s', (language, expectedLabels) => {
    const formatters = createFormatters(language, createI18n(language).t);

    expect(listMonthLabels(formatters).join(' ')).toBe(expectedLabels);
  });
});
