import type { SessionDraft } from '@/domain/session';
import { BOOK_ID, createBookContext, readBook } from '@tests/bookContext';
import { buildDiaryEntry, buildPastRead, buildSession } from '@tests/builders';
import { dumpTables, expectAtomicWrite } from '@tests/faultInjection';

import { countRows } from './rowCounts';
import { createSession, deleteSession, updateSession } from './sessionRepository';

const DIARY = { mood: null, placeName: null, lat: null, lng: null, text: 'rain' };

function buildDraft(endPage: number, overrides: Partial<SessionDraft> = {}): SessionDraft {
  return {
    fields: {
      startedAt: '2026-06-14T12:00:00.000Z',
      localDate: '2026-06-14',
      durationMin: 30,
      startPage: 50,
      endPage,
    },
    diary: null,
    correctedPageCount: null,
    ...overrides,
  };
}

function buildTargetSession(endPage: number, localDate = '2026-06-14') {
  return buildSession({ id: 'target', bookId: BOOK_ID, startPage: 50, endPage, localDate });
}

function createDiaryContext() {
  return createBookContext(
    { currentPage: 80 },
    {
      sessions: [buildTargetSession(80)],
      diaryEntries: [buildDiaryEntry({ sessionId: 'target', text: 'sun' })],
    },
  );
}

describe('createSession', () => {
  it('starts a Want to read book on the date of the session', async () => {
    const context = await createBookContext({ status: 'want' });

    const book = await createSession(context, BOOK_ID, buildDraft(80));

    expect(book).toMatchObject({ status: 'reading', startedAt: '2026-06-14' });
  });

  it('keeps currentPage when endPage is lower', async () => {
    const context = await createBookContext({ currentPage: 120 });

    const book = await createSession(context, BOOK_ID, buildDraft(80));

    expect(book.currentPage).toBe(120);
  });

  it('keeps the currentPage of a re-read for a session in the latest past read', async () => {
    const pastReads = [null, '2026-06-14', '2024-03-20'].map((finishedAt) =>
      buildPastRead({ bookId: BOOK_ID, finishedAt }),
    );
    const context = await createBookContext(
      { currentPage: 10, startedAt: '2026-06-15' },
      { pastReads },
    );

    const book = await createSession(context, BOOK_ID, buildDraft(80));

    expect(book.currentPage).toBe(10);
  });

  it('rejects an endPage beyond pageCount', async () => {
    const context = await createBookContext({ pageCount: 300 });

    await expect(createSession(context, BOOK_ID, buildDraft(301))).rejects.toThrow(
      'endPage 301 exceeds pageCount 300',
    );
  });

  it('is atomic with a diary entry and a corrected pageCount', async () => {
    const context = await createBookContext();
    const draft = buildDraft(320, { diary: DIARY, correctedPageCount: 350 });

    await expectAtomicWrite(context, () => createSession(context, BOOK_ID, draft));
  });
});

describe('updateSession', () => {
  it('lowers currentPage only to the endPage of another session', async () => {
    const sessions = [buildTargetSession(210), buildSession({ bookId: BOOK_ID, endPage: 150 })];
    const context = await createBookContext({ currentPage: 210 }, { sessions });

    const book = await updateSession(context, 'target', buildDraft(120));

    expect(book.currentPage).toBe(150);
  });

  it.each([
    ['from an earlier read', { endPage: 150, localDate: '2024-01-01' }],
    ['without pages', { startPage: 210, endPage: 210 }],
  ])('lowers currentPage below a session %s', async (_, otherFields) => {
    const sessions = [buildTargetSession(210), buildSession({ bookId: BOOK_ID, ...otherFields })];
    const context = await createBookContext(
      { currentPage: 210, startedAt: '2026-06-01' },
      { sessions },
    );

    const book = await updateSession(context, 'target', buildDraft(120));

    expect(book.currentPage).toBe(120);
  });

  it('moves startedAt forward only to the date of another session', async () => {
    const sessions = [
      buildTargetSession(80, '2026-05-14'),
      buildSession({ bookId: BOOK_ID, localDate: '2026-06-12' }),
    ];
    const context = await createBookContext({ startedAt: '2026-05-14' }, { sessions });

    const book = await updateSession(context, 'target', buildDraft(80));

    expect(book.startedAt).toBe('2026-06-12');
  });

  it('accepts an unchanged endPage beyond a lowered pageCount', async () => {
    const context = await createBookContext(
      { currentPage: 200, pageCount: 200 },
      { sessions: [buildTargetSession(210)] },
    );

    const book = await updateSession(context, 'target', buildDraft(210, { diary: DIARY }));

    expect(book).toMatchObject({ currentPage: 200, pageCount: 200 });
  });

  it('re-indexes the diary text', async () => {
    const context = await createDiaryContext();

    await updateSession(context, 'target', buildDraft(80, { diary: DIARY }));

    expect(dumpTables(context.sql).diarySearch).toMatchObject([{ text: 'rain' }]);
  });

  it('deletes an emptied diary entry', async () => {
    const context = await createDiaryContext();

    await updateSession(context, 'target', buildDraft(80, { diary: null }));

    expect(await countRows(context.database, 'diaryEntries')).toBe(0);
  });

  it('is atomic', async () => {
    const context = await createDiaryContext();
    const draft = buildDraft(320, { diary: DIARY, correctedPageCount: 350 });

    await expectAtomicWrite(context, () => updateSession(context, 'target', draft));
  });
});

describe('deleteSession', () => {
  it('returns currentPage to the startPage of the session that set it', async () => {
    const context = await createBookContext(
      { currentPage: 80 },
      { sessions: [buildTargetSession(80)] },
    );

    await deleteSession(context, 'target');

    expect(await readBook(context)).toMatchObject({ currentPage: 50 });
  });

  it('is atomic', async () => {
    const context = await createDiaryContext();

    await expectAtomicWrite(context, () => deleteSession(context, 'target'));
  });
});
