import { getButton, getText, openHome } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ entry: 'dev' });

async function openPaywall(page, server) {
  const { client } = await openHome(page, server, { receipts: [{}, {}, {}, {}, {}] });
  await getButton(page, 'Capturar').click();
  return { getServerPlan: async () => (await client.get('/me')).body.user.plan };
}

async function subscribeWithOutcome(page, outcome) {
  await page.evaluate((value) => (globalThis.purchaseOutcome = value), outcome);
  await getButton(page, 'Suscribirme a Pro').click();
}

test('buying a plan raises the quota', async ({ page, server }) => {
  const { getServerPlan } = await openPaywall(page, server);

  await page.getByRole('radio', { name: /^Negocio/ }).click();
  await getButton(page, 'Suscribirme a Negocio').click();
  await getButton(page, 'Seguir con el plan Negocio').click();

  await expect(getText(page, '5/300')).toBeVisible();
  expect(await getServerPlan()).toBe('business');
});

test('a purchase that does not complete is explained and grants nothing', async ({
  page,
  server,
}) => {
  const { getServerPlan } = await openPaywall(page, server);
  const expectedMessages = {
    canceled: 'No se te cobró nada',
    failed: 'La tienda no pudo completarlo',
    pending: 'Tu pago está pendiente',
  };

  for (const [outcome, message] of Object.entries(expectedMessages)) {
    await subscribeWithOutcome(page, outcome);
    await expect(getText(page, message)).toBeVisible();
  }

  expect(await getServerPlan()).toBe('free');
});

test('restoring activates a purchase that never reached the server', async ({ page, server }) => {
  const { getServerPlan } = await openPaywall(page, server);
  await page.route('**/purchases', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Suscribirme a Pro').click();
  await expect(getText(page, 'No pudimos confirmar tu compra')).toBeVisible();

  await page.getByRole('alert').getByRole('button', { name: 'Restaurar compras' }).click();

  await expect(getText(page, 'Tu plan Pro está activo')).toBeVisible();
  expect(await getServerPlan()).toBe('pro');
});
