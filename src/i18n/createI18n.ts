import { createInstance, type i18n } from 'i18next';

import type { LanguageTag } from '@/domain/languages';

import { LANGUAGES } from './languageResources';

/** Returns an initialised i18next instance that holds only the catalogue of `language`. */
export function createI18n(language: LanguageTag): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: LANGUAGES[language].loadCatalogue() } },
    // Components render strings as text. Code that builds HTML escapes the whole translation.
    interpolation: { escapeValue: false },
  });
  return instance;
}
