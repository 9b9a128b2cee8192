import type { CoverFields } from './book';
import type { Instant } from './localDate';
import { collapseWhitespace, countCharacters, foldCase } from './text';

export const MAX_SHELF_NAME_LENGTH = 40;
export const SHELF_COVER_COUNT = 3;

export interface Shelf {
  id: string;
  name: string;
  sortIndex: number;
  createdAt: Instant;
}

export interface ShelfSummary extends Pick<Shelf, 'id' | 'name'> {
  bookCount: number;
  /** The covers of the books that were added to the shelf last, newest first. */
  covers: CoverFields[];
}

export type ShelfNameError = 'empty' | 'tooLong' | 'duplicate';

/** Returns the key under which two shelf names count as the same name. */
export function getShelfNameKey(name: string): string {
  return foldCase(collapseWhitespace(name));
}

export function validateShelfName(name: string, otherNames: string[]): ShelfNameError | null {
  const characterCount = countCharacters(collapseWhitespace(name));
  if (characterCount === 0) return 'empty';
  if (characterCount > MAX_SHELF_NAME_LENGTH) return 'tooLong';
  return otherNames.map(getShelfNameKey).includes(getShelfNameKey(name)) ? 'duplicate' : null;
}
