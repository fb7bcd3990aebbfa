import { getUsageCount } from '../api/support/api-client.ts';
import {
  expectNoSeriousViolations,
  getButton,
  getText,
  getTextbox,
  openFormList,
  openHome,
} from './support/actions.ts';
import { captureDocuments, createPdfFile } from './support/capture.ts';
import { expect, test } from './support/fixtures.ts';

/** Lists the paths in the browser's file archive. */
function listArchivePaths(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('cuadre'));
    return waitForResult(database.transaction('files').objectStore('files').getAllKeys());
  });
}

test('acceptance 9: a saved PDF is archived under its name, and its temporary file is gone', async ({
  page,
  server,
}) => {
  const { businessId } = await openHome(page, server);
  await captureDocuments(page, [await createPdfFile()]);
  await getButton(page, 'Guardar').click();
  await openFormList(page, '606');
  await getButton(page, /B0100004271/)
    .first()
    .click();

  const expectedPath = `receipts/${businessId}/202612/202612_606_B0100004271_130999015.pdf`;
  await expect(getText(page, expectedPath)).toBeVisible();
  await expect(getButton(page, 'Abrir')).toBeVisible();
  expect((await listArchivePaths(page)).filter((path) => path.endsWith('.pdf'))).toEqual([
    expectedPath,
  ]);
});

test('focusing a field highlights where it was read from', async ({ page, server }) => {
  await openHome(page, server);
  await captureDocuments(page, [await createPdfFile()]);
  await getTextbox(page, 'ITBIS').focus();

  await expect(page.getByRole('img', { name: 'Lugar de donde se leyó el dato' })).toBeInViewport({
    ratio: 0.99,
  });
  await expectNoSeriousViolations(page);
});

test('discarding a draft deletes its file', async ({ page, server }) => {
  await openHome(page, server);
  await captureDocuments(page, [await createPdfFile()]);
  await getButton(page, 'Descartar').click();
  await getButton(page, 'Descartar factura').click();

  await expect(getButton(page, 'Capturar')).toBeVisible();
  expect(await listArchivePaths(page)).toEqual([]);
});

const UNREADABLE_PDFS = {
  locked: () => createPdfFile({}, { password: 'secreto' }),
  corrupt: async () => ({ ...(await createPdfFile()), buffer: Buffer.from('%PDF-1.7\ntruncated') }),
};

for (const [kind, createFile] of Object.entries(UNREADABLE_PDFS)) {
  test(`a ${kind} PDF is reported as unreadable and uses no quota`, async ({ page, server }) => {
    const { client, businessId } = await openHome(page, server);
    await captureDocuments(page, [await createFile()]);

    await expect(getText(page, /^No se puede leer el archivo/)).toBeVisible();
    expect(await getUsageCount(client, businessId)).toBe(0);
  });
}

test('Review opens empty after two failed retries', async ({ page, server }) => {
  await openHome(page, server);
  let attemptCount = 0;
  await page.route(/\/extract\b/, (route) => {
    attemptCount += 1;
    return route.fulfill({
      status: 502,
      json: { code: 'extraction_failed', message: 'Reader crashed' },
    });
  });
  await captureDocuments(page, [await createPdfFile()]);

  await expect(getText(page, /^No pudimos leer la factura/)).toBeVisible();
  await expect(getTextbox(page, 'NCF')).toBeEmpty();
  expect(attemptCount).toBe(3);
});

test('capturing the same file twice opens the existing receipt', async ({ page, server }) => {
  const { client, businessId } = await openHome(page, server);
  const file = await createPdfFile();
  await captureDocuments(page, [file]);
  await getButton(page, 'Guardar').click();
  await captureDocuments(page, [file]);

  await expect(getText(page, /^Ya habías capturado ese archivo/)).toBeVisible();
  await expect(getTextbox(page, 'NCF')).toHaveValue('B0100004271');
  expect(await getUsageCount(client, businessId)).toBe(1);
});
