import { LIMITS } from '@cuadre/core';
import { getButton } from '../browser/support/actions.ts';
import {
  createPdfFile,
  dragFiles,
  dropFiles,
  holdStorageLock,
  pickFiles,
} from '../browser/support/capture.ts';
import { createPhotoFile, expect, failStorageWrites, test } from './support/receipts.ts';

const TEXT_FILE = {
  name: 'Cotizacion_materiales_electricos_y_ferreteros_diciembre_2026_version_final.docx',
  mimeType: 'application/msword',
  buffer: Buffer.from('Cotización'),
};

test('Capture on each form', async ({ page, t, openPath, captureStateWithText }) => {
  await openPath('/capturar');
  for (const form of ['606', '607', '609']) {
    await page.getByRole('radio', { name: form }).click();
    await captureStateWithText(`form-${form}`, t(`capture.formHints.${form}`));
  }
});

test('Capture offline', async ({ context, t, openPath, captureStateWithText }) => {
  await openPath('/capturar');
  await context.setOffline(true);

  await captureStateWithText('offline', t('syncStrip.offline'));
});

test('files dragged over the window', async ({ page, t, openPath, captureStateWithText }) => {
  await openPath('/capturar');
  await dragFiles(page, [await createPdfFile()]);

  await captureStateWithText('dragging', t('capture.drop.title'));
});

test('a dropped file being stored', async ({ page, t, openPath, captureStateWithText }) => {
  await openPath('/capturar');
  await holdStorageLock(page);
  await dropFiles(page, [await createPdfFile()]);

  await captureStateWithText('storing-dropped', t('capture.storing', { count: 1 }));
});

test('picked files being stored', async ({
  page,
  t,
  openPath,
  uploadFiles,
  captureStateWithText,
}) => {
  await openPath('/capturar');
  await holdStorageLock(page);
  await uploadFiles(await createPdfFile(), await createPdfFile({ ncf: 'B0100000002' }));

  await captureStateWithText('storing-picked', t('capture.storing', { count: 2 }));
});

test('a refused file', async ({ t, openPath, uploadFiles, captureStateWithText }) => {
  await openPath('/capturar');
  await uploadFiles(TEXT_FILE);

  await captureStateWithText('report-refused', t('errors.unsupported_file'));
});

test('a capture on a full disk', async ({ page, t, openPath, uploadFiles, captureState }) => {
  await openPath('/capturar');
  await failStorageWrites(page);
  await uploadFiles(await createPdfFile());

  await expect(page.getByRole('dialog')).toContainText(t('errors.storage_write_failed'));
  await captureState('report-disk-full');
});

test('a batch with captured, repeated and refused files', async ({
  page,
  t,
  openPath,
  uploadFiles,
  captureState,
}) => {
  const file = await createPdfFile();
  const corruptFile = { ...file, name: 'escaneo.pdf', buffer: Buffer.from('truncated') };
  await openPath('/capturar');
  await uploadFiles(
    file,
    file,
    await createPdfFile({ ncf: 'B0100000002' }),
    corruptFile,
    TEXT_FILE,
  );

  await expect(getButton(page, t('capture.report.continue', { count: 2 }))).toBeVisible();
  await captureState('report-batch');
});

test('too many photos for one receipt', async ({ page, t, openPath, captureStateWithText }) => {
  const limit = LIMITS.photosPerReceipt;
  await openPath('/capturar');
  await pickFiles(
    page,
    new RegExp(t('capture.longReceipt')),
    Array(limit + 1).fill(await createPhotoFile()),
  );

  await captureStateWithText('too-many-photos', t('capture.tooManyPhotos', { limit }));
});

test('too many files in one batch', async ({ t, openPath, uploadFiles, captureStateWithText }) => {
  const limit = LIMITS.filesPerBatch;
  await openPath('/capturar');
  await uploadFiles(...Array(limit + 1).fill(TEXT_FILE));

  await captureStateWithText('too-many-files', t('capture.tooManyFiles', { limit }));
});

test('files stored after leaving Capture', async ({
  page,
  t,
  openPath,
  uploadFiles,
  captureStateWithText,
}) => {
  await openPath('/capturar');
  const releaseLock = await holdStorageLock(page);
  await uploadFiles(TEXT_FILE, await createPdfFile());
  await getButton(page, t('common.back')).click();
  await releaseLock();

  await captureStateWithText(
    'stored-after-leaving',
    t('capture.storedCount', { stored: 1, total: 2 }),
  );
});

test('Capture with no quota left', async ({ t, openPath, captureStateWithText }) => {
  await openPath('/capturar', { plan: 'free', receipts: Array(5).fill({}) });

  await captureStateWithText('no-quota', t('errors.quota_exceeded'));
});
