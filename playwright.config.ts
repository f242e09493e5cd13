import { defineConfig } from '@playwright/test';
import { chromiumPath } from './e2e/support/chromium';
import type { LanguageOption } from './e2e/support/test';

export default defineConfig<LanguageOption>({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: process.env.CI ? '75%' : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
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
