import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/browser/support/chromium.ts';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    locale: 'es-DO',
    timezoneId: 'America/Santo_Domingo',
    contextOptions: { reducedMotion: 'reduce' },
    // The tests of offline start-up allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
