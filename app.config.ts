import type { ExpoConfig } from 'expo/config';

const BUNDLE_IDENTIFIER = 'app.deckle.reader';

const config: ExpoConfig = {
  name: 'Deckle',
  slug: 'deckle',
  version: '1.0.0',
  scheme: 'deckle',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: BUNDLE_IDENTIFIER },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#6d2a2e',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#f5ede2',
        dark: { backgroundColor: '#14110f' },
      },
    ],
  ],
  extra: {
    catalogue: {
      baseUrl: 'https://openlibrary.org',
      coversBaseUrl: 'https://covers.openlibrary.org',
      // Sent in the User-Agent header. Open Library triples its rate limit when it is set.
      contactAddress: '',
    },
    subscription: {
      productId: `${BUNDLE_IDENTIFIER}.pro.yearly`,
    },
  },
};

export default config;
