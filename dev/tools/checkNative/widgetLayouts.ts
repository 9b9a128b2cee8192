import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runPackageScript, type Platform } from './project';
import { runCheck } from './runCheck';

const REGISTRY_CONFIG_PATHS: Record<Platform, string> = {
  ios: 'ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json',
  android: 'android/app/src/main/expo-widgets-layout-registry.config.json',
};

/** Runs the Xcode and Gradle build step that embeds the layouts shown before the first launch. */
export function checkWidgetLayouts(platform: Platform, prebuildDirectory: string): void {
  runCheck(`${platform}: embeds the initial layouts of four widgets`, () => {
    const registryPath = path.join(prebuildDirectory, `${platform}-layouts.json`);
    runPackageScript('expo-widgets/scripts/build-layout-registry.mjs', [
      PROJECT_DIRECTORY,
      platform,
      registryPath,
      path.join(prebuildDirectory, REGISTRY_CONFIG_PATHS[platform]),
    ]);
    const { widgets } = JSON.parse(readFileSync(registryPath, 'utf8'));
    assert.equal(Object.keys(widgets).length, 4);
  });
}
