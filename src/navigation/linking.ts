import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Any app can send a link, so only these paths are accepted, and query parameters are dropped. */
const LINKABLE_PATH = /^\/?(library|shelves|search|stats|settings|paywall|book\/[\w-]+)$/;

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['deckle://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Library: 'library',
          Shelves: 'shelves',
          Search: 'search',
          Stats: 'stats',
          Settings: 'settings',
        },
      },
      BookDetail: 'book/:bookId',
      Paywall: 'paywall',
    },
  },
  getStateFromPath(pathWithQuery, config) {
    const path = pathWithQuery.replace(/\?.*/, '');
    return LINKABLE_PATH.test(path) ? getStateFromPath(path, config) : undefined;
  },
};
