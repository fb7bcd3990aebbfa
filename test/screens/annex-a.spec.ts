import { getButton, getText } from '../browser/support/actions.ts';
import { LARGE_AMOUNTS } from '../browser/support/layout.ts';
import { expect, test } from './support/month.ts';

const MIXED_PURCHASE = { amountServices: '500.00', itbis: '270.00' };
const BOX_BY_ACTIVITY = { both: 51, goods: 50, services: 51, partlyExempt: 53, exempt: 45 };

test('Annex A with no purchases', async ({ page, t, openMonth, captureState }) => {
  await openMonth('/anexo-a');

  await expect(getText(page, t('annexA.emptyTitle'))).toBeVisible();
  await captureState('empty');
});

for (const [sells, box] of Object.entries(BOX_BY_ACTIVITY)) {
  test(`Annex A when sells is "${sells}"`, async ({ page, t, openMonth, captureState }) => {
    await openMonth('/anexo-a', { sells, receipts: [MIXED_PURCHASE, {}] });

    await expect(page.getByRole('group', { name: t('annexA.box', { box }) })).toBeVisible();
    await captureState(`sells-${sells}`);
  });
}

test('Annex A with every box and left-out reason', async ({ page, t, openMonth, captureState }) => {
  const receipts = [
    ...Array(6).fill(LARGE_AMOUNTS),
    { ...LARGE_AMOUNTS, amountGoods: '0.00', amountServices: LARGE_AMOUNTS.amountGoods },
    { ...LARGE_AMOUNTS, itbisUse: 'exports' },
    { ...LARGE_AMOUNTS, itbisUse: 'proportional' },
    { ...LARGE_AMOUNTS, itbisUse: 'cost' },
    { ncf: 'E320000000123' },
    { ncf: 'B0400000117', modifiedNcf: 'B0100900009', modifiedIssueDate: '2026-10-01' },
    { awaiting: 'review' },
    { ncf: 'B0100012' },
  ];
  await openMonth('/anexo-a', { receipts });

  await expect(getText(page, t('annexA.incomplete', { count: 2 }))).toBeVisible();
  await captureState('all-boxes');

  await getButton(page, t('pagedRows.showMore', { count: 1 })).click();
  await getText(page, t('annexA.limits')).scrollIntoViewIfNeeded();
  await captureState('all-boxes-end');
});
