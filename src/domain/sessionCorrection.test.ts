import { buildBook } from '@tests/builders';

import type { Book } from './book';
import { applySessionCorrection, type SessionCorrection } from './sessionCorrection';
import type { SessionProgress } from './sessionRules';

const STORED_SESSION = { endPage: 210, localDate: '2026-06-10' };

function correctSession(
  bookFields: Partial<Book>,
  changes: Partial<SessionProgress>,
  overrides: Partial<SessionCorrection> = {},
) {
  return applySessionCorrection(buildBook({ status: 'reading', ...bookFields }), {
    storedSession: STORED_SESSION,
    correctedSession: { ...STORED_SESSION, ...changes },
    otherSessions: { maxEndPage: 0, minLocalDate: null },
    pastReadEndDate: null,
    ...overrides,
  });
}

describe('correcting endPage 210', () => {
  it('moves a currentPage that the session set', () => {
    expect(correctSession({ currentPage: 210 }, { endPage: 120 }).currentPage).toBe(120);
  });

  it('keeps a currentPage that has advanced since the session', () => {
    expect(correctSession({ currentPage: 250 }, { endPage: 120 }).currentPage).toBe(250);
  });

  it('keeps a currentPage that was set back since the session', () => {
    expect(correctSession({ currentPage: 20 }, { endPage: 120 }).currentPage).toBe(20);
  });

  it('advances currentPage to a higher endPage', () => {
    expect(correctSession({ currentPage: 220 }, { endPage: 260 }).currentPage).toBe(260);
  });

  it('keeps the currentPage of a re-read for a session in a past read', () => {
    const book = correctSession(
      { currentPage: 210, startedAt: '2026-06-12' },
      { endPage: 120 },
      { pastReadEndDate: '2026-06-11' },
    );

    expect(book.currentPage).toBe(210);
  });

  it('keeps a finished book on its last page', () => {
    const book = correctSession({ currentPage: 210, status: 'finished' }, { endPage: 120 });

    expect(book.currentPage).toBe(210);
  });
});

describe('correcting localDate 2026-06-10', () => {
  it.each(['2026-06-08', '2026-06-12'])(
    'moves a startedAt that the session set to %s',
    (localDate) => {
      expect(correctSession({ startedAt: '2026-06-10' }, { localDate }).startedAt).toBe(localDate);
    },
  );

  it('keeps a startedAt before both dates', () => {
    const book = correctSession({ startedAt: '2026-06-01' }, { localDate: '2026-06-12' });

    expect(book.startedAt).toBe('2026-06-01');
  });

  it('does not move startedAt past finishedAt', () => {
    const book = correctSession(
      { status: 'finished', startedAt: '2026-06-10', finishedAt: '2026-06-11' },
      { localDate: '2026-06-12' },
    );

    expect(book.startedAt).toBe('2026-06-10');
  });

  it('does not move startedAt into a past read', () => {
    const book = correctSession(
      { startedAt: '2026-06-10' },
      { localDate: '2024-03-10' },
      { pastReadEndDate: '2024-03-20' },
    );

    expect(book.startedAt).toBe('2026-06-10');
  });
});
