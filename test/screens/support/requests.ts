import { ERROR_STATUS, type ErrorCode } from '@cuadre/core';
import type { Page } from '@playwright/test';

/** Leaves the matching requests unanswered. */
export async function suspendRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, () => undefined);
}

/** Answers the matching requests with the API's error `code`. */
export async function failRequests(page: Page, urlPattern: string, code: ErrorCode) {
  await page.route(urlPattern, (route) =>
    route.fulfill({ status: ERROR_STATUS[code], json: { code, message: code } }),
  );
}
