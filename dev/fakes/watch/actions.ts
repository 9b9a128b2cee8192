import type { FakeAction } from '../fakeControl';

import type { FakeWatchApp } from './watchApp';

/** Logs `readPageCount` more pages of the current book. Without a Reading book it logs nothing. */
function logCurrentBookSession(app: FakeWatchApp, readPageCount: number): void {
  const [book] = app.getBooks();
  if (book === undefined) return;
  app.logSession({
    bookId: book.id,
    bookTitle: book.title,
    startPage: book.currentPage,
    endPage: Math.min(book.currentPage + readPageCount, book.maxEndPage),
  });
}

export function createWatchActions(app: FakeWatchApp): Record<string, FakeAction> {
  return {
    watchSession: {
      defaultInput: '20',
      // A URL parameter runs its action before the phone has sent a snapshot.
      run: (input) => app.runAfterSnapshot(() => logCurrentBookSession(app, Number(input))),
    },
    watchDeletedBookSession: { run: () => app.logSession({ bookId: 'deleted-book' }) },
    watchMalformedSession: { run: () => app.logSession({ localDate: 'invalid' }) },
  };
}
