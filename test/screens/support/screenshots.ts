import type { Page, ViewportSize } from '@playwright/test';

const MAX_SCREENSHOT_HEIGHT = 2400;

export async function resizeViewport(page: Page, size: ViewportSize) {
  await page.setViewportSize(size);
  // React renders the new size in one frame, and the components that measure themselves in the next.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Runs in the page. Returns how far the open dialog, or else the screen, can scroll. */
function measureScrollRange() {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
  const scrollers = [...root.querySelectorAll('*')].filter(
    (element) =>
      element === document.scrollingElement || getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** Saves the viewport and, when the content scrolls, a taller `.full.png` that shows the rest. */
export async function saveScreenshots(page: Page, size: ViewportSize, pathPrefix: string) {
  await page.screenshot({ path: `${pathPrefix}.png` });

  const scrollRange = await page.evaluate(measureScrollRange);
  if (scrollRange === 0) return;
  const height = Math.min(size.height + scrollRange, MAX_SCREENSHOT_HEIGHT);
  await resizeViewport(page, { ...size, height });
  await page.screenshot({ path: `${pathPrefix}.full.png` });
  await resizeViewport(page, size);
}
