import { assert, asyncProperty, oneof, string } from 'fast-check';

import { buildBook, buildBooks, buildDiaryEntry, buildSession } from '@tests/builders';
import { createTestContext } from '@tests/testContext';

import { searchLibrary } from './searchRepository';

async function countTitleMatches(title, query) {
  const { database } = await createTestContext({
    books: [buildBook({ title, authors: ['Jonathan Swift'] })],
  });
  const { matchCount } = await searchLibrary(database, { group: 'books', query, limit: 5 });
  return matchCount;
}

describe('searchLibrary', () => {
  it.each([
    ['To the Lighthouse', 'LIGHTHO'],
    ['Les Misérables', 'miserables'],
    ['Cafe', 'café'],
    ['Gulliver’s Travels', "gulliver's"],
    ['Gulliver’s Travels', 'swift travels'],
    ['Stanisław', 'stanislaw'],
    ['Snømannen', 'snom'],
    ['Die Straße', 'strasse'],
    ['İstanbul Hatırası', 'istanbul hatirasi'],
    ['Số đỏ', 'so do'],
    ['Οδύσσεια', 'οδυσσεια'],
    ['Мёртвые души', 'мертвые'],
    ['أَلْف لَيْلَة', 'ليلة'],
    ['بوف کور', 'كور'],
    ['בְּרֵאשִׁית', 'בראשית'],
    ['प्रेमचंद', 'प्रेम'],
    ['ノルウェイの森', '森'],
    ['紅樓夢', '樓夢'],
    ['채식주의자', '주의'],
    ['ความสุขของกะทิ', 'กะทิ'],
    ['1Q84の世界', '1q84 世'],
  ])('finds "%s" by "%s"', async (title, query) => {
    expect(await countTitleMatches(title, query)).toBe(1);
  });

  it.each([
    ['To the Lighthouse', 'house'],
    ['To the Lighthouse', 'lighthouse OR whale'],
    ['紅樓夢', '夢樓'],
    ['かき', 'かぎ'],
    ['Emma', '"zzz AND ('],
    ['Emma', '*'],
  ])('does not find "%s" by "%s"', async (title, query) => {
    expect(await countTitleMatches(title, query)).toBe(0);
  });

  it('accepts any query', async () => {
    const { database } = await createTestContext({ books: [buildBook()] });

    await assert(
      asyncProperty(oneof(string(), string({ unit: 'binary' })), async (query) => {
        const { matchCount, results } = await searchLibrary(database, {
          group: 'books',
          query,
          limit: 5,
        });
        expect(results).toHaveLength(matchCount);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('counts the matches beyond the limit', async () => {
    const { database } = await createTestContext({ books: buildBooks(600) });

    const page = await searchLibrary(database, { group: 'books', query: 'book', limit: 1 });

    expect(page).toMatchObject({ matchCount: 600, results: [{ book: { title: 'Book 600' } }] });
  });

  it('ranks an exact title first', async () => {
    const books = [buildBook({ title: 'Emma' }), buildBook({ title: 'A Long Companion to Emma' })];
    const { database } = await createTestContext({ books });

    const { results } = await searchLibrary(database, { group: 'books', query: 'emma', limit: 1 });

    expect(results[0].book.title).toBe('Emma');
  });

  it('lists book notes and diary entries under notes', async () => {
    const { database } = await createTestContext({
      books: [buildBook({ id: 'book', notes: 'Rain all day' })],
      sessions: [buildSession({ id: 'session', bookId: 'book' })],
      diaryEntries: [buildDiaryEntry({ sessionId: 'session', text: 'More rain' })],
    });

    const { results } = await searchLibrary(database, { group: 'notes', query: 'rain', limit: 5 });

    expect(results).toMatchObject([
      { source: 'note', itemId: 'book' },
      { source: 'diary', itemId: 'session' },
    ]);
  });
});
