import { getButton } from '../browser/support/actions.ts';
import { createPdfFile, dropFiles } from '../browser/support/capture.ts';
import { LARGE_AMOUNTS } from '../browser/support/layout.ts';
import { CLIENT, expect, EXTRACT_URL, test } from './support/receipts.ts';
import { suspendRequests } from './support/requests.ts';

const DRAFT = { awaiting: 'review', sourceType: 'pdf', extractionConfidence: 1 };

function createBatch(invoiceOverrides = {}) {
  return Promise.all(
    [1, 2, 3].map((number) =>
      createPdfFile({
        ncf: `B010000900${number}`,
        subtotal: `${number}00.00`,
        ...invoiceOverrides,
      }),
    ),
  );
}

test('an empty queue', async ({ t, openPath, captureStateWithText }) => {
  await openPath('/revision');

  await captureStateWithText('empty', t('queue.empty.title'));
});

test('a batch being read', async ({
  page,
  t,
  openPath,
  uploadFiles,
  pressButton,
  captureStateWithText,
}) => {
  await openPath('/capturar');
  await suspendRequests(page, EXTRACT_URL);
  await uploadFiles(...(await createBatch()));
  await captureStateWithText('reading', t('queue.reading'));

  await pressButton('common.back');
  await captureStateWithText('reading-home-card', t('queue.card.title', { count: 3 }));
});

test('a batch captured offline', async ({
  context,
  t,
  openPath,
  uploadFiles,
  captureStateWithText,
}) => {
  await openPath('/capturar');
  await context.setOffline(true);
  await uploadFiles(...(await createBatch()));

  await captureStateWithText('offline', t('queue.waitingForConnection'));
});

test('a batch that exceeds the quota', async ({
  page,
  t,
  openPath,
  pressButton,
  captureStateWithText,
}) => {
  await openPath('/revision', { plan: 'free', receipts: Array(4).fill({}) });
  await dropFiles(page, await createBatch());
  await page.waitForURL(/\/planes/);
  // The queue is hidden under the Paywall.
  await expect(page.getByText(t('queue.accept', { count: 1 }))).toBeAttached();
  await expect(page.getByText(t('queue.waitingForQuota', { count: 2 }))).toBeAttached();
  await pressButton('common.back');
  await captureStateWithText('no-quota', t('queue.waitingForQuota', { count: 2 }));

  await getButton(page, new RegExp(t('status.pendingExtraction')))
    .last()
    .click();
  await captureStateWithText('no-quota-review', t('errors.quota_exceeded'));
});

test('the mixed queue of an accountant', async ({
  page,
  t,
  openPath,
  pressButton,
  captureState,
}) => {
  await openPath('/revision', {
    receipts: [
      { ...DRAFT, ...LARGE_AMOUNTS, ncf: 'B0100012' },
      { ...DRAFT, printedFilerTaxId: CLIENT.taxId },
      { ...DRAFT, fieldEvidence: { itbis: { confidence: 0.5, needsReview: true } } },
      { ...DRAFT, issueDate: '2027-01-04' },
      { ...DRAFT, ncf: 'E310000004271' },
    ],
    clientReceipts: [{ ...DRAFT, ...LARGE_AMOUNTS }],
  });
  await expect(getButton(page, t('queue.move', { count: 1 }))).toBeVisible();
  await captureState('mixed');

  await pressButton('queue.move', { count: 1 });
  await page.getByRole('radio', { name: CLIENT.name }).click();
  await expect(getButton(page, t('queue.accept', { count: 2 }))).toBeVisible();
  await captureState('mixed-filtered');
});

test('accepting the clean drafts', async ({ t, openPath, pressButton, captureStateWithText }) => {
  await openPath('/revision', { receipts: [DRAFT, DRAFT] });
  await pressButton('queue.accept', { count: 2 });

  await captureStateWithText('accepted', t('queue.accepted', { count: 2 }));
});

test('stepping through uncertain drafts', async ({
  page,
  t,
  openPath,
  uploadFiles,
  pressButton,
  captureState,
  captureStateWithText,
}) => {
  await openPath('/capturar');
  await uploadFiles(
    ...(await createBatch({ ncf: null })),
    await createPdfFile({}, { password: 'secreto' }),
  );
  await expect(getButton(page, t('queue.review', { count: 4 }))).toBeVisible();
  await captureState('uncertain');

  await pressButton('queue.review', { count: 4 });
  await captureStateWithText('uncertain-review', t('review.queueTitle', { number: 1, total: 4 }));
});
