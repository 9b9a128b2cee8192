import { resolveLanguage } from './languages';

describe('resolveLanguage', () => {
  it.each([
    ['de-AT', 'de'],
    ['no', 'nb'],
    ['nn-NO', 'nb'],
    ['zh-TW', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-CN', 'zh-Hans'],
    ['pt-PT', 'pt-BR'],
    ['sr-RS', 'sr-Cyrl'],
    ['iw-IL', 'he'],
    ['sw-KE', 'en'],
  ])('matches the system language %s to %s', (systemTag, expectedLanguage) => {
    expect(resolveLanguage('system', [systemTag])).toBe(expectedLanguage);
  });

  it('uses the first system language that is offered', () => {
    expect(resolveLanguage('system', ['eu-ES', 'es-ES', 'en-US'])).toBe('es');
  });

  it('prefers the setting to the system language', () => {
    expect(resolveLanguage('ja', ['de-DE'])).toBe('ja');
  });
});
