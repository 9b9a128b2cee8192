import { Platform } from 'react-native';

import { requireWatchLinkModule } from '../../../modules/watch-link';
import type { WatchLink } from '../watch';

/** The watch app runs on watchOS only, so an Android phone never has a watch. */
const ANDROID_WATCH_LINK: WatchLink = {
  sendSnapshot: async () => {},
  readInbox: async () => [],
  acknowledgeSession: async () => {},
  subscribeToChanges: () => () => {},
};

export function createDeviceWatchLink(): WatchLink {
  if (Platform.OS === 'android') return ANDROID_WATCH_LINK;

  const nativeModule = requireWatchLinkModule();
  return {
    sendSnapshot: (snapshot) => nativeModule.sendSnapshot(JSON.stringify(snapshot)),
    readInbox: () => nativeModule.readInbox(),
    acknowledgeSession: (sessionId) => nativeModule.acknowledgeSession(sessionId),
    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
