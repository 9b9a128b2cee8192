/** For every other character, `toLowerCase` is a complete case fold. */
const NEEDS_FULL_CASE_FOLD = /[\u00b5\u00df\u0100-\uffff]/;

/** Trims `text` and replaces each whitespace run with one space. Keeps zero-width joiners. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Returns the number of code points in `text`, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/**
 * Returns a key that is equal for texts that differ only in case, in any script.
 * The round trip through upper case unifies ß with ss, ς with σ and ı with i.
 */
export function foldCase(text: string): string {
  if (!NEEDS_FULL_CASE_FOLD.test(text)) return text.toLowerCase();
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll('i\u0307', 'i').normalize('NFC');
}
