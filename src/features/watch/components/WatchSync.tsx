import { useInboxSync } from '../hooks/useInboxSync';
import { useSnapshotSync } from '../hooks/useSnapshotSync';

export function WatchSync(): null {
  useSnapshotSync();
  useInboxSync();
  return null;
}
