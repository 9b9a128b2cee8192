import type { BookFields } from './book';
import { collapseWhitespace, foldCase } from './text';

export type DuplicateFields = Pick<BookFields, 'title' | 'authors' | 'isbn'>;

function getTitleAndAuthorKey({ title, authors }: DuplicateFields): string {
  // A collapsed text has no line break, so the separator is unambiguous and no ISBN equals the key.
  return foldCase([title, authors[0] ?? ''].map(collapseWhitespace).join('\n'));
}

/** Returns the key to look up for `newBook`: its ISBN or, without one, its title and first author. */
export function getDuplicateKey(newBook: DuplicateFields): string {
  return newBook.isbn ?? getTitleAndAuthorKey(newBook);
}

/** Returns each value of `getDuplicateKey` that makes a new book a duplicate of `storedBook`. */
export function getStoredBookKeys(storedBook: DuplicateFields): string[] {
  const titleAndAuthorKey = getTitleAndAuthorKey(storedBook);
  return storedBook.isbn === null ? [titleAndAuthorKey] : [storedBook.isbn, titleAndAuthorKey];
}

export function isDuplicateBook(newBook: DuplicateFields, storedBook: DuplicateFields): boolean {
  return getStoredBookKeys(storedBook).includes(getDuplicateKey(newBook));
}
