import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Everything that prebuild reads, apart from node_modules. */
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src',
  'targets',
];

/** Runs `scriptPath`, a Node script in node_modules, offline. Returns its standard output. */
export function runPackageScript(
  scriptPath: string,
  args: string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, 'node_modules', scriptPath), ...args],
    {
      cwd: workingDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/**
 * Generates `ios/` and `android/` in `outputDirectory`. Prebuild deletes existing native projects
 * and writes into `targets/`, so it runs on a copy of the sources.
 */
export function prebuildCopy(outputDirectory: string): void {
  mkdirSync(outputDirectory);
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runPackageScript('expo/bin/cli', ['prebuild', '--no-install'], outputDirectory);
}

/** Returns the path of each file under `directory` whose name ends with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}
