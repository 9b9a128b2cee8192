import { isDuplicateBook } from './duplicateBooks';

const STORED_BOOK = { title: 'Emma', authors: ['Jane Austen'], isbn: '9780141439587' };

describe('isDuplicateBook', () => {
  it('matches the same ISBN under another title', () => {
    expect(isDuplicateBook({ ...STORED_BOOK, title: 'Emma: A Novel' }, STORED_BOOK)).toBe(true);
  });

  it('does not match another ISBN of the same title', () => {
    expect(isDuplicateBook({ ...STORED_BOOK, isbn: '9780141439518' }, STORED_BOOK)).toBe(false);
  });

  it('matches the title and first author in any case when the ISBN is empty', () => {
    const newBook = { title: 'EMMA', authors: ['jane  austen', 'Hugh Thomson'], isbn: null };

    expect(isDuplicateBook(newBook, STORED_BOOK)).toBe(true);
  });

  it('does not match the same title by another author', () => {
    const newBook = { title: 'Emma', authors: ['Charlotte Brontë'], isbn: null };

    expect(isDuplicateBook(newBook, STORED_BOOK)).toBe(false);
  });
});
