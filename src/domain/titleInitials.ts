import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ARTICLES = new Set('a an the le la les el los las il der die das'.split(' '));
const CONNECTIVES = new Set('and of to in on at for with from de du und'.split(' '));
const SUBTITLE_OR_SERIES = /\s*([(:;[（：]|,?\s(vol\b|volume\b|book\s+\d|#\d)).*$/i;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’\u200c\u200d]*/gu;
const MAX_INITIAL_COUNT = 2;

function getFirstGrapheme(text: string): string {
  const [grapheme = ''] = splitGraphemes(text);
  return grapheme;
}

function isMajorWord(word: string, wordIndex: number): boolean {
  const lowerCaseWord = word.toLowerCase();
  return !ARTICLES.has(lowerCaseWord) && (wordIndex === 0 || !CONNECTIVES.has(lowerCaseWord));
}

/** Returns up to two initials of `title`, skipping articles, the subtitle and a series suffix. */
export function getTitleInitials(title: string): string {
  const words = title.replace(SUBTITLE_OR_SERIES, '').match(WORD) ?? title.match(WORD) ?? [title];
  const majorWords = words.filter(isMajorWord);
  return (majorWords.length > 0 ? majorWords : words)
    .slice(0, MAX_INITIAL_COUNT)
    .map(getFirstGrapheme)
    .join('')
    .toUpperCase();
}
