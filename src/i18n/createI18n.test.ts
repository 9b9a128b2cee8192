import { createI18n } from './createI18n';

jest.mock('./locales/en.json', () => {
  throw new Error('The English catalogue was evaluated');
});

describe('createI18n', () => {
  it('evaluates only the requested catalogue', () => {
    expect(createI18n('de').t('common.cancel')).toBe('Abbrechen');
  });

  it.each([
    [1, '1 książka'],
    [3, '3 książki'],
    [5, '5 książek'],
  ])(
    'selects the Polish plural for %d on an engine without Intl.PluralRules',
    (count, expectedText) => {
      delete Intl.PluralRules;
      jest.isolateModules(() => jest.requireActual('@/polyfills'));

      expect(createI18n('pl').t('common.bookCount', { count })).toBe(expectedText);
    },
  );
});
