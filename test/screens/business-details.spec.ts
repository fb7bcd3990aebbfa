import { randomUUID } from 'node:crypto';
import { getButton } from '../browser/support/actions.ts';
import { fillFields } from '../browser/support/capture.ts';
import { createAccountant, createLongNamedAccount } from './support/accounts.ts';
import { test } from './support/fixtures.ts';

test("editing the user's own business", async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  const account = await createLongNamedAccount(server);
  await openApp(account, `/negocio/${account.businessId}`);
  await captureStateWithText('own', t('businessDetails.title'));

  await fillFields(page, { [t('business.taxId')]: '1309' });
  await getButton(page, t('common.back')).click();
  await captureStateWithText('unsaved', t('unsavedForm.message'));
});

test('adding a client', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createLongNamedAccount(server, 'accountant'), '/clientes');
  await getButton(page, t('clients.add')).click();
  await captureStateWithText('new', t('clients.newTitle'));

  await fillFields(page, {
    [t('business.name')]: 'Vivero El Samán SRL',
    [t('business.taxId')]: '130999996',
  });
  await getButton(page, t('clients.save')).click();
  await captureStateWithText('repeated-tax-id', t('clients.repeatedTitle'));

  await getButton(page, t('clients.repeatedAction')).click();
  await captureStateWithText('added', t('clients.added'));
});

test('adding a client at the limit', async ({ server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccountant(server, 15), '/negocio');

  await captureStateWithText('new-at-limit', t('clients.limitReached', { clientLimit: 15 }));
});

test('deleting a client', async ({ page, server, t, openApp, captureStateWithText }) => {
  const account = await createAccountant(server, 1);
  await openApp(account, `/negocio/${account.clientIds[0]}`);
  await captureStateWithText('client', t('clients.open'));

  await getButton(page, t('clients.delete')).click();
  await captureStateWithText('delete', t('clients.deleteMessage'));
});

test('a business that does not exist', async ({ server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccountant(server, 0), `/negocio/${randomUUID()}`);

  await captureStateWithText('not-found', t('errors.not_found'));
});
