import type { ExpoConfig } from 'expo/config';

import { buildNativeLocales } from './plugins/nativeLocales';
import { readCatalogues } from './plugins/readCatalogues';
import { buildWidgetConfigs } from './plugins/widgetDefinitions';
import themes from './src/themes/themes.json';

const BUNDLE_IDENTIFIER = 'app.deckle.reader';

/** Apple's reason codes for the restricted APIs that the app and its libraries call. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const catalogues = readCatalogues();
const { permissions } = catalogues.en;
const lightColors = themes.sepia.colors;
const darkColors = themes.burgundy.colors;

function getColorPair(token: keyof typeof lightColors): { light: string; dark: string } {
  return { light: lightColors[token], dark: darkColors[token] };
}

const config: ExpoConfig = {
  name: 'Deckle',
  slug: 'deckle',
  version: '1.0.0',
  scheme: 'deckle',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: buildNativeLocales(catalogues),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#6d2a2e',
    },
    allowBackup: false,
    // The project template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: lightColors.background,
        dark: { backgroundColor: darkColors.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    // The picker needs no permission, but App Store validation requires its usage description.
    ['expo-image-picker', { photosPermission: permissions.photos, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    // supportsRTL and forcesRTL stay unset: they would override the language setting at each launch.
    ['expo-localization', { supportedLocales: Object.keys(catalogues) }],
    ['expo-sqlite', { enableFTS: true }],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: {
            colorAccent: getColorPair('brand'),
            textColor: getColorPair('brandText'),
            textColorPrimary: getColorPair('text'),
            textColorPrimaryInverse: getColorPair('onBrand'),
            textColorSecondary: getColorPair('textSecondary'),
            windowBackground: getColorPair('card'),
          },
        },
      },
    ],
    'expo-dev-client',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${BUNDLE_IDENTIFIER}.widgets`,
        groupIdentifier: `group.${BUNDLE_IDENTIFIER}`,
        enableAndroid: true,
        widgets: buildWidgetConfigs(catalogues.en),
      },
    ],
    '@bacons/apple-targets',
    './plugins/withWatchStrings',
    './plugins/withReleaseBundleOptions',
    './plugins/withAndroidBackupRules',
    './plugins/withAndroidWidgetRefresh',
    './plugins/withoutMlKitMetrics',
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
