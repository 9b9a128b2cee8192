import type { Locale } from 'date-fns';

import type { LanguageTag } from '@/domain/languages';

import { createDateLocale } from './createDateLocale';

interface LanguageResources {
  nativeName: string;
  /** The date-fns patterns of a date without and with its year. */
  datePatterns: [string, string];
  /** Calls `require`, so that a catalogue is evaluated only when it is used. */
  loadCatalogue(): object;
  loadDateLocale(): Locale;
}

export const LANGUAGES: Record<LanguageTag, LanguageResources> = {
  ar: {
    nativeName: 'العربية',
    datePatterns: ['d MMMM', 'd MMMM y'],
    loadCatalogue: () => require('./locales/ar.json'),
    loadDateLocale: () => createDateLocale('ar'),
  },
  bg: {
    nativeName: 'Български',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/bg.json'),
    loadDateLocale: () => createDateLocale('bg'),
  },
  bn: {
    nativeName: 'বাংলা',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/bn.json'),
    loadDateLocale: () => createDateLocale('bn'),
  },
  ca: {
    nativeName: 'Català',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ca.json'),
    loadDateLocale: () => createDateLocale('ca'),
  },
  cs: {
    nativeName: 'Čeština',
    datePatterns: ['d. M.', 'd. M. y'],
    loadCatalogue: () => require('./locales/cs.json'),
    loadDateLocale: () => createDateLocale('cs'),
  },
  da: {
    nativeName: 'Dansk',
    datePatterns: ['d. MMM', 'd. MMM y'],
    loadCatalogue: () => require('./locales/da.json'),
    loadDateLocale: () => createDateLocale('da'),
  },
  de: {
    nativeName: 'Deutsch',
    datePatterns: ['d. MMM', 'd. MMM y'],
    loadCatalogue: () => require('./locales/de.json'),
    loadDateLocale: () => createDateLocale('de'),
  },
  el: {
    nativeName: 'Ελληνικά',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/el.json'),
    loadDateLocale: () => createDateLocale('el'),
  },
  en: {
    nativeName: 'English',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/en.json'),
    loadDateLocale: () => createDateLocale('en'),
  },
  es: {
    nativeName: 'Español',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/es.json'),
    loadDateLocale: () => createDateLocale('es'),
  },
  fa: {
    nativeName: 'فارسی',
    datePatterns: ['d MMMM', 'd MMMM y'],
    loadCatalogue: () => require('./locales/fa.json'),
    loadDateLocale: () => createDateLocale('fa'),
  },
  fi: {
    nativeName: 'Suomi',
    datePatterns: ['d.M.', 'd.M.y'],
    loadCatalogue: () => require('./locales/fi.json'),
    loadDateLocale: () => createDateLocale('fi'),
  },
  fr: {
    nativeName: 'Français',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/fr.json'),
    loadDateLocale: () => createDateLocale('fr'),
  },
  he: {
    nativeName: 'עברית',
    datePatterns: ['d בMMM', 'd בMMM y'],
    loadCatalogue: () => require('./locales/he.json'),
    loadDateLocale: () => createDateLocale('he'),
  },
  hi: {
    nativeName: 'हिन्दी',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/hi.json'),
    loadDateLocale: () => createDateLocale('hi'),
  },
  hr: {
    nativeName: 'Hrvatski',
    datePatterns: ['d. MMM', 'd. MMM y.'],
    loadCatalogue: () => require('./locales/hr.json'),
    loadDateLocale: () => createDateLocale('hr'),
  },
  hu: {
    nativeName: 'Magyar',
    datePatterns: ['MMM d.', 'y. MMM d.'],
    loadCatalogue: () => require('./locales/hu.json'),
    loadDateLocale: () => createDateLocale('hu'),
  },
  id: {
    nativeName: 'Bahasa Indonesia',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/id.json'),
    loadDateLocale: () => createDateLocale('id'),
  },
  it: {
    nativeName: 'Italiano',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/it.json'),
    loadDateLocale: () => createDateLocale('it'),
  },
  ja: {
    nativeName: '日本語',
    datePatterns: ['M月d日', 'y年M月d日'],
    loadCatalogue: () => require('./locales/ja.json'),
    loadDateLocale: () => createDateLocale('ja'),
  },
  ko: {
    nativeName: '한국어',
    datePatterns: ['M월 d일', 'y년 M월 d일'],
    loadCatalogue: () => require('./locales/ko.json'),
    loadDateLocale: () => createDateLocale('ko'),
  },
  ms: {
    nativeName: 'Bahasa Melayu',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ms.json'),
    loadDateLocale: () => createDateLocale('ms'),
  },
  nb: {
    nativeName: 'Norsk bokmål',
    datePatterns: ['d. MMM', 'd. MMM y'],
    loadCatalogue: () => require('./locales/nb.json'),
    loadDateLocale: () => createDateLocale('nb'),
  },
  nl: {
    nativeName: 'Nederlands',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/nl.json'),
    loadDateLocale: () => createDateLocale('nl'),
  },
  pl: {
    nativeName: 'Polski',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/pl.json'),
    loadDateLocale: () => createDateLocale('pl'),
  },
  'pt-BR': {
    nativeName: 'Português (Brasil)',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/pt-BR.json'),
    loadDateLocale: () => createDateLocale('pt-BR'),
  },
  ro: {
    nativeName: 'Română',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ro.json'),
    loadDateLocale: () => createDateLocale('ro'),
  },
  ru: {
    nativeName: 'Русский',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ru.json'),
    loadDateLocale: () => createDateLocale('ru'),
  },
  sk: {
    nativeName: 'Slovenčina',
    datePatterns: ['d. M.', 'd. M. y'],
    loadCatalogue: () => require('./locales/sk.json'),
    loadDateLocale: () => createDateLocale('sk'),
  },
  sl: {
    nativeName: 'Slovenščina',
    datePatterns: ['d. MMM', 'd. MMM y'],
    loadCatalogue: () => require('./locales/sl.json'),
    loadDateLocale: () => createDateLocale('sl'),
  },
  'sr-Cyrl': {
    nativeName: 'Српски',
    datePatterns: ['d. MMM', 'd. MMM y.'],
    loadCatalogue: () => require('./locales/sr-Cyrl.json'),
    loadDateLocale: () => createDateLocale('sr-Cyrl'),
  },
  sv: {
    nativeName: 'Svenska',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/sv.json'),
    loadDateLocale: () => createDateLocale('sv'),
  },
  ta: {
    nativeName: 'தமிழ்',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ta.json'),
    loadDateLocale: () => createDateLocale('ta'),
  },
  th: {
    nativeName: 'ไทย',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/th.json'),
    loadDateLocale: () => createDateLocale('th'),
  },
  tr: {
    nativeName: 'Türkçe',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/tr.json'),
    loadDateLocale: () => createDateLocale('tr'),
  },
  uk: {
    nativeName: 'Українська',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/uk.json'),
    loadDateLocale: () => createDateLocale('uk'),
  },
  vi: {
    nativeName: 'Tiếng Việt',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/vi.json'),
    loadDateLocale: () => createDateLocale('vi'),
  },
  'zh-Hans': {
    nativeName: '简体中文',
    datePatterns: ['M月d日', 'y年M月d日'],
    loadCatalogue: () => require('./locales/zh-Hans.json'),
    loadDateLocale: () => createDateLocale('zh-Hans'),
  },
  'zh-Hant': {
    nativeName: '繁體中文',
    datePatterns: ['M月d日', 'y年M月d日'],
    loadCatalogue: () => require('./locales/zh-Hant.json'),
    loadDateLocale: () => createDateLocale('zh-Hant'),
  },
};
