import type { Page } from '@playwright/test';

export async function setToday(page: Page, day: string) {
  await page.clock.setSystemTime(`${day}T15:00:00Z`);
}
