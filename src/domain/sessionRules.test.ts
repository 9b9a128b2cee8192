import { buildBook } from '@tests/builders';

import { applySession, shouldOfferFinish } from './sessionRules';

describe('applySession', () => {
  const SESSION = { endPage: 80, localDate: '2026-06-10' };

  it('moves startedAt back to an earlier session', () => {
    const book = buildBook({ status: 'reading', startedAt: '2026-06-15' });

    expect(applySession(book, SESSION, null).startedAt).toBe('2026-06-10');
  });

  it('keeps an empty startedAt', () => {
    const book = buildBook({ status: 'finished', startedAt: null });

    expect(applySession(book, SESSION, null).startedAt).toBeNull();
  });

  it('keeps a re-read unchanged for a session in a past read', () => {
    const book = buildBook({ status: 'reading', startedAt: '2026-06-15', currentPage: 20 });

    expect(applySession(book, SESSION, '2026-06-12')).toEqual(book);
  });

  it('advances a re-read that started on the end date of the past read', () => {
    const book = buildBook({ status: 'reading', startedAt: '2026-06-10' });

    expect(applySession(book, SESSION, '2026-06-10').currentPage).toBe(80);
  });

  it.each([
    ['2026-06-09', 'reading'],
    ['2026-06-10', 'dnf'],
    [null, 'dnf'],
  ])('gives a book with dnfAt %s the status %s', (dnfAt, expectedStatus) => {
    const book = buildBook({ status: 'dnf', dnfAt });

    expect(applySession(book, SESSION, null).status).toBe(expectedStatus);
  });
});

describe('shouldOfferFinish', () => {
  it('is false for a finished book', () => {
    expect(shouldOfferFinish({ status: 'finished', pageCount: 300 }, 300)).toBe(false);
  });

  it('is false without a pageCount', () => {
    expect(shouldOfferFinish({ status: 'reading', pageCount: null }, 0)).toBe(false);
  });
});
