import type { BookFields } from './book';
import { collapseWhitespace, foldCase } from './text';

export type DuplicateFields = Pick<BookFields, 'title' | 'authors' | 'isbn'>;

function getTitleAndAuthorKey({ title, authors }: DuplicateFields): string {
  // A collapsed text has no line break, so the separator is unambiguous and no ISBN equals the key.
  return foldCase(`${collapseWhitespace(title)}\n${collapseWhitespace(authors[0] ?? '')}`);
}

/**
 * Returns the keys under which `book` is found. The first is also the key by which it is looked
 * up: its ISBN or, without one, its title and first author.
 */
export function getDuplicateKeys(
  book: DuplicateFields,
): [lookupKey: string, ...otherKeys: string[]] {
  const titleAndAuthorKey = getTitleAndAuthorKey(book);
  return book.isbn === null ? [titleAndAuthorKey] : [book.isbn, titleAndAuthorKey];
}

export function isDuplicateBook(newBook: DuplicateFields, storedBook: DuplicateFields): boolean {
  const [lookupKey] = getDuplicateKeys(newBook);
  return getDuplicateKeys(storedBook).includes(lookupKey);
}
