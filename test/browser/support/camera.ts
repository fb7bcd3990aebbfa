import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Fixtures, Page, PlaywrightWorkerOptions } from '@playwright/test';
import sharp from 'sharp';
import { createInvoice, createInvoicePhoto } from '../../fixtures/index.ts';
import { getChromiumLaunchOptions } from './chromium.ts';

/** Launches Chromium with a camera that shows an invoice, and that denies unless it is granted. */
export const FAKE_CAMERA_FIXTURES: Fixtures<object, object, object, PlaywrightWorkerOptions> = {
  // Chromium plays a single JPEG as an endless video.
  launchOptions: [
    async ({ launchOptions }, use) => {
      const directory = await mkdtemp(join(tmpdir(), 'cuadre-camera-'));
      const feedPath = join(directory, 'invoice.mjpeg');
      // A frame with an odd width or height decodes as black.
      await sharp(await createInvoicePhoto(createInvoice()))
        .resize(1200, 1600, { fit: 'contain' })
        .jpeg({ quality: 92 })
        .toFile(feedPath);
      await use({
        ...launchOptions,
        ...getChromiumLaunchOptions([
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${feedPath}`,
          '--deny-permission-prompts',
        ]),
      });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
};

export async function waitForPreview(page: Page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}
