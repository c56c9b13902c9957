import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.ts';

export default defineConfig({
  globalSetup: './support/export-web-app.ts',
  outputDir: './output/results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'journeys', testDir: './journeys' },
    { name: 'screenshots-ja', testDir: './screenshots', use: { locale: 'ja-JP' } },
    { name: 'screenshots-en', testDir: './screenshots' },
  ],
});
