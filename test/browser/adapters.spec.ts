import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import sharp, { type Sharp } from 'sharp';
import { waitForDownload } from './support/actions.ts';
import type * as Adapters from './support/adapters-entry.ts';
import { expect, test } from './support/fixtures.ts';

declare const adapters: typeof Adapters;

let adaptersScript: string;

test.beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('support/adapters-entry.ts', import.meta.url))],
    bundle: true,
    external: ['heic-to'],
    globalName: 'adapters',
    write: false,
  });
  adaptersScript = outputFiles[0].text;
});

test.beforeEach(async ({ page }) => {
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '<input>' }));
  await page.goto('https://cuadre.test');
  await page.addScriptTag({ content: adaptersScript });
});

async function convertToJpeg(page: Page, image: Sharp) {
  const uri = `data:;base64,${(await image.toBuffer()).toString('base64')}`;
  const bytes = await page.evaluate((file) => adapters.pickedFiles.convertToJpeg(file), { uri });
  return sharp(bytes);
}

test('the storage reads by prefix what was written and not deleted', async ({ page }) => {
  const entries = await page.evaluate(async () => {
    await adapters.storage.writeKeys(Object.entries({ 'a:1': '1', 'a:2': '2', 'b:1': '3' }));
    await adapters.storage.writeKeys([['a:1', null]]);
    return adapters.storage.readPrefixes(['a:']);
  });
  expect(entries).toEqual([['a:2', '2']]);
});

test('the archive keeps both files when a move would overwrite one', async ({ page }) => {
  const result = await page.evaluate(async () => {
    const { archive } = adapters;
    await archive.writeFile('first.pdf', Uint8Array.of(1));
    await archive.writeFile('second.pdf', Uint8Array.of(2));
    const errorName = await archive.moveFile('first.pdf', 'second.pdf').catch(({ name }) => name);
    return [
      errorName,
      ...(await archive.readFile('first.pdf')),
      ...(await archive.readFile('second.pdf')),
    ];
  });
  expect(result).toEqual(['ConstraintError', 1, 2]);
});

test("a large photo is turned upright and scaled to the reader's size", async ({ page }) => {
  const photo = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'gray' } });
  const converted = await convertToJpeg(page, photo.withMetadata({ orientation: 6 }).jpeg());
  expect(await converted.metadata()).toMatchObject({ format: 'jpeg', width: 1732, height: 2309 });
});

test('a transparent image gets a white background', async ({ page }) => {
  const image = sharp({ create: { width: 8, height: 8, channels: 4, background: 'transparent' } });
  const converted = await convertToJpeg(page, image.png());
  expect(new Set(await converted.raw().toBuffer())).toEqual(new Set([255]));
});

test('a stream is downloaded whole under its exact name', async ({ page }) => {
  const download = await waitForDownload(page, () =>
    page.evaluate(() => {
      async function* generateChunks() {
        yield Uint8Array.of(1, 2);
        yield Uint8Array.of(3);
      }
      return adapters.sharing.shareFile({
        fileName: 'Paquete.ZIP',
        mimeType: 'application/zip',
        content: generateChunks(),
      });
    }),
  );
  expect(download).toEqual({ fileName: 'Paquete.ZIP', content: Buffer.of(1, 2, 3) });
});

test('only a shortcut with a modifier fires while the user types', async ({ page }) => {
  const firedShortcuts = await page.evaluateHandle(() => {
    const names: string[] = [];
    adapters.keyboardShortcuts.subscribe({ key: 's' }, () => names.push('plain'));
    adapters.keyboardShortcuts.subscribe({ key: 's', control: true }, () => names.push('control'));
    return names;
  });
  await page.getByRole('textbox').press('s');
  await page.getByRole('textbox').press('Control+s');
  expect(await firedShortcuts.jsonValue()).toEqual(['control']);
});
