import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

import { findFiles, runPackageScript, type Platform } from './project';
import { runCheck } from './runCheck';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 8;
const DEVELOPMENT_SOURCE = /^\/(bench|dev|e2e|tests)\//;

/** Compiles the production entry to Hermes bytecode in `outputDirectory` and checks the result. */
export function checkBundle(platform: Platform, outputDirectory: string): void {
  runPackageScript('expo/bin/cli', [
    'export',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ]);
  const [bundlePath] = findFiles(outputDirectory, '.hbc');
  assert.ok(bundlePath, `outputDirectory ${outputDirectory} has no Hermes bundle`);
  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;

  runCheck(
    `${platform}: the Hermes bundle (${megabytes.toFixed(2)} MB) is at most ${MAX_BUNDLE_MEGABYTES} MB`,
    () => {
      assert.ok(megabytes <= MAX_BUNDLE_MEGABYTES);
    },
  );

  runCheck(`${platform}: the bundle contains the app and no development code`, () => {
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${bundlePath}.map`, 'utf8'),
    );
    assert.ok(sources.includes('/src/App.tsx'));
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
  });
}
