import { buildBook } from '@tests/builders';

import { buildWatchSnapshot } from './watchSnapshot';

describe('buildWatchSnapshot', () => {
  it('includes only the fields that the watch uses', () => {
    const book = buildBook({ id: 'emma', title: 'Emma', currentPage: 50, pageCount: 300 });

    expect(buildWatchSnapshot([book])).toEqual({
      books: [{ id: 'emma', title: 'Emma', currentPage: 50, pageCount: 300, maxEndPage: 300 }],
    });
  });

  it('allows any valid end page for a book without a pageCount', () => {
    const { books } = buildWatchSnapshot([buildBook({ pageCount: null })]);

    expect(books[0].maxEndPage).toBe(99_999);
  });

  it('truncates a title after 80 graphemes', () => {
    const { books } = buildWatchSnapshot([buildBook({ title: 'e\u0301'.repeat(200) })]);

    expect(books[0].title).toBe(`${'e\u0301'.repeat(80)}…`);
  });
});
