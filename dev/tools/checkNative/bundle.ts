import assert from 'node:assert/strict';

import { LANGUAGE_TAGS } from '@/domain/languages';

import type { Platform } from './project';
import { buildReleaseBundle } from './releaseBundle';
import { runCheck } from './runCheck';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 8;
const DEVELOPMENT_SOURCE = /^\/(bench|dev|e2e|tests)\//;

/** Compiles the production entry to Hermes bytecode in `outputDirectory` and checks the result. */
export function checkBundle(platform: Platform, outputDirectory: string): void {
  const { byteCount, sourcePaths } = buildReleaseBundle(platform, outputDirectory);
  const megabytes = byteCount / BYTES_PER_MEGABYTE;

  runCheck(
    `${platform}: the Hermes bundle (${megabytes.toFixed(2)} MB) is at most ${MAX_BUNDLE_MEGABYTES} MB`,
    () => {
      assert.ok(megabytes <= MAX_BUNDLE_MEGABYTES);
    },
  );

  runCheck(`${platform}: the bundle contains the catalogue of every language`, () => {
    assert.deepEqual(
      LANGUAGE_TAGS.filter((tag) => !sourcePaths.includes(`/src/i18n/locales/${tag}.json`)),
      [],
    );
  });

  runCheck(`${platform}: the bundle contains the app and no development code`, () => {
    assert.ok(sourcePaths.includes('/src/App.tsx'));
    assert.deepEqual(
      sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath)),
      [],
    );
  });
}
