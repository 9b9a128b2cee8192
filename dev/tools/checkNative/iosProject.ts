import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { listAppleModules } from './autolinking';
import { runCheck } from './runCheck';

const LOCAL_MODULE_CLASSES = ['BackupExclusionModule', 'StoreBillingModule', 'WatchLinkModule'];

const EXPECTED_PERMISSIONS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, and a build phase that deletes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface PrivacyManifest {
  NSPrivacyTracking: boolean;
  NSPrivacyCollectedDataTypes: unknown[];
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPITypeReasons: string[] }[];
}

export function checkIosProject(prebuildDirectory: string): void {
  function readText(relativePath: string): string {
    return readFileSync(path.join(prebuildDirectory, 'ios', relativePath), 'utf8');
  }

  function readPlist<Contents = Record<string, unknown>>(relativePath: string): Contents {
    return { ...plist.parse(readText(relativePath)) };
  }

  const infoPlist = readPlist('Deckle/Info.plist');
  const project = IOSConfig.XcodeUtils.getPbxproj(prebuildDirectory);
  const releaseSettings = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    targetName: 'Deckle',
    buildConfiguration: 'Release',
  })?.buildSettings;
  const projectText = readText('Deckle.xcodeproj/project.pbxproj');
  const linkedModules = listAppleModules();
  const subscribers = linkedModules.flatMap((module) => module.appDelegateSubscribers);

  runCheck('ios: has the app, watch and widget targets', () => {
    const targetNames = IOSConfig.Target.getNativeTargets(project).map(([, { name }]) => name);
    assert.deepEqual(targetNames.sort(), ['Deckle', 'DeckleWatch', 'ExpoWidgetsTarget']);
  });

  runCheck('ios: the only entitlement of the app and the widgets is their App Group', () => {
    for (const targetName of ['Deckle', 'ExpoWidgetsTarget']) {
      assert.deepEqual(readPlist(`${targetName}/${targetName}.entitlements`), {
        'com.apple.security.application-groups': [infoPlist.ExpoWidgetsAppGroupIdentifier],
      });
    }
  });

  runCheck('ios: autolinks the local modules', () => {
    const classNames = linkedModules.flatMap(({ modules }) =>
      modules.map((module) => module.class),
    );
    for (const className of LOCAL_MODULE_CLASSES) {
      assert.ok(classNames.includes(className), `${className} is not autolinked`);
    }
  });

  runCheck('ios: activates the watch link at launch', () => {
    assert.ok(subscribers.includes('WatchLinkAppDelegateSubscriber'));
  });

  runCheck('ios: disables cookies and the URL cache at launch', () => {
    assert.ok(subscribers.includes('NetworkPrivacyAppDelegateSubscriber'));
  });

  runCheck('ios: generates the watch and widget gallery strings', () => {
    assert.match(readText('../targets/watch/Localizable.xcstrings'), /"common\.save"/);
    assert.match(readText('Deckle/Supporting/en.lproj/Localizable.strings'), /^"Current book" = /m);
  });

  runCheck('ios: declares exactly the expected permissions', () => {
    const permissions = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
    assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);
  });

  runCheck('ios: deletes the local network permission from a release build', () => {
    assert.ok(projectText.includes('Strip Local Network Keys for Release'));
  });

  runCheck(
    'ios: the privacy manifest declares no tracking, no collection and the API reasons',
    () => {
      const manifest = readPlist<PrivacyManifest>('Deckle/PrivacyInfo.xcprivacy');
      const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(
        (api) => api.NSPrivacyAccessedAPITypeReasons,
      );
      assert.equal(manifest.NSPrivacyTracking, false);
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
      assert.deepEqual(reasons.sort(), ['1C8F.1', '35F9.1', 'C617.1', 'CA92.1', 'E174.1']);
    },
  );

  runCheck('ios: a release build moves the debug information to a source map', () => {
    assert.ok(releaseSettings?.SOURCEMAP_FILE);
  });

  runCheck('ios: a release build minifies the JavaScript', () => {
    assert.equal(releaseSettings?.EXTRA_PACKAGER_ARGS, '"--minify true"');
  });

  runCheck('ios: has no over-the-air updates', () => {
    assert.equal(readPlist('Deckle/Supporting/Expo.plist').EXUpdatesEnabled, false);
    assert.ok(linkedModules.every(({ packageName }) => packageName !== 'expo-updates'));
  });

  runCheck('ios: leaves the layout direction to the language setting', () => {
    assert.equal(infoPlist.ExpoLocalization_supportsRTL, undefined);
    assert.equal(infoPlist.ExpoLocalization_forcesRTL, undefined);
  });
}
