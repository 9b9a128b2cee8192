import { buildBook } from '@tests/builders';

import { applyStatusChange, wouldClearDates } from './bookStatus';

const TODAY = '2026-06-15';

describe('applyStatusChange', () => {
  it('sets an empty startedAt for Reading', () => {
    const book = buildBook({ status: 'want', startedAt: null });

    expect(applyStatusChange(book, 'reading', TODAY).startedAt).toBe('2026-06-15');
  });

  it('keeps an existing startedAt for Reading', () => {
    const book = buildBook({ status: 'dnf', startedAt: '2026-01-10' });

    expect(applyStatusChange(book, 'reading', TODAY).startedAt).toBe('2026-01-10');
  });

  it('keeps currentPage for DNF', () => {
    const book = buildBook({ status: 'reading', currentPage: 80, pageCount: 300 });

    expect(applyStatusChange(book, 'dnf', TODAY).currentPage).toBe(80);
  });

  it('keeps finishedAt when the book is already finished', () => {
    const book = buildBook({ status: 'finished', finishedAt: '2025-03-20' });

    expect(applyStatusChange(book, 'finished', TODAY).finishedAt).toBe('2025-03-20');
  });
});

describe('wouldClearDates', () => {
  it.each([
    ['want', true],
    ['finished', false],
    ['dnf', false],
  ] as const)('for a started book that moves to %s is %s', (status, expected) => {
    const book = buildBook({ status: 'reading', startedAt: '2026-01-10' });

    expect(wouldClearDates(book, status)).toBe(expected);
  });
});
