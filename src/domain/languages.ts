export const LANGUAGE_TAGS = [
  'ar',
  'bg',
  'bn',
  'ca',
  'cs',
  'da',
  'de',
  'el',
  'en',
  'es',
  'fa',
  'fi',
  'fr',
  'he',
  'hi',
  'hr',
  'hu',
  'id',
  'it',
  'ja',
  'ko',
  'ms',
  'nb',
  'nl',
  'pl',
  'pt-BR',
  'ro',
  'ru',
  'sk',
  'sl',
  'sr-Cyrl',
  'sv',
  'ta',
  'th',
  'tr',
  'uk',
  'vi',
  'zh-Hans',
  'zh-Hant',
] as const;

export type LanguageTag = (typeof LANGUAGE_TAGS)[number];

const DEFAULT_LANGUAGE: LanguageTag = 'en';
const RIGHT_TO_LEFT_LANGUAGES: LanguageTag[] = ['ar', 'fa', 'he'];
/** Macrolanguage codes, and the obsolete codes that Android reports. */
const LANGUAGE_ALIASES: Record<string, string> = { no: 'nb', nn: 'nb', iw: 'he', in: 'id' };
const TRADITIONAL_CHINESE = /^zh-(hant|tw|hk|mo)\b/i;

function getLanguageCode(tag: string): string {
  const code = tag.replace(/-.*/, '').toLowerCase();
  return LANGUAGE_ALIASES[code] ?? code;
}

function matchLanguage(systemTag: string): LanguageTag | undefined {
  if (TRADITIONAL_CHINESE.test(systemTag)) return 'zh-Hant';
  return LANGUAGE_TAGS.find((tag) => getLanguageCode(tag) === getLanguageCode(systemTag));
}

/** Returns `preference`, or for `system` the first of `systemTags` that the app offers. */
export function resolveLanguage(
  preference: LanguageTag | 'system',
  systemTags: string[],
): LanguageTag {
  if (preference !== 'system') return preference;
  return systemTags.map(matchLanguage).find((tag) => tag !== undefined) ?? DEFAULT_LANGUAGE;
}

export function isRightToLeftLanguage(language: LanguageTag): boolean {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language);
}
