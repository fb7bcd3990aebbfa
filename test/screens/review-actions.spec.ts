import { getField, getText, getTextbox } from '../browser/support/actions.ts';
import { expect, failStorageWrites, test } from './support/receipts.ts';

for (const form of ['606', '607', '609']) {
  test(`a blank manual entry on the ${form}`, async ({
    t,
    openPath,
    pressButton,
    captureStateWithText,
  }) => {
    await openPath(`/capturar?form=${form}`);
    await pressButton('capture.manual');

    await captureStateWithText(`manual-${form}`, t('review.newTitle'));
  });
}

test.describe('saving a manual entry', () => {
  test.beforeEach(async ({ openPath, pressButton }) => {
    await openPath('/capturar');
    await pressButton('capture.manual');
  });

  test('that is blank', async ({ t, pressButton, captureStateWithText }) => {
    await pressButton('common.save');

    await captureStateWithText('save-blank', t('review.nothingToSave'));
  });

  test('with errors, in another month', async ({ page, t, pressButton, captureStateWithText }) => {
    await getTextbox(page, t('review.fields.issueDate')).fill('04/01/2027');
    await pressButton('review.move.toPeriod', { period: '' });
    await getText(page, t('review.move.done', { destination: '606' })).waitFor();
    await pressButton('common.save');

    await captureStateWithText('save-with-errors', t('review.savedWithErrors', { count: 3 }));
  });
});

test('text that does not parse', async ({
  page,
  t,
  openReceipt,
  pressButton,
  captureStateWithText,
}) => {
  const label = t('review.fields.issueDate');
  await openReceipt();
  await getTextbox(page, label).fill('31/02/2026');
  await pressButton('common.back');
  await captureStateWithText('unparsable-exit', t('review.leave.unparsable', { label }));

  await pressButton('common.cancel');
  await pressButton('common.done');
  await expect(getField(page, label).getByRole('alert')).toBeInViewport({ ratio: 1 });
  await captureStateWithText('unparsable', t('review.fixFieldFirst', { label }));
});

test('an edit on a full disk', async ({
  page,
  t,
  openReceipt,
  pressButton,
  captureState,
  captureStateWithText,
}) => {
  await openReceipt();
  await failStorageWrites(page);
  await getTextbox(page, 'ITBIS').fill('90');
  await expect(page.getByRole('alert')).toHaveText(t('errors.storage_write_failed'));
  await captureState('disk-full');

  await pressButton('common.back');
  await captureStateWithText('disk-full-exit', t('review.leave.writeFailed'));
});

test('deleting a saved receipt', async ({ t, openReceipt, pressButton, captureStateWithText }) => {
  await openReceipt();
  await pressButton('common.delete');

  await captureStateWithText('delete', t('deleteReceipts.title', { count: 1 }));
});

test('an unknown receipt', async ({ t, openPath, captureStateWithText }) => {
  await openPath(`/facturas/${crypto.randomUUID()}`);

  await captureStateWithText('unknown', t('review.notFound.title'));
});
