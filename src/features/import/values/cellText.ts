import { collapseWhitespace } from '@/domain/text';
import { toAsciiDigits } from '@/domain/wholeNumber';

/** Terminal colour sequences, and the control characters that are not whitespace. */
const CONTROL_CHARACTERS = /\u001b\[[\d;]*m|[\u0000-\u0008\u000e-\u001f\u007f]/g;
/** Accents, Hangul jamo and kana voicing marks, which macOS stores as separate characters. */
const DECOMPOSED_CHARACTER = /[\u0300-\u036f\u1160-\u11ff\u3099\u309a]/;
/** Printable Latin text and its punctuation, which has neither of the above. */
const CLEAN_TEXT = /^[\n -~\u00a0-\u02ff\u2010-\u2026]*$/;
/** Words of printable Latin characters between single spaces, which need no cleaning. */
const CLEAN_NAME = /^[!-~À-ɏ]+( [!-~À-ɏ]+)*$/;
const KEYWORD_PUNCTUATION = /[\s!-/:-@[-`{-~‘’\u2010-\u2015]/g;
const AUTHOR_SEPARATOR = /,(?!\s*(?:jr|sr|ii|iii|iv|ph\.? ?d|m\.?d)\.?\s*(?:,|$))/i;
const TEXT_WRAPPING = /^="(.*)"$|^'(.*)$/;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

export function removeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '');
}

/** Trims `text` and composes its accents. Keeps its line breaks. */
export function cleanMultilineText(text: string): string {
  if (CLEAN_TEXT.test(text)) return text.trim();
  const visibleText = removeControlCharacters(text).replace(/\r\n?/g, '\n').trim();
  // Unconditional NFC would also reorder the Arabic and Hebrew marks that the reader typed.
  return DECOMPOSED_CHARACTER.test(visibleText) ? visibleText.normalize('NFC') : visibleText;
}

/** Returns a title, author or shelf name on one line. */
export function cleanName(text: string): string {
  if (text === '' || CLEAN_NAME.test(text)) return text;
  return collapseWhitespace(cleanMultilineText(text));
}

export function splitNames(cell: string, separator: string | RegExp = ','): string[] {
  if (cell === '') return [];
  return cell
    .split(separator)
    .map(cleanName)
    .filter((name) => name !== '');
}

/** Splits at each comma, except the one before a suffix such as "Jr.". */
export function splitAuthorNames(cell: string): string[] {
  return splitNames(cell, AUTHOR_SEPARATOR);
}

/** Returns `text` without case, character width, spaces or punctuation. */
export function toKeyword(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(KEYWORD_PUNCTUATION, '');
}

/** Returns a number, date or ISBN cell in ASCII digits, without `="…"` or a leading apostrophe. */
export function toValueText(cell: string): string {
  const text = toAsciiDigits(cell.normalize('NFKC')).replace(DIRECTION_MARKS, '');
  return text.trim().replace(TEXT_WRAPPING, '$1$2').trim();
}
