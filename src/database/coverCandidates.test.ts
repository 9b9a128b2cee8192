import { buildBook } from '@tests/builders';
import { expectAtomicWrite } from '@tests/faultInjection';
import { createTestContext } from '@tests/testContext';

import { fillEmptyBookFields, listCoverCandidates } from './coverCandidates';

const ISBN = '9780141439518';
const MATCH = { genres: ['classics'], coverUrl: 'https://covers.invalid/new.jpg' };

describe('listCoverCandidates', () => {
  it('returns the books that have an ISBN and lack a cover or genres', async () => {
    const { database } = await createTestContext({
      books: [
        buildBook({ id: 'no-isbn' }),
        buildBook({ id: 'no-cover', isbn: ISBN, genres: ['art'] }),
        buildBook({ id: 'no-genres', isbn: ISBN, coverPath: 'first.jpg' }),
        buildBook({ id: 'complete', isbn: ISBN, genres: ['art'], coverPath: 'second.jpg' }),
      ],
    });

    const candidates = await listCoverCandidates(database, { afterRowId: 0, limit: 10 });

    expect(candidates.map(({ id }) => id)).toEqual(['no-cover', 'no-genres']);
  });
});

describe('fillEmptyBookFields', () => {
  it('keeps existing genres', async () => {
    const context = await createTestContext({
      books: [buildBook({ id: 'book', genres: ['Regency'] })],
    });

    const result = await fillEmptyBookFields(context, 'book', MATCH);

    expect(result?.book.genres).toEqual(['Regency']);
  });

  it('keeps an existing cover', async () => {
    const context = await createTestContext({
      books: [buildBook({ id: 'book', coverPath: 'photo.jpg' })],
    });

    const result = await fillEmptyBookFields(context, 'book', MATCH);

    expect(result?.book).toMatchObject({ coverPath: 'photo.jpg', coverUrl: null });
  });

  it('is atomic', async () => {
    const context = await createTestContext({ books: [buildBook({ id: 'book' })] });

    await expectAtomicWrite(context, () => fillEmptyBookFields(context, 'book', MATCH));
  });
});
