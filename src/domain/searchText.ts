const NON_ASCII = /[\u0080-\uffff]/;

/** Latin, Greek, Cyrillic, Hebrew and Arabic marks. Indic, Thai and kana marks change the word. */
const IGNORED_MARKS =
  /[\u0300-\u036f\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0640]/g;

const APOSTROPHES = /['`‘’ʼ\u05f3]/g;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ı: 'i',
  ς: 'σ',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  // Persian keyboards type their own forms of the Arabic yeh and kaf.
  '\u06cc': '\u064a',
  '\u0649': '\u064a',
  '\u06a9': '\u0643',
};

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Han, kana, Hangul and Thai characters, which are indexed one by one. */
const UNSEGMENTED_CHARACTERS =
  /[\u0e00-\u0e7f\u3005\u3040-\u30ff\u3400-\u4dbf\u4e00-\u9fff\uac00-\ud7af]|[\ud840-\ud8bf][\udc00-\udfff]/g;

/** Removes case, accents and apostrophes. Applied to both the index and the query. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase().replace(APOSTROPHES, '');
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(APOSTROPHES, '')
    .normalize('NFC')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function hasUnsegmentedScript(text: string): boolean {
  return text.search(UNSEGMENTED_CHARACTERS) !== -1;
}

/** Returns `text` as the full-text index stores it. */
export function toIndexedText(text: string): string {
  return normalizeSearchText(text).replace(UNSEGMENTED_CHARACTERS, ' $& ');
}
