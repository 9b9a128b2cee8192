import type { WriteContext } from '@/database/schema';
import { recordWatchDelivery, type WatchDelivery } from '@/database/watchRepository';
import { parseWatchPayload } from '@/domain/watchSession';
import type { WatchInboxEntry, WatchLink } from '@/services/watch';

interface InboxResult {
  storedCount: number;
  /** The number of entries that stay in the inbox for the next attempt. */
  failedCount: number;
}

function parseEntry({ sessionId, payloadJson }: WatchInboxEntry): WatchDelivery {
  return { sessionId, payload: parseWatchPayload(payloadJson) };
}

function getStartTimeMs({ payload }: WatchDelivery): number {
  return payload === null ? 0 : Date.parse(payload.startedAt);
}

/**
 * Records `entries` in reading order and acknowledges each after its transaction commits.
 * An entry that fails is not acknowledged and does not block the entries after it.
 */
export async function processInboxEntries(
  context: WriteContext & { watch: WatchLink },
  entries: WatchInboxEntry[],
): Promise<InboxResult> {
  const deliveries = entries
    .map(parseEntry)
    .sort((first, second) => getStartTimeMs(first) - getStartTimeMs(second));

  const result = { storedCount: 0, failedCount: 0 };
  for (const delivery of deliveries) {
    try {
      const isStored = await recordWatchDelivery(context, delivery);
      if (isStored) result.storedCount++;
      await context.watch.acknowledgeSession(delivery.sessionId);
    } catch {
      result.failedCount++;
    }
  }
  return result;
}
