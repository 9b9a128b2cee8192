import { createTestServices } from '@tests/testContext';

import { listCoverQueries, searchCovers } from './catalogueCovers';

describe('listCoverQueries', () => {
  it('contains only the ISBN, the title and the first author', () => {
    const values = { title: 'Emma', authors: ['Jane Austen', 'Editor'], isbn: '0-14-143951-3' };

    expect(listCoverQueries(values)).toEqual(['9780141439518', 'Emma Jane Austen']);
  });

  it('is empty for a blank form', () => {
    expect(listCoverQueries({ title: ' ', authors: [''], isbn: '' })).toEqual([]);
  });
});

describe('searchCovers', () => {
  it('finds a cover by title when the ISBN has none', async () => {
    const records = await searchCovers(createTestServices(), ['9780804429573', 'Emma'], 'en');

    expect(records).toMatchObject([{ title: 'Emma' }]);
  });

  it('returns a cover once when both queries find it', async () => {
    const records = await searchCovers(createTestServices(), ['9780141439587', 'Emma'], 'en');

    expect(records).toHaveLength(1);
  });
});
