import type { WatchSnapshot } from '@/domain/watchSnapshot';
import type { WatchInboxEntry } from '@/services/watch';

import { createFakeControl, type FakeControl } from '../fakeControl';

export type WatchMessage =
  | { type: 'snapshot'; snapshot: WatchSnapshot }
  | { type: 'session'; entry: WatchInboxEntry }
  | { type: 'acknowledgement'; sessionId: string };

/** Stands in for Watch Connectivity, which queues messages while the devices are disconnected. */
export interface FakeTransport {
  control: FakeControl<'connected' | 'disconnected'>;
  /** Undelivered messages, oldest first. A test edits it to drop, repeat or reorder them. */
  queuedMessages: WatchMessage[];
  sendMessage(message: WatchMessage): void;
  /** Passes `message` to its receiver at once, even while disconnected. */
  deliverMessage(message: WatchMessage): void;
}

export function createFakeTransport(
  deliverMessage: (message: WatchMessage) => void,
): FakeTransport {
  const control = createFakeControl(['connected', 'disconnected']);
  const queuedMessages: WatchMessage[] = [];

  function flushQueue(): void {
    if (control.getValue() === 'connected') queuedMessages.splice(0).forEach(deliverMessage);
  }

  control.subscribe(flushQueue);
  return {
    control,
    queuedMessages,
    deliverMessage,
    sendMessage(message) {
      queuedMessages.push(message);
      flushQueue();
    },
  };
}
