import type { Page } from '@playwright/test';

/** Playwright's `page.clock` breaks UTCDateMini, which needs the native `Date.prototype`. */
export async function setToday(page: Page, day: string) {
  await page.addInitScript(
    (offsetMs) => {
      globalThis.Date = new Proxy(Date, {
        construct: (target, values, subclass) =>
          Reflect.construct(target, values.length > 0 ? values : [Date.now() + offsetMs], subclass),
      });
    },
    Date.parse(`${day}T15:00:00Z`) - Date.now(),
  );
}
