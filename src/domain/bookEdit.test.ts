import { buildBook } from '@tests/builders';

import { applyBookEdit, getChangedFields } from './bookEdit';

describe('getChangedFields', () => {
  it('compares arrays by value', () => {
    expect(
      getChangedFields({ genres: ['art'], rating: 3 }, { genres: ['art'], rating: 4 }),
    ).toEqual({ rating: 4 });
  });
});

describe('applyBookEdit', () => {
  it('moves a book that becomes finished to its last page', () => {
    const book = buildBook({ status: 'reading', pageCount: 300, currentPage: 50 });

    expect(applyBookEdit(book, { status: 'finished' }).currentPage).toBe(300);
  });

  it('keeps a finished book on its last page when pageCount changes', () => {
    const book = buildBook({ status: 'finished', pageCount: 300, currentPage: 300 });

    expect(applyBookEdit(book, { pageCount: 320 }).currentPage).toBe(320);
  });

  it('limits currentPage to the new pageCount', () => {
    const book = buildBook({ status: 'reading', pageCount: 300, currentPage: 250 });

    expect(applyBookEdit(book, { pageCount: 200 }).currentPage).toBe(200);
  });

  it('clears the end date of another status', () => {
    const book = buildBook({ status: 'finished', finishedAt: '2026-03-01' });

    expect(applyBookEdit(book, { status: 'dnf' }).finishedAt).toBeNull();
  });
});
