import sharp from 'sharp';
import { getButton, getText, getTextbox, navigateToPath } from '../browser/support/actions.ts';
import { createPdfFile, pickFiles } from '../browser/support/capture.ts';
import { COMPANIES, createEcfXml, createInvoice } from '../fixtures/index.ts';
import { CLIENT, createPhotoFile, expect, EXTRACT_URL, test } from './support/receipts.ts';
import { failRequests, suspendRequests } from './support/requests.ts';

function createReadField(value, y, needsReview) {
  const box = { page: 0, x: 0.25, y, width: 0.5, height: 0.03 };
  return { value, needsReview, box, confidence: needsReview ? 0.5 : 0.99 };
}

/** Fixed, because the reader's uncertainty about a photo changes as the reader improves. */
const UNCERTAIN_READING = {
  confidence: 0.5,
  notices: [],
  pages: [{ rotation: 0 }],
  fields: {
    issuerName: createReadField(COMPANIES.hardwareStore.name, 0.08, false),
    issuerTaxId: createReadField('130999016', 0.23, true),
    ncf: createReadField('B0100004271', 0.3, true),
    subtotal: createReadField('1000.00', 0.7, false),
    itbis: createReadField('130.00', 0.74, true),
    total: createReadField('1180.00', 0.78, false),
  },
};

function waitForImage(page, t) {
  return page
    .getByRole('img', { name: t('review.viewer.image') })
    .first()
    .waitFor();
}

/** Overwrites every file of the browser's archive with `bytes`, or deletes it for null. */
function replaceArchivedFiles(page, bytes) {
  return page.evaluate(async (content) => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('cuadre'));
    const store = database.transaction('files', 'readwrite').objectStore('files');
    for (const path of await waitForResult(store.getAllKeys())) {
      if (content) store.put(Uint8Array.from(content), path);
      else store.delete(path);
    }
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  }, bytes);
}

