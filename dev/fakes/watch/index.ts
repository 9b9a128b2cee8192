import type { Clock } from '@/services/system';
import type { WatchInboxEntry, WatchLink } from '@/services/watch';

import type { FakeAction } from '../fakeControl';

import { createWatchActions } from './actions';
import { createFakeTransport, type FakeTransport, type WatchMessage } from './transport';
import { createFakeWatchApp, type FakeWatchApp } from './watchApp';

export interface FakeWatch extends WatchLink {
  control: FakeTransport['control'];
  actions: Record<string, FakeAction>;
  app: FakeWatchApp;
  transport: FakeTransport;
}

/** Returns a `WatchLink` with an in-memory inbox, connected to a fake watch app. */
export function createFakeWatch(clock: Clock): FakeWatch {
  const inbox = new Map<string, WatchInboxEntry>();
  const listeners = new Set<() => void>();
  const transport = createFakeTransport(deliverMessage);
  const app = createFakeWatchApp(clock, (entry) =>
    transport.sendMessage({ type: 'session', entry }),
  );

  function deliverMessage(message: WatchMessage): void {
    switch (message.type) {
      case 'snapshot':
        app.receiveSnapshot(message.snapshot);
        break;
      case 'acknowledgement':
        app.receiveAcknowledgement(message.sessionId);
        break;
      case 'session':
        inbox.set(message.entry.sessionId, message.entry);
        listeners.forEach((listener) => listener());
    }
  }

  return {
    control: transport.control,
    actions: createWatchActions(app),
    app,
    transport,
    sendSnapshot: async (snapshot) => transport.sendMessage({ type: 'snapshot', snapshot }),
    readInbox: async () => [...inbox.values()],
    async acknowledgeSession(sessionId) {
      transport.sendMessage({ type: 'acknowledgement', sessionId });
      inbox.delete(sessionId);
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
