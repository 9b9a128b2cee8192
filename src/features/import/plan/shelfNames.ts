import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { getShelfNameKey, MAX_SHELF_NAME_LENGTH } from '@/domain/shelf';
import { countCharacters } from '@/domain/text';

function isWithinLimit(name: string): boolean {
  return countCharacters(name) <= MAX_SHELF_NAME_LENGTH;
}

function truncateName(name: string, suffix: string): string {
  let prefix = '';
  for (const grapheme of splitGraphemes(name)) {
    if (!isWithinLimit(prefix + grapheme + suffix)) break;
    prefix += grapheme;
  }
  return (prefix.trimEnd() + suffix).trim();
}

/**
 * Maps each of `spellings`, in file order, to the name of its shelf. The first spelling of a name
 * wins. A long name is truncated, and numbered if it would otherwise merge with another shelf.
 */
export function assignShelfNames(spellings: string[]): Map<string, string> {
  const usedKeys = new Set(spellings.filter(isWithinLimit).map(getShelfNameKey));
  const namesByKey = new Map<string, string>();
  const namesBySpelling = new Map<string, string>();
  let nextNumber = 2;

  function findUnusedName(longName: string): string {
    let name = truncateName(longName, '');
    while (name === '' || usedKeys.has(getShelfNameKey(name))) {
      name = truncateName(longName, ` (${nextNumber++})`);
    }
    return name;
  }

  for (const spelling of spellings) {
    const key = getShelfNameKey(spelling);
    const name =
      namesByKey.get(key) ?? (isWithinLimit(spelling) ? spelling : findUnusedName(spelling));
    usedKeys.add(getShelfNameKey(name));
    namesByKey.set(key, name);
    namesBySpelling.set(spelling, name);
  }
  return namesBySpelling;
}
