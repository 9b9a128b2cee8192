import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runPackageScript, type Platform } from './project';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Gradle's default `hermesFlags`. Xcode uses the same flags when `SOURCEMAP_FILE` is set. */
const HERMESC_RELEASE_FLAGS = ['-O', '-output-source-map'];

interface ReleaseBundle {
  byteCount: number;
  /** Relative to the project directory. */
  sourcePaths: string[];
}

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) throw new Error(`hermesc has no build for platform ${process.platform}`);
  return path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', relativePath);
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sections }: IndexedSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections.flatMap(({ map }) => map.sources);
}

/**
 * Compiles the production entry with the commands of the Xcode and Gradle release builds, as
 * plugins/withReleaseBundleOptions.js configures them.
 */
export function buildReleaseBundle(platform: Platform, outputDirectory: string): ReleaseBundle {
  const scriptPath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = path.join(outputDirectory, 'index.js.map');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  mkdirSync(outputDirectory);
  runPackageScript('expo/bin/cli', [
    'export:embed',
    '--entry-file=index.ts',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(getHermescPath(), [
    ...HERMESC_RELEASE_FLAGS,
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);

  return { byteCount: statSync(bytecodePath).size, sourcePaths: readSourcePaths(sourceMapPath) };
}
