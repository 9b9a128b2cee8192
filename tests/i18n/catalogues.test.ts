import { LANGUAGE_TAGS } from '@/domain/languages';
import { LANGUAGES } from '@/i18n/languageResources';

import { listSourceStrings } from './listSourceStrings';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Read at prebuild. The tests in plugins/ check that these are used. */
const NATIVE_KEY = /^(watch\.|permissions\.|widgets\.\w+\.(name|description)$)/;

function flattenCatalogue(node, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalogue(value, `${prefix}${name}.`),
  );
}

function loadTexts(language) {
  return new Map(flattenCatalogue(LANGUAGES[language].loadCatalogue()));
}

const ENGLISH_TEXTS = loadTexts('en');

function getEnglishText(key) {
  return ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX, '_other'));
}

describe('the English catalogue', () => {
  it('has no unused key', () => {
    const sourceStrings = listSourceStrings();

    const unusedKeys = [...ENGLISH_TEXTS.keys()].filter(
      (key) => !NATIVE_KEY.test(key) && !sourceStrings.has(key.replace(PLURAL_SUFFIX, '')),
    );

    expect(unusedKeys).toEqual([]);
  });
});

describe.each(LANGUAGE_TAGS)('the %s catalogue', (language) => {
  const texts = loadTexts(language);
  const pluralRules = new Intl.PluralRules(language);
  const integerCategories = Array.from({ length: 200 }, (_, count) => pluralRules.select(count));

  /** A plural form that covers exactly one number may spell that number out. */
  function listRequiredPlaceholders(key, text = '') {
    const category = key.match(PLURAL_SUFFIX)?.[1];
    const isCountOptional = integerCategories.filter((name) => name === category).length === 1;
    return [...new Set(text.match(/{{.*?}}/g))]
      .filter((placeholder) => !(isCountOptional && placeholder.startsWith('{{count')))
      .sort();
  }

  it('has every English key, with each plural form of its language', () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text', () => {
    const keys = [...texts.keys()];

    expect(keys.map((key) => [key, ...listRequiredPlaceholders(key, texts.get(key))])).toEqual(
      keys.map((key) => [key, ...listRequiredPlaceholders(key, getEnglishText(key))]),
    );
  });
});

describe.each(LANGUAGE_TAGS.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    it('copies no English sentence', () => {
      const copiedEntries = [...loadTexts(language)].filter(
        ([key, text]) => /\w+ \w+ \w+/.test(text) && text === getEnglishText(key),
      );

      expect(copiedEntries).toEqual([]);
    });
  },
);
