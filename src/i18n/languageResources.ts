/* eslint-disable @typescript-eslint/no-require-imports -- a language is evaluated only when it is used */
import type { Locale } from 'date-fns';

import type { LanguageTag } from '@/domain/languages';

interface LanguageResources {
  nativeName: string;
  /** The date-fns patterns of a date without and with its year. */
  datePatterns: [string, string];
  loadCatalogue(): object;
  loadDateLocale(): Locale;
}

export const LANGUAGES: Record<LanguageTag, LanguageResources> = {
  ar: {
    nativeName: 'العربية',
    datePatterns: ['d MMMM', 'd MMMM y'],
    loadCatalogue: () => require('./locales/ar.json'),
    loadDateLocale: () => require('date-fns/locale/ar').ar,
  },
  bg: {
    nativeName: 'Български',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/bg.json'),
    loadDateLocale: () => require('date-fns/locale/bg').bg,
  },
  bn: {
    nativeName: 'বাংলা',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/bn.json'),
    loadDateLocale: () => require('date-fns/locale/bn').bn,
  },
  ca: {
    nativeName: 'Català',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ca.json'),
    loadDateLocale: () => require('date-fns/locale/ca').ca,
  },
  cs: {
    nativeName: 'Čeština',
    datePatterns: ['d. M.', 'd. M. y'],
    loadCatalogue: () => require('./locales/cs.json'),
    loadDateLocale: () => require('date-fns/locale/cs').cs,
  },
  da: {
    nativeName: 'Dansk',
    datePatterns: ['d. MMM', 'd. MMM y'],
    loadCatalogue: () => require('./locales/da.json'),
    loadDateLocale: () => require('date-fns/locale/da').da,
  },
  de: {
    nativeName: 'Deutsch',
    datePatterns: ['d. MMM', 'd. MMM y'],
    loadCatalogue: () => require('./locales/de.json'),
    loadDateLocale: () => require('date-fns/locale/de').de,
  },
  el: {
    nativeName: 'Ελληνικά',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/el.json'),
    loadDateLocale: () => require('date-fns/locale/el').el,
  },
  en: {
    nativeName: 'English',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/en.json'),
    loadDateLocale: () => require('date-fns/locale/en-GB').enGB,
  },
  es: {
    nativeName: 'Español',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/es.json'),
    loadDateLocale: () => require('date-fns/locale/es').es,
  },
  fa: {
    nativeName: 'فارسی',
    datePatterns: ['d MMMM', 'd MMMM y'],
    loadCatalogue: () => require('./locales/fa.json'),
    loadDateLocale: () => require('date-fns/locale/fa-IR').faIR,
  },
  fi: {
    nativeName: 'Suomi',
    datePatterns: ['d.M.', 'd.M.y'],
    loadCatalogue: () => require('./locales/fi.json'),
    loadDateLocale: () => require('date-fns/locale/fi').fi,
  },
  fr: {
    nativeName: 'Français',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/fr.json'),
    loadDateLocale: () => require('date-fns/locale/fr').fr,
  },
  he: {
    nativeName: 'עברית',
    datePatterns: ['d בMMM', 'd בMMM y'],
    loadCatalogue: () => require('./locales/he.json'),
    loadDateLocale: () => require('date-fns/locale/he').he,
  },
  hi: {
    nativeName: 'हिन्दी',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/hi.json'),
    loadDateLocale: () => require('date-fns/locale/hi').hi,
  },
  hr: {
    nativeName: 'Hrvatski',
    datePatterns: ['d. MMM', 'd. MMM y.'],
    loadCatalogue: () => require('./locales/hr.json'),
    loadDateLocale: () => require('date-fns/locale/hr').hr,
  },
  hu: {
    nativeName: 'Magyar',
    datePatterns: ['MMM d.', 'y. MMM d.'],
    loadCatalogue: () => require('./locales/hu.json'),
    loadDateLocale: () => require('date-fns/locale/hu').hu,
  },
  id: {
    nativeName: 'Bahasa Indonesia',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/id.json'),
    loadDateLocale: () => require('date-fns/locale/id').id,
  },
  it: {
    nativeName: 'Italiano',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/it.json'),
    loadDateLocale: () => require('date-fns/locale/it').it,
  },
  ja: {
    nativeName: '日本語',
    datePatterns: ['M月d日', 'y年M月d日'],
    loadCatalogue: () => require('./locales/ja.json'),
    loadDateLocale: () => require('date-fns/locale/ja').ja,
  },
  ko: {
    nativeName: '한국어',
    datePatterns: ['M월 d일', 'y년 M월 d일'],
    loadCatalogue: () => require('./locales/ko.json'),
    loadDateLocale: () => require('date-fns/locale/ko').ko,
  },
  ms: {
    nativeName: 'Bahasa Melayu',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ms.json'),
    loadDateLocale: () => require('date-fns/locale/ms').ms,
  },
  nb: {
    nativeName: 'Norsk bokmål',
    datePatterns: ['d. MMM', 'd. MMM y'],
    loadCatalogue: () => require('./locales/nb.json'),
    loadDateLocale: () => require('date-fns/locale/nb').nb,
  },
  nl: {
    nativeName: 'Nederlands',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/nl.json'),
    loadDateLocale: () => require('date-fns/locale/nl').nl,
  },
  pl: {
    nativeName: 'Polski',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/pl.json'),
    loadDateLocale: () => require('date-fns/locale/pl').pl,
  },
  'pt-BR': {
    nativeName: 'Português (Brasil)',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/pt-BR.json'),
    loadDateLocale: () => require('date-fns/locale/pt-BR').ptBR,
  },
  ro: {
    nativeName: 'Română',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ro.json'),
    loadDateLocale: () => require('date-fns/locale/ro').ro,
  },
  ru: {
    nativeName: 'Русский',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ru.json'),
    loadDateLocale: () => require('date-fns/locale/ru').ru,
  },
  sk: {
    nativeName: 'Slovenčina',
    datePatterns: ['d. M.', 'd. M. y'],
    loadCatalogue: () => require('./locales/sk.json'),
    loadDateLocale: () => require('date-fns/locale/sk').sk,
  },
  sl: {
    nativeName: 'Slovenščina',
    datePatterns: ['d. MMM', 'd. MMM y'],
    loadCatalogue: () => require('./locales/sl.json'),
    loadDateLocale: () => require('date-fns/locale/sl').sl,
  },
  'sr-Cyrl': {
    nativeName: 'Српски',
    datePatterns: ['d. MMM', 'd. MMM y.'],
    loadCatalogue: () => require('./locales/sr-Cyrl.json'),
    loadDateLocale: () => require('date-fns/locale/sr').sr,
  },
  sv: {
    nativeName: 'Svenska',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/sv.json'),
    loadDateLocale: () => require('date-fns/locale/sv').sv,
  },
  ta: {
    nativeName: 'தமிழ்',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/ta.json'),
    loadDateLocale: () => require('date-fns/locale/ta').ta,
  },
  th: {
    nativeName: 'ไทย',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/th.json'),
    loadDateLocale: () => require('date-fns/locale/th').th,
  },
  tr: {
    nativeName: 'Türkçe',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/tr.json'),
    loadDateLocale: () => require('date-fns/locale/tr').tr,
  },
  uk: {
    nativeName: 'Українська',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/uk.json'),
    loadDateLocale: () => require('date-fns/locale/uk').uk,
  },
  vi: {
    nativeName: 'Tiếng Việt',
    datePatterns: ['d MMM', 'd MMM y'],
    loadCatalogue: () => require('./locales/vi.json'),
    loadDateLocale: () => require('date-fns/locale/vi').vi,
  },
  'zh-Hans': {
    nativeName: '简体中文',
    datePatterns: ['M月d日', 'y年M月d日'],
    loadCatalogue: () => require('./locales/zh-Hans.json'),
    loadDateLocale: () => require('date-fns/locale/zh-CN').zhCN,
  },
  'zh-Hant': {
    nativeName: '繁體中文',
    datePatterns: ['M月d日', 'y年M月d日'],
    loadCatalogue: () => require('./locales/zh-Hant.json'),
    loadDateLocale: () => require('date-fns/locale/zh-TW').zhTW,
  },
};
