import { buildBook } from '@tests/builders';

import type { Book } from './book';
import { applyEndPageCorrection, shouldOfferFinish } from './sessionRules';

describe('applyEndPageCorrection', () => {
  function getCorrectedPage(bookFields: Partial<Book>, endPages: { from: number; to: number }) {
    return applyEndPageCorrection(buildBook({ status: 'reading', ...bookFields }), {
      storedSession: { endPage: endPages.from, localDate: '2026-06-10' },
      endPage: endPages.to,
      otherSessionsEndPage: 0,
    }).currentPage;
  }

  it('follows the session that set currentPage', () => {
    expect(getCorrectedPage({ currentPage: 210 }, { from: 210, to: 120 })).toBe(120);
  });

  it('keeps a currentPage that has advanced since the session', () => {
    expect(getCorrectedPage({ currentPage: 250 }, { from: 210, to: 120 })).toBe(250);
  });

  it('keeps a currentPage that was set back since the session', () => {
    expect(getCorrectedPage({ currentPage: 20 }, { from: 210, to: 120 })).toBe(20);
  });

  it('advances currentPage to a higher endPage', () => {
    expect(getCorrectedPage({ currentPage: 130 }, { from: 120, to: 210 })).toBe(210);
  });

  it('ignores a session from an earlier read', () => {
    expect(
      getCorrectedPage({ currentPage: 130, startedAt: '2026-06-11' }, { from: 120, to: 210 }),
    ).toBe(130);
  });

  it('keeps a finished book on its last page', () => {
    expect(getCorrectedPage({ currentPage: 300, status: 'finished' }, { from: 300, to: 120 })).toBe(
      300,
    );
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
