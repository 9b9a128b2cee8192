import { hasUnsegmentedScript, normalizeSearchText } from './searchText';

export interface TextRun {
  text: string;
  isMatch: boolean;
}

interface Range {
  start: number;
  end: number;
}

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'`‘’\u05f3]*/gu;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*/gu;
const CHARACTER_CONTINUATION = /[\p{M}\udc00-\udfff]/u;
const EXCERPT_LENGTH = 160;
const LEADING_CONTEXT_LENGTH = 50;
const MAX_WORD_LENGTH = 20;
const ELLIPSIS = '…';

/** Returns, for each index of the normalised `word`, the range of the original character. */
function mapNormalizedIndexes(word: string, wordOffset: number): Range[] {
  return Array.from(word.matchAll(CHARACTER_WITH_MARKS)).flatMap(({ 0: character, index }) => {
    const range = { start: wordOffset + index, end: wordOffset + index + character.length };
    return new Array<Range>(normalizeSearchText(character).length).fill(range);
  });
}

/** Returns the indexes of `normalizedWord` at which `term` matches. */
function findTermIndexes(normalizedWord: string, term: string): number[] {
  const indexes = [];
  for (
    let index = normalizedWord.indexOf(term);
    index !== -1;
    index = normalizedWord.indexOf(term, index + 1)
  ) {
    if (index === 0 || hasUnsegmentedScript(normalizedWord)) indexes.push(index);
  }
  return indexes;
}

/** Returns the ranges of `text` that match one of `terms`, ordered by start. They may overlap. */
function findMatchRanges(text: string, terms: string[]): Range[] {
  const ranges: Range[] = [];
  for (const { 0: word, index: wordOffset } of text.matchAll(WORD)) {
    const normalizedWord = normalizeSearchText(word);
    let originalRanges: Range[] | undefined;
    for (const term of terms) {
      for (const index of findTermIndexes(normalizedWord, term)) {
        originalRanges ??= mapNormalizedIndexes(word, wordOffset);
        const [first, last] = [originalRanges[index], originalRanges[index + term.length - 1]];
        if (first && last) ranges.push({ start: first.start, end: last.end });
      }
    }
  }
  return ranges.sort((left, right) => left.start - right.start);
}

function splitIntoRuns(text: string, matchRanges: Range[], visibleRange: Range): TextRun[] {
  const runs: TextRun[] = [];
  let offset = visibleRange.start;

  function appendRun(end: number, isMatch: boolean): void {
    const visibleEnd = Math.min(end, visibleRange.end);
    if (visibleEnd <= offset) return;
    runs.push({ text: text.slice(offset, visibleEnd), isMatch });
    offset = visibleEnd;
  }

  for (const { start, end } of matchRanges) {
    appendRun(start, false);
    appendRun(end, true);
  }
  appendRun(text.length, false);
  return runs;
}

/** Returns the index of a space shortly before `index`, or else of the character at `index`. */
function findCutIndex(text: string, index: number): number {
  if (index <= 0) return 0;
  if (index >= text.length) return text.length;
  const spaceIndex = text.lastIndexOf(' ', index);
  if (index - spaceIndex <= MAX_WORD_LENGTH) return Math.max(spaceIndex, 0);

  let cutIndex = index;
  while (cutIndex > 0 && CHARACTER_CONTINUATION.test(text.charAt(cutIndex))) cutIndex--;
  return cutIndex;
}

/** Splits the whole of `text` into runs that do and do not match `terms`. */
export function highlightTerms(text: string, terms: string[]): TextRun[] {
  const composedText = text.normalize('NFC');
  return splitIntoRuns(composedText, findMatchRanges(composedText, terms), {
    start: 0,
    end: composedText.length,
  });
}

/** Like `highlightTerms`, on one line and shortened to the part around the first match. */
export function buildExcerpt(text: string, terms: string[]): TextRun[] {
  const line = text.normalize('NFC').replace(/\s+/g, ' ');
  const matchRanges = findMatchRanges(line, terms);
  const preferredStart = Math.min(
    (matchRanges[0]?.start ?? 0) - LEADING_CONTEXT_LENGTH,
    line.length - EXCERPT_LENGTH,
  );
  const startCutIndex = findCutIndex(line, preferredStart);
  const start = line[startCutIndex] === ' ' ? startCutIndex + 1 : startCutIndex;
  const end = findCutIndex(line, Math.max(preferredStart, 0) + EXCERPT_LENGTH);

  const runs = splitIntoRuns(line, matchRanges, { start, end });
  if (startCutIndex > 0) runs.unshift({ text: ELLIPSIS, isMatch: false });
  if (end < line.length) runs.push({ text: ELLIPSIS, isMatch: false });
  return runs;
}

export function joinRuns(runs: TextRun[]): string {
  return runs.map(({ text }) => text).join('');
}
