const SOURCE_LANGUAGE = 'en';
/** The watch app shows these strings of the phone app, besides those under `watch`. */
const SHARED_KEYS = [
  'common.cancel',
  'common.close',
  'common.loading',
  'common.nowReading',
  'common.pageOfTotal',
  'common.save',
  'discardChanges.discard',
];
const PLURAL_CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other'];
const ENGLISH_PLURAL_SUFFIX = /_(one|other)$/;
const NUMBER_PLACEHOLDER = /\{\{(\w+), number\}\}/g;

function findText(catalogue, key) {
  const [sectionName, textName] = key.split('.');
  return catalogue[sectionName]?.[textName];
}

/** Converts i18next's `text` to a format string with integer arguments in `argumentNames` order. */
function buildStringUnit(text, argumentNames) {
  const value = text
    .replaceAll('%', '%%')
    .replace(NUMBER_PLACEHOLDER, (_match, name) => `%${argumentNames.indexOf(name) + 1}$lld`);
  return { stringUnit: { state: 'translated', value } };
}

function buildLocalization(catalogue, key, argumentNames) {
  const text = findText(catalogue, key);
  if (text !== undefined) return buildStringUnit(text, argumentNames);

  const plural = {};
  for (const category of PLURAL_CATEGORIES) {
    const pluralText = findText(catalogue, `${key}_${category}`);
    if (pluralText !== undefined) plural[category] = buildStringUnit(pluralText, argumentNames);
  }
  return 'other' in plural ? { variations: { plural } } : null;
}

function buildEntry(catalogues, key) {
  const sourceCatalogue = catalogues[SOURCE_LANGUAGE];
  const sourceText = findText(sourceCatalogue, key) ?? findText(sourceCatalogue, `${key}_other`);
  const argumentNames = [...sourceText.matchAll(NUMBER_PLACEHOLDER)].map(([, name]) => name);

  const localizations = {};
  for (const [language, catalogue] of Object.entries(catalogues)) {
    const localization = buildLocalization(catalogue, key, argumentNames);
    if (localization === null) throw new Error(`Catalogue "${language}" has no key "${key}"`);
    localizations[language] = localization;
  }
  // SwiftUI looks up Text("some.key \(first) \(second)") as "some.key %lld %lld".
  const swiftKey = key + ' %lld'.repeat(argumentNames.length);
  return [swiftKey, { extractionState: 'manual', localizations }];
}

/** Returns the contents of the watch app's Xcode string catalogue. `catalogues` is by language. */
function buildWatchStringCatalogue(catalogues) {
  const watchKeys = Object.keys(catalogues[SOURCE_LANGUAGE].watch).map(
    (textName) => `watch.${textName.replace(ENGLISH_PLURAL_SUFFIX, '')}`,
  );
  const keys = [...SHARED_KEYS, ...new Set(watchKeys)];
  return {
    sourceLanguage: SOURCE_LANGUAGE,
    strings: Object.fromEntries(keys.map((key) => buildEntry(catalogues, key))),
    version: '1.0',
  };
}

module.exports = { buildWatchStringCatalogue };
