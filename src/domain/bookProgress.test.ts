import { buildBook } from '@tests/builders';

import {
  applyCurrentPage,
  applyPageCount,
  estimateRemainingMinutes,
  getProgressPercent,
} from './bookProgress';

const TODAY = '2026-06-15';

describe('getProgressPercent', () => {
  it('stays below 100 before the last page', () => {
    expect(getProgressPercent({ currentPage: 999, pageCount: 1000 })).toBe(99);
  });
});

describe('applyCurrentPage', () => {
  it.each([
    [-1, 0],
    [301, 300],
  ])('clamps page %i to %i', (page, expectedPage) => {
    expect(applyCurrentPage(buildBook({ pageCount: 300 }), page, TODAY).currentPage).toBe(
      expectedPage,
    );
  });

  it('starts a Want to read book', () => {
    expect(applyCurrentPage(buildBook({ status: 'want' }), 1, TODAY)).toMatchObject({
      status: 'reading',
      startedAt: '2026-06-15',
    });
  });
});

describe('applyPageCount', () => {
  it('moves a finished book to the new last page', () => {
    const book = buildBook({ status: 'finished', currentPage: 300, pageCount: 300 });

    expect(applyPageCount(book, 350).currentPage).toBe(350);
  });
});

describe('estimateRemainingMinutes', () => {
  it('rounds up to 5 minutes', () => {
    expect(estimateRemainingMinutes({ currentPage: 289, pageCount: 300 }, 1)).toBe(15);
  });

  it('returns null on the last page', () => {
    expect(estimateRemainingMinutes({ currentPage: 300, pageCount: 300 }, 1)).toBeNull();
  });
});
