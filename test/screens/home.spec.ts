import { createAccount } from '../api/support/api-client.ts';
import { getButton, seedReceipts } from '../browser/support/actions.ts';
import { LARGE_AMOUNTS, LONG_NAME } from '../browser/support/layout.ts';
import { createAccountant, createLongNamedAccount, fileZeroReturn } from './support/accounts.ts';
import { setToday } from './support/clock.ts';
import { test } from './support/fixtures.ts';

const SALE = { form: '607', amountGoods: '42000.00', itbis: '7560.00' };
const PURCHASE = { amountGoods: '18500.00', itbis: '3330.00' };
const CONSUMER_PURCHASE = { ncf: 'E320000000123' };
const NOVEMBER = { period: '202611', issueDate: '2026-11-10' };

test('Home with no receipts', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccount(server));
  await captureStateWithText('empty', t('home.emptyTitle'));

  await getButton(page, new RegExp(`^${t('period.label')}:`)).click();
  await captureStateWithText('period-sheet', t('period.choose'));

  await getButton(page, t('period.nextYear')).click();
  await captureStateWithText('period-sheet-next-year', /^2027$/);
});

test('Home with a history', async ({ page, server, t, openApp, captureStateWithText }) => {
  const account = await createAccount(server, 'pro');
  await seedReceipts(account, [
    SALE,
    PURCHASE,
    CONSUMER_PURCHASE,
    { ...SALE, ...NOVEMBER },
    NOVEMBER,
    { ...PURCHASE, period: '202609', issueDate: '2026-09-10' },
  ]);
  await openApp(account);
  await captureStateWithText('full', t('home.estimate.due'));

  await page.getByRole('radio', { name: t('period.months.10') }).click();
  await captureStateWithText('chart-selection', 'RD$ 180.00');
});

test('Home with errors and large amounts', async ({ server, t, openApp, captureStateWithText }) => {
  await openApp(
    await createLongNamedAccount(server, 'accountant', [
      { ...LARGE_AMOUNTS, amountGoods: '398765432.10', itbis: '71777777.78' },
      { ...LARGE_AMOUNTS, ...CONSUMER_PURCHASE },
      { ...LARGE_AMOUNTS, form: '607', itbisWithheld: '5333333.33', paymentDate: '2026-12-20' },
      { form: '609', ncf: null, amountForeign: '1234567.00', exchangeRate: '59.1000' },
      { ncf: 'B0100012' },
      { form: '607', awaiting: 'review' },
    ]),
  );

  await captureStateWithText('errors', t('home.estimate.credit'));
});

for (const [stateName, receiptCount] of [
  ['low', 4],
  ['exhausted', 5],
]) {
  test(`Home with its quota ${stateName}`, async ({ server, t, openApp, captureStateWithText }) => {
    await openApp(await createLongNamedAccount(server, 'free', Array(receiptCount).fill({})));

    await captureStateWithText(`quota-${stateName}`, t(`home.quota.${stateName}`, { count: 1 }));
  });
}

test('Home while last month is due', async ({ page, server, t, openApp, captureStateWithText }) => {
  await setToday(page, '2027-01-08');
  await openApp(await createLongNamedAccount(server, 'free', [SALE]));
  await getButton(page, t('period.nextMonth')).click();

  const period = `${t('period.months.11')} 2026`;
  await captureStateWithText('due-month', t('home.dueMonthTitle', { period }));
});

for (const [deadline, today] of [
  ['today', '2027-01-15'],
  ['past', '2027-01-16'],
]) {
  test(`Home when the deadline is ${deadline}`, async ({
    page,
    server,
    t,
    openApp,
    captureStateWithText,
  }) => {
    await setToday(page, today);
    await openApp(await createLongNamedAccount(server, 'free', [SALE]));

    await captureStateWithText(
      `deadline-${deadline}`,
      t(`deadline.${deadline}`, { date: '15/01/2027' }),
    );
  });
}

test('Home once the month is filed', async ({ server, t, openApp, captureStateWithText }) => {
  const account = await createLongNamedAccount(server, 'free', [CONSUMER_PURCHASE]);
  await fileZeroReturn(account, account.businessId);
  await openApp(account);

  await captureStateWithText('filed', t('deadline.filed'));
});

test('the business switcher', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccountant(server, 15));
  await getButton(page, new RegExp(`^${t('home.switchBusiness')}`)).click();
  await captureStateWithText('switcher', LONG_NAME);

  await page.getByPlaceholder(t('common.search')).fill('zzz');
  await captureStateWithText('switcher-no-results', t('common.noResults'));
});

test("a client's Home after a downgrade", async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  const account = await createAccountant(server, 2);
  await server.setPlan(account.email, 'free');
  await openApp(account);
  await getButton(page, new RegExp(`^${t('home.switchBusiness')}`)).click();
  await captureStateWithText('switcher-short', LONG_NAME);

  await page.getByRole('radio', { name: LONG_NAME }).click();
  await captureStateWithText('downgraded', t('clients.planRequired'));
});
