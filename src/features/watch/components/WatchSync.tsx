import { useInboxSync } from '../hooks/useInboxSync';
import { useSnapshotSync } from '../hooks/useSnapshotSync';
import { useWatchNotices } from '../hooks/useWatchNotices';

/** Runs the phone's side of docs/watch-protocol.md while the app is open. */
export function WatchSync(): null {
  useSnapshotSync();
  useInboxSync();
  useWatchNotices();
  return null;
}
