import { getButton, seedReceipts } from '../browser/support/actions.ts';
import { createAccountant } from './support/accounts.ts';
import { test } from './support/fixtures.ts';

test('Clients with none', async ({ server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccountant(server, 0), '/clientes');

  await captureStateWithText('empty', t('clients.emptyTitle'));
});

test('Clients at the limit', async ({ page, server, t, openApp, captureStateWithText }) => {
  const account = await createAccountant(server, 15);
  await seedReceipts(account, Array(100).fill({ businessId: account.clientIds[0] }));
  await openApp(account, '/clientes');
  await captureStateWithText('full', '100/100');

  await getButton(page, t('clients.add')).click();
  await captureStateWithText('limit', t('clients.limitReached', { clientLimit: 15 }));
});

test('Clients after a downgrade', async ({ server, t, openApp, captureStateWithText }) => {
  const account = await createAccountant(server, 3);
  await server.setPlan(account.email, 'free');
  await openApp(account, '/clientes');

  await captureStateWithText('downgraded', t('clients.planRequired'));
});
