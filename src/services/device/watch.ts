import type { WatchLink } from '../watch';

export function createDeviceWatchLink(): WatchLink {
  throw new Error('Not implemented');
}
