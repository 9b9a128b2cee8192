import { runPackageScript } from './project';

interface AppleModule {
  packageName: string;
  modules: { class: string }[];
  appDelegateSubscribers: string[];
}

interface AndroidProject {
  sourceDir: string;
}

function runAutolinking<Output>(command: string, platform: 'apple' | 'android'): Output {
  return JSON.parse(
    runPackageScript('expo/bin/autolinking', [command, '--platform', platform, '--json']),
  );
}

/** Returns the Expo modules that `pod install` links. */
export function listAppleModules(): AppleModule[] {
  return runAutolinking<{ modules: AppleModule[] }>('resolve', 'apple').modules;
}

/** Returns the Gradle project directory of each linked Expo module and React Native library. */
export function listAndroidLibraryDirectories(): string[] {
  const { modules } = runAutolinking<{ modules: { projects?: AndroidProject[] }[] }>(
    'resolve',
    'android',
  );
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: AndroidProject } }>;
  }>('react-native-config', 'android');

  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