test.describe('a captured purchase', () => {
  test.beforeEach(({ openPath }) => openPath('/capturar'));

  test('while it is read', async ({ page, t, uploadFiles, pressButton, captureStateWithText }) => {
    await suspendRequests(page, EXTRACT_URL);
    await uploadFiles(await createPhotoFile());
    await waitForImage(page, t);
    await captureStateWithText('reading-photo', t('review.reading.message'));

    await pressButton('review.reading.enterManually');
    await captureStateWithText('reading-typing', t('review.reading.typingKept'));
  });

  test('while its PDF is read', async ({ page, t, uploadFiles, captureStateWithText }) => {
    await suspendRequests(page, EXTRACT_URL);
    await uploadFiles(await createPdfFile());

    await captureStateWithText('reading-pdf', t('review.reading.message'));
  });

  test('offline', async ({ page, context, t, uploadFiles, captureStateWithText }) => {
    await context.setOffline(true);
    await uploadFiles(await createPhotoFile());

    await waitForImage(page, t);
    await captureStateWithText('pending-offline', t('review.reading.offline'));
  });

  test('after a failed reading', async ({ page, t, uploadFiles, captureState }) => {
    await failRequests(page, EXTRACT_URL, 'extraction_failed');
    await uploadFiles(await createPhotoFile());

    await expect(getButton(page, t('review.reading.retry'))).toBeVisible();
    await waitForImage(page, t);
    await captureState('failed');
  });

  test('with a password', async ({ t, uploadFiles, captureStateWithText }) => {
    await uploadFiles(await createPdfFile({}, { password: 'secreto' }));

    await captureStateWithText('failed-password', t('errors.password_protected'));
  });

  test('whose photo shows no invoice', async ({ page, t, uploadFiles, captureState }) => {
    const wall = sharp({ create: { width: 600, height: 800, channels: 3, background: 'tan' } });
    await uploadFiles({
      name: 'pared.jpg',
      mimeType: 'image/jpeg',
      buffer: await wall.jpeg().toBuffer(),
    });

    await expect(getButton(page, t('review.reading.retake'))).toBeVisible();
    await waitForImage(page, t);
    await captureState('failed-no-invoice');
  });

  test('read from a clean PDF', async ({
    page,
    t,
    uploadFiles,
    pressButton,
    captureStateWithText,
  }) => {
    await uploadFiles(await createPdfFile());
    await waitForImage(page, t);
    await captureStateWithText('clean-pdf', t('review.summary.clean'));

    await pressButton('review.discard.action');
    await captureStateWithText('discard', t('review.discard.title'));
  });

  test('read from an e-CF', async ({ t, uploadFiles, captureStateWithText }) => {
    const buffer = createEcfXml(
      createInvoice({ ncf: 'E310000004271', issuer: CLIENT, subtotal: '98765432.10' }),
    );
    await uploadFiles({ name: 'ecf.xml', mimeType: 'text/xml', buffer });

    await captureStateWithText('clean-xml', t('review.summary.clean'));
  });

  test('with uncertain fields', async ({
    page,
    t,
    uploadFiles,
    pressButton,
    captureState,
    captureStateWithText,
  }) => {
    await page.route(EXTRACT_URL, (route) => route.fulfill({ json: UNCERTAIN_READING }));
    await uploadFiles(await createPhotoFile({}, { isDegraded: true }));
    await captureStateWithText('uncertain', t('review.confidence.low'));

    await pressButton('review.summary.check', { labels: '' });
    await expect(page.getByRole('img', { name: t('review.viewer.highlight') })).toBeVisible();
    await captureState('uncertain-focused');
  });

  test('that is a proforma', async ({ page, t, uploadFiles, captureStateWithText }) => {
    await uploadFiles(await createPdfFile({ ncf: null }));

    await waitForImage(page, t);
    await captureStateWithText('proforma', t('review.notices.notFiscalDocument'));
  });

  test('that the business issued', async ({
    page,
    t,
    uploadFiles,
    pressButton,
    captureStateWithText,
  }) => {
    await uploadFiles(await createPdfFile({ issuer: COMPANIES.buyer, buyer: COMPANIES.stationer }));
    await waitForImage(page, t);
    await captureStateWithText('move-form', t('review.move.toForm', { form: '607' }));

    await pressButton('review.move.toForm', { form: '607' });
    await captureStateWithText('move-done', t('review.move.done', { destination: '607' }));
  });

  test('of several photos, in the viewer', async ({ page, t, pressButton, captureState }) => {
    const photos = [await createPhotoFile(), await createPhotoFile({}, { rotation: 4 })];
    await pickFiles(page, new RegExp(t('capture.longReceipt')), photos);
    await expect(getTextbox(page, 'NCF')).toHaveValue('B0100004271');
    await captureState('clean-photo');

    await pressButton('review.viewer.expand');
    await expect(getButton(page, t('review.viewer.nextPage'))).toBeVisible();
    await captureState('viewer');
  });

  test('that is saved and captured again', async ({
    page,
    t,
    uploadFiles,
    pressButton,
    captureStateWithText,
  }) => {
    const file = await createPdfFile();
    await uploadFiles(file);
    await pressButton('common.save');
    await captureStateWithText('saved-toast', t('review.saved', { destination: '606' }));

    await navigateToPath(page, '/capturar');
    await uploadFiles(file);
    await waitForImage(page, t);
    await captureStateWithText('saved-captured-again', t('capture.duplicateOpened'));
  });

  for (const [stateName, bytes, messageKey] of [
    ['file-missing', null, 'review.file.missing'],
    ['file-corrupt', [0], 'review.viewer.loadFailed'],
  ]) {
    test(`in the state ${stateName}`, async ({ page, t, uploadFiles, captureState }) => {
      await uploadFiles(await createPdfFile());
      await getText(page, t('review.summary.clean')).waitFor();
      await replaceArchivedFiles(page, bytes);
      await page.reload();

      await getText(page, t(messageKey)).scrollIntoViewIfNeeded();
      await expect(getText(page, t(messageKey))).toBeInViewport();
      await captureState(stateName);
    });
  }
});

test("a captured purchase of an accountant's client", async ({
  page,
  t,
  openPath,
  uploadFiles,
  captureStateWithText,
}) => {
  await openPath('/capturar', { clientReceipts: [] });
  await uploadFiles(await createPdfFile({ buyer: COMPANIES.restaurant, issueDate: '2027-01-04' }));

  await waitForImage(page, t);
  await captureStateWithText(
    'move-business-and-period',
    t('review.move.toBusiness', { business: CLIENT.name }),
  );
});

test('a move to a client with no quota', async ({
  t,
  openReceipt,
  pressButton,
  captureStateWithText,
}) => {
  await openReceipt({ printedFilerTaxId: CLIENT.taxId }, { clientReceipts: Array(100).fill({}) });

  await pressButton('review.move.toBusiness', { business: CLIENT.name });

  await captureStateWithText('move-refused', t('errors.quota_exceeded'));
});

test('a captured payment abroad', async ({ page, t, openPath, uploadFiles, captureState }) => {
  const issuer = { name: 'Harbor Lane Hosting LLC', taxId: '93-1234567' };
  await openPath('/capturar?form=609');
  await uploadFiles(
    await createPdfFile({ issuer, currency: 'USD', itbis: '0.00' }, { layout: 'foreign' }),
  );

  await expect(getTextbox(page, t('review.fields.exchangeRate'))).toHaveValue('59.10');
  await waitForImage(page, t);
  await captureState('foreign-pdf');
});
