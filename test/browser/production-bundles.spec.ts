import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { WEB_ROOTS } from './support/fixtures.ts';

const BACKEND_OUTPUT_DIRECTORY = join(WEB_ROOTS.production, '../../../backend/dist');

/** Text that occurs only in the billing stand-in, the test logins and the fixtures. */
const TOOLING_MARKERS = ['cuadre-dev-purchase', 'cuadre.test', 'Los Almendros', 'smtp-server'];

async function findToolingMarkers(outputDirectory: string) {
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const scripts = await Promise.all(
    fileNames
      .filter((name) => name.endsWith('.js'))
      .map((name) => readFile(join(outputDirectory, name), 'utf8')),
  );
  expect(scripts).not.toHaveLength(0);
  return TOOLING_MARKERS.filter((marker) => scripts.some((script) => script.includes(marker)));
}

test('the dev bundle holds the billing stand-in', async () => {
  expect(await findToolingMarkers(WEB_ROOTS.dev)).toContain('cuadre-dev-purchase');
});

test("the app's production bundle holds nothing from dev/ or test/", async () => {
  expect(await findToolingMarkers(WEB_ROOTS.production)).toEqual([]);
});

test("the server's production bundle holds nothing from dev/ or test/", async () => {
  expect(await findToolingMarkers(BACKEND_OUTPUT_DIRECTORY)).toEqual([]);
});
