import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';

import type { LanguageTag } from '@/domain/languages';

import englishCatalogue from './locales/en';

export function loadCatalogue(_language: LanguageTag): object {
  return englishCatalogue;
}

export function loadDateLocale(_language: LanguageTag): Locale {
  return enGB;
}
