import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/node/findChromium';

const PREVIEW_URL = 'http://localhost:8081';

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  retries: process.env.CI ? 2 : 0,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 60_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 240_000,
  },
});
