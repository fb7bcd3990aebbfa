import type { Page } from '@playwright/test';

/** Playwright's `page.clock` breaks subclasses of Date, on which the date arithmetic depends. */
export async function setToday(page: Page, day: string) {
  await page.addInitScript(
    (offsetMs) => {
      globalThis.Date = class extends Date {
        constructor(...values) {
          super(...(values.length > 0 ? values : [Date.now() + offsetMs]));
        }
      };
    },
    Date.parse(`${day}T15:00:00Z`) - Date.now(),
  );
}
