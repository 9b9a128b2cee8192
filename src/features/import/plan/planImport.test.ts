import { buildBook, buildBooks, buildShelf } from '@tests/builders';
import { createTestContext } from '@tests/testContext';

import { planImport } from './planImport';

const STORED_BOOK = buildBook({ title: 'Emma', authors: ['Jane Austen'], isbn: '9780141439587' });

describe('duplicates', () => {
  it.each([
    ['Emma: A Novel,J. Austen,0141439580', ['sameIsbn']],
    ['EMMA,jane  austen,', ['sameTitleAndAuthor']],
    ['Emma,Jane Austen,9780141439518', []],
    ['Emma,Kaoru Mori,', []],
    ['Walden,Thoreau,\nwalden,thoreau,', ['repeatedInFile']],
  ])('gives %j the skip reasons %j', async (lines, expectedReasons) => {
    const context = await createTestContext({ books: [STORED_BOOK] });

    const plan = await planImport(context, `Title,Author,ISBN\n${lines}`);

    expect(plan.skippedRows.map(({ reason }) => reason)).toEqual(expectedReasons);
  });

  it('finds a duplicate beyond the first 1,000 books', async () => {
    const context = await createTestContext({ books: buildBooks(1001) });

    const plan = await planImport(context, 'Title,Author\nBook 1001,Jane Austen');

    expect(plan.skippedRows).toHaveLength(1);
  });
});

describe('the date order', () => {
  it.each([
    ['a day-first date in another column', 'A,3/4/24,\nB,,31/1/24', 'dmy'],
    ['a month-first date in another column', 'A,3/4/24,\nB,,1/31/24', 'mdy'],
    ['no evidence', 'A,3/4/24,2024/01/31', null],
    ['evidence for both orders', 'A,3/4/24,\nB,31/1/24,1/31/24', null],
  ])('with %s', async (_name, lines, expectedOrder) => {
    const plan = await planImport(
      await createTestContext(),
      `Title,Date Read,Date Added\n${lines}`,
    );

    expect(plan.dateOrder).toBe(expectedOrder);
  });

  it('asks nothing when both orders give the same dates', async () => {
    const plan = await planImport(await createTestContext(), 'Title,Date Read\nEmma,4/4/24');

    expect(plan.ambiguousDate).toBeNull();
  });
});

describe('planImport', () => {
  it('does not count a stored shelf as new', async () => {
    const context = await createTestContext({ shelves: [buildShelf({ name: 'Classics' })] });

    const plan = await planImport(context, 'Title,Bookshelves\nEmma,"classics, sea, SEA"');

    expect(plan.newShelfCount).toBe(1);
  });

  it('fails a totals row, but not a book of that title', async () => {
    const text = 'Title,Author,Pages\nTotal,Rebecca Miller,192\nTotal,,192';

    const plan = await planImport(await createTestContext(), text);

    expect(plan.failedRows).toMatchObject([{ rowNumber: 3, reason: 'totalsRow' }]);
  });
});
