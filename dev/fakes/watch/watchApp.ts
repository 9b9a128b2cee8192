import { subSeconds } from 'date-fns/subSeconds';

import { toLocalDate } from '@/domain/localDate';
import type { WatchPayload } from '@/domain/watchSession';
import type { WatchBook, WatchSnapshot } from '@/domain/watchSnapshot';
import type { Clock } from '@/services/system';
import type { WatchInboxEntry } from '@/services/watch';

const DEFAULT_ELAPSED_SECONDS = 25 * 60;

/** Follows the protocol as targets/watch/Services/ReadingStore.swift does. */
export interface FakeWatchApp {
  getBooks(): WatchBook[];
  getPendingCount(): number;
  /** Calls `callback` now, or after the first snapshot if none has arrived. */
  runAfterSnapshot(callback: () => void): void;
  /** Queues and sends a session with `fields`, and returns its id. */
  logSession(fields: Partial<WatchPayload>): string;
  /** Sends each unacknowledged session again, as the watch app does at launch. */
  resendSessions(): void;
  receiveSnapshot(snapshot: WatchSnapshot): void;
  receiveAcknowledgement(sessionId: string): void;
}

/** Returns `fields` over the defaults: a session of 25 minutes without pages that ends at `now`. */
export function buildWatchPayload(now: Date, fields: Partial<WatchPayload> = {}): WatchPayload {
  const startTime = subSeconds(now, DEFAULT_ELAPSED_SECONDS);
  return {
    bookId: 'north-and-south',
    bookTitle: 'North and South',
    startedAt: startTime.toISOString(),
    localDate: toLocalDate(startTime),
    elapsedSeconds: DEFAULT_ELAPSED_SECONDS,
    startPage: 0,
    endPage: 0,
    ...fields,
  };
}

export function createFakeWatchApp(
  clock: Clock,
  sendEntry: (entry: WatchInboxEntry) => void,
): FakeWatchApp {
  const pendingEntries = new Map<string, WatchInboxEntry>();
  const snapshotCallbacks: (() => void)[] = [];
  let books: WatchBook[] | null = null;
  let sessionCount = 0;

  return {
    getBooks: () => books ?? [],
    getPendingCount: () => pendingEntries.size,
    runAfterSnapshot(callback) {
      if (books === null) snapshotCallbacks.push(callback);
      else callback();
    },
    logSession(fields) {
      const now = clock.getNow();
      // The time keeps ids unique across reloads of the preview, which reset sessionCount.
      const sessionId = `watch-${now.getTime()}-${++sessionCount}`;
      const entry = { sessionId, payloadJson: JSON.stringify(buildWatchPayload(now, fields)) };
      pendingEntries.set(sessionId, entry);
      sendEntry(entry);
      return sessionId;
    },
    resendSessions() {
      for (const entry of pendingEntries.values()) sendEntry(entry);
    },
    receiveSnapshot(snapshot) {
      books = snapshot.books;
      for (const callback of snapshotCallbacks.splice(0)) callback();
    },
    receiveAcknowledgement(sessionId) {
      pendingEntries.delete(sessionId);
    },
  };
}
