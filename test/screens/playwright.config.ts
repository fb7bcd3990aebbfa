import { defineConfig } from '@playwright/test';
import browserConfig from '../../playwright.config.ts';
import type { ScreenOptions } from './support/fixtures.ts';

export default defineConfig<ScreenOptions>({
  ...browserConfig,
  testDir: '.',
  outputDir: '../../test-results',
  projects: [
    { name: 'es', use: { language: 'es', phoneScheme: 'light', desktopScheme: 'dark' } },
    { name: 'en', use: { language: 'en', phoneScheme: 'dark', desktopScheme: 'light' } },
  ],
});
