import {
  configure as configureNetInfo,
  fetch as fetchNetInfo,
} from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { Dimensions, PixelRatio } from 'react-native';

import type { Clock, ConnectivityService, IdGenerator, TextSizeService } from '../system';

// By default NetInfo polls a Google host to test reachability.
configureNetInfo({ reachabilityShouldRun: () => false });

export const deviceClock: Clock = { getNow: () => new Date() };

export const deviceIds: IdGenerator = { createId: randomUUID };

export const deviceConnectivity: ConnectivityService = {
  // An unknown state counts as connected, so that the request itself decides.
  isConnected: async () => (await fetchNetInfo()).isConnected !== false,
};

export const deviceTextSize: TextSizeService = {
  getFontScale: () => PixelRatio.getFontScale(),
  subscribeToFontScale(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
