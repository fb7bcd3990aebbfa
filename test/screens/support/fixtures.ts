import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { LOCALES, type Language } from '@cuadre/core';
import { createInstance } from 'i18next';
import en from '../../../mobile/src/i18n/en.json' with { type: 'json' };
import es from '../../../mobile/src/i18n/es.json' with { type: 'json' };
import {
  expectNoSeriousViolations,
  getText,
  navigateToPath,
  signInInBrowser,
} from '../../browser/support/actions.ts';
import { expect, test as base } from '../../browser/support/fixtures.ts';
import { expectNoOverflowingText } from '../../browser/support/layout.ts';
import { resizeViewport, saveScreenshots } from './screenshots.ts';
import { setLanguage } from './storage.ts';

export { expect };

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));
const PHONE_SIZE = { width: 360, height: 640 };
const DESKTOP_SIZE = { width: 1280, height: 800 };

export interface ScreenOptions {
  language: Language;
  phoneScheme: 'light' | 'dark';
  desktopScheme: 'light' | 'dark';
}

export type Translate = (key: string, values?: Record<string, unknown>) => string;

interface ScreenFixtures {
  /** The app's own strings, in the project's language. */
  t: Translate;
  /**
   * Checks the page's current state at both sizes, and saves its screenshots under `stateName`.
   * `enterState` runs at each size, for a state that a change of layout ends.
   */
  captureState: (stateName: string, enterState?: () => Promise<void>) => Promise<void>;
  /** Waits until `expectedText` is visible, and then calls `captureState`. */
  captureStateWithText: (stateName: string, expectedText: string | RegExp) => Promise<void>;
  /** Signs in, and opens `path` in the project's language. */
  openApp: (account: { email: string }, path?: string) => Promise<void>;
}

export const test = base.extend<ScreenOptions & ScreenFixtures>({
  language: ['es', { option: true }],
  phoneScheme: ['light', { option: true }],
  desktopScheme: ['light', { option: true }],
  viewport: PHONE_SIZE,

  t: async ({ language }, use) => {
    const i18n = createInstance();
    await i18n.init({
      lng: LOCALES[language],
      resources: { es: { translation: es }, en: { translation: en } },
      interpolation: { escapeValue: false },
      parseMissingKeyHandler: (key) => {
        throw new Error(`The translation key "${key}" does not exist`);
      },
    });
    await use(i18n.t);
  },

  captureState: async ({ page, language, phoneScheme, desktopScheme }, use, testInfo) => {
    const directory = `${OUTPUT_DIRECTORY}/${basename(testInfo.file, '.spec.ts')}`;
    await use(async (stateName, enterState) => {
      // The pointer would otherwise hover over whatever each layout puts under it.
      await page.mouse.move(0, 0);
      for (const [size, colorScheme] of [
        [PHONE_SIZE, phoneScheme],
        [DESKTOP_SIZE, desktopScheme],
      ] as const) {
        await base.step(`${stateName} at ${size.width}`, async () => {
          await page.emulateMedia({ colorScheme });
          await resizeViewport(page, size);
          await enterState?.();
          await saveScreenshots(page, size, `${directory}/${stateName}.${size.width}.${language}`);
          await expectNoOverflowingText(page);
          await expectNoSeriousViolations(page);
        });
      }
      await page.setViewportSize(PHONE_SIZE);
    });
  },

  captureStateWithText: async ({ page, captureState }, use) => {
    await use(async (stateName, expectedText) => {
      await expect(getText(page, expectedText).first()).toBeVisible();
      await captureState(stateName);
    });
  },

  openApp: async ({ page, server, language }, use) => {
    await use(async ({ email }, path) => {
      await signInInBrowser(page, server, email);
      if (language !== 'es') await setLanguage(page, language);
      if (path) await navigateToPath(page, path);
    });
  },
});
