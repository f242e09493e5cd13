import { defineConfig } from '@playwright/test';
import { chromiumPath } from './e2e/support/chromium';
import type { AppOptions } from './e2e/support/fixtures';

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/prepare.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Amman',
    // A service worker hides requests from `page.route`. The test that needs it turns it on.
    serviceWorkers: 'block',
    hasTouch: true,
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  projects: [
    { name: 'en', use: { language: 'en', locale: 'en-GB' } },
    { name: 'ar', use: { language: 'ar', locale: 'ar-JO' } },
  ],
});
