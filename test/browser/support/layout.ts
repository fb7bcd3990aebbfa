import { expect, type Page } from '@playwright/test';

export const LONG_NAME =
  'Distribuidora Nacional de Materiales Eléctricos y Ferreteros del Cibao Central SRL';

/** Receipt overrides that need the most room on screen. */
export const LARGE_AMOUNTS = {
  counterpartyName: LONG_NAME,
  amountGoods: '98765432.10',
  itbis: '17777777.78',
};

/** Runs in the page. Filter chips and tables scroll sideways, so they may pass the edge. */
function listOverflowingTexts() {
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.getBoundingClientRect().right > window.innerWidth)
    .filter((element) => !element.closest('[role="radiogroup"], [role="table"]'))
    .map((element) => element.textContent);
}

export async function expectNoOverflowingText(page: Page) {
  expect.soft(await page.evaluate(listOverflowingTexts), page.url()).toEqual([]);
}
