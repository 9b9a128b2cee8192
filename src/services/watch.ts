import type { WatchSnapshot } from '@/domain/watchSnapshot';

import type { Unsubscribe } from './system';

/** A session that the phone has received and not acknowledged. `payloadJson` is not validated. */
export interface WatchInboxEntry {
  sessionId: string;
  payloadJson: string;
}

/** The phone's end of the protocol in docs/watch-protocol.md. */
export interface WatchLink {
  /** Replaces the books on the watch. Does nothing if no watch has the app. */
  sendSnapshot(snapshot: WatchSnapshot): Promise<void>;
  /** Returns the entries in no particular order. */
  readInbox(): Promise<WatchInboxEntry[]>;
  /** Tells the watch to delete its copy of the session, then deletes the inbox entry. */
  acknowledgeSession(sessionId: string): Promise<void>;
  /** Calls `listener` when an entry reaches the inbox, and when the active watch changes. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
