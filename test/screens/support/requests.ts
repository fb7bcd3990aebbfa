import { ERROR_STATUS, type ErrorCode } from '@cuadre/core';
import type { Page } from '@playwright/test';

/** Leaves the matching requests unanswered until the returned function is called. */
export async function suspendRequests(page: Page, urlPattern: string) {
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  await page.route(urlPattern, (route) => resumed.then(() => route.continue()));
  return resume;
}

/** Answers the matching requests with the API's error `code`. */
export async function failRequests(page: Page, urlPattern: string, code: ErrorCode) {
  await page.route(urlPattern, (route) =>
    route.fulfill({ status: ERROR_STATUS[code], json: { code, message: code } }),
  );
}
