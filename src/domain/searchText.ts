import { memoize } from './memoize';

/** From an apostrophe or non-ASCII character to the next ASCII letter. Other text needs no change. */
const UNNORMALIZED_RUN = /['`\u0080-\uffff][^A-Za-z]*/g;
/** The runs of Latin text, such as `é` or `” `, are this short and repeat often. */
const MAX_CACHED_RUN_LENGTH = 3;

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

/** SQLite's tokenizer reads a symbol that is newer than Unicode 6.1, such as 🥰, as part of a word. */
const WORD_SEPARATORS = /[^\p{L}\p{N}\p{M}]/gu;

function normalizeUnicode(run: string): string {
  return run
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(APOSTROPHES, '')
    .normalize('NFC')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

function cacheShortRuns(convertRun: (run: string) => string): (run: string) => string {
  const convertShortRun = memoize(convertRun);
  return (run) => (run.length <= MAX_CACHED_RUN_LENGTH ? convertShortRun(run) : convertRun(run));
}

const normalizeRun = cacheShortRuns(normalizeUnicode);
const toIndexedRun = cacheShortRuns((run) =>
  normalizeUnicode(run).replace(WORD_SEPARATORS, ' ').replace(UNSEGMENTED_CHARACTERS, ' $& '),
);

/** Removes case, accents and apostrophes. Applied to both the index and the query. */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(UNNORMALIZED_RUN, normalizeRun);
}

export function hasUnsegmentedScript(text: string): boolean {
  return text.search(UNSEGMENTED_CHARACTERS) !== -1;
}

/** Returns `text` for the full-text tokenizer, which folds the case of ASCII letters itself. */
export function toIndexedText(text: string): string {
  return text.replace(UNNORMALIZED_RUN, toIndexedRun);
}
