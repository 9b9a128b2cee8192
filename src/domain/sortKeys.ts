import { normalizeSearchText } from './searchText';

const LEADING_PUNCTUATION = /^[\s"“”„«»‹›([{¡¿.…#*_—–「『《-]+/;
const LEADING_ARTICLE = /^(the|an|a)\s+(?=\S)/i;
const NAME_SUFFIX = /,?\s+(jr|sr|ii|iii|iv|ph\.?d|m\.?d)\.?$/i;
/** The space before the last word, or before a capitalised particle: Le Guin, but not de Beauvoir. */
const SURNAME_START = /\s(?:(?:Le|La|De|Del|Della|Di|Du|Van|Von|St\.?)\s|\S+$)/;
const NUMBER_WIDTH = 10;
/** The highest code point, which sorts after every name. */
const MISSING_AUTHOR_KEY = '\u{10ffff}';

/** Returns a key that ignores case, accents and a leading English article, and orders numbers numerically. */
export function getTitleSortKey(title: string): string {
  const significantText = title.replace(LEADING_PUNCTUATION, '').replace(LEADING_ARTICLE, '');
  return normalizeSearchText(significantText).replace(/\d+(,\d{3}\b)*/g, (digits) =>
    digits.replaceAll(',', '').padStart(NUMBER_WIDTH, '0'),
  );
}

/** Returns a key that orders by the first author's surname, then given names. */
export function getAuthorSortKey(authors: string[]): string {
  const name = authors[0]?.replace(NAME_SUFFIX, '');
  if (!name) return MISSING_AUTHOR_KEY;
  if (name.includes(',')) return normalizeSearchText(name.replace(/\s*,\s*/, ' '));

  const spaceIndex = name.search(SURNAME_START);
  if (spaceIndex === -1) return normalizeSearchText(name);
  return normalizeSearchText(`${name.slice(spaceIndex + 1)} ${name.slice(0, spaceIndex)}`);
}
