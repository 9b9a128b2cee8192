import { normalizeSearchText } from './searchText';

const LEADING_PUNCTUATION = /^[\s"“”„«»‹›([{¡¿.…#*_—–「『《-]+/;
const LEADING_ARTICLE = /^(the|an|a)\s+(?=\S)/i;
const NAME_SUFFIX = /,?\s+(jr|sr|ii|iii|iv|ph\.?d|m\.?d)\.?$/i;
/** A capitalised particle starts the surname (Le Guin). A lower-case one does not (de Beauvoir). */
const SURNAME_PARTICLE = /^(Le|La|De|Del|Della|Di|Du|Van|Von|St\.?)$/;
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

  const words = name.split(/\s+/);
  const particleIndex = words.findIndex((word, index) => index > 0 && SURNAME_PARTICLE.test(word));
  const surnameIndex = particleIndex === -1 ? words.length - 1 : particleIndex;
  return normalizeSearchText(
    [...words.slice(surnameIndex), ...words.slice(0, surnameIndex)].join(' '),
  );
}
