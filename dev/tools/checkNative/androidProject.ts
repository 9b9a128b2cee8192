import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listAndroidLibraryDirectories } from './autolinking';
import { findFiles } from './project';
import { runCheck } from './runCheck';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

function readLibraryManifests(): Promise<AndroidManifest[]> {
  const manifestPaths = listAndroidLibraryDirectories()
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

/** Returns the sorted permissions that remain after Gradle merges `manifests`. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

export async function checkAndroidProject(prebuildDirectory: string): Promise<void> {
  const androidDirectory = path.join(prebuildDirectory, 'android');
  const xmlDirectory = path.join(androidDirectory, 'app/src/main/res/xml');
  const manifest = await readAndroidManifestAsync(
    path.join(androidDirectory, 'app', MANIFEST_PATH),
  );
  const libraryManifests = await readLibraryManifests();
  const application = getMainApplicationOrThrow(manifest);

  runCheck(
    'android: the app and its npm libraries declare exactly the expected permissions',
    () => {
      assert.deepEqual(mergePermissions([manifest, ...libraryManifests]), EXPECTED_PERMISSIONS);
    },
  );

  runCheck('android: disables backup and references the backup rules', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  runCheck('android: the backup rules exclude cloud backup and leave device transfer on', () => {
    const rules = readFileSync(path.join(xmlDirectory, 'data_extraction_rules.xml'), 'utf8');
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      assert.match(
        rules,
        new RegExp(`<cloud-backup>.*<exclude domain="${domain}" path="\\."`, 's'),
      );
    }
    assert.doesNotMatch(rules, /<include|<device-transfer/);
  });

  runCheck('android: removes the ML Kit metrics service and document scanner', () => {
    const removedServices = application.service?.filter(({ $ }) => $['tools:node'] === 'remove');
    const properties = readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8');
    assert.deepEqual(
      removedServices?.map(({ $ }) => $['android:name']),
      ['com.google.android.datatransport.runtime.backends.TransportBackendDiscovery'],
    );
    assert.match(properties, /^expo\.camera\.document-scanner-enabled=false$/m);
  });

  runCheck('android: a release build minifies the JavaScript', () => {
    const buildScript = readFileSync(path.join(androidDirectory, 'app/build.gradle'), 'utf8');
    assert.match(buildScript, /^ +extraPackagerArgs = \["--minify", "true"\]$/m);
  });

  runCheck('android: has no over-the-air updates', () => {
    assert.equal(
      getMainApplicationMetaDataValue(manifest, 'expo.modules.updates.ENABLED'),
      'false',
    );
  });

  runCheck('android: has four widgets that refresh hourly', () => {
    const widgetPaths = findFiles(xmlDirectory, '_info.xml');
    assert.equal(widgetPaths.length, 4);
    for (const widgetPath of widgetPaths) {
      assert.match(readFileSync(widgetPath, 'utf8'), /updatePeriodMillis="3600000"/);
    }
  });
}
