import { useKeepAwake } from 'expo-keep-awake';

/** Prevents auto-lock, which suspends the app, while it is mounted. */
export function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
