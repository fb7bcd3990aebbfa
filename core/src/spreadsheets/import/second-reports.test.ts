import { expect, test } from 'vitest';
import { createPurchase, MONTH } from '../../../../test/filings/records.ts';
import { importFile, previewFile } from '../../../../test/spreadsheets/support.ts';
import { annexA, prepareFiling } from '../../filings/index.ts';

const NOVEMBER_FIELDS = { period: '202611', issueDate: '2026-11-20' };
const paidInDecember = createPurchase({
  ...NOVEMBER_FIELDS,
  paymentDate: '2026-12-05',
  itbisWithheld: '54.00',
});

const exportPurchases = (receipts, period) =>
  prepareFiling({ ...MONTH, form: '606', receipts, period }).content;
const getDecemberItbis = (receipts) => annexA({ ...MONTH, receipts }).boxes[52].total;

const novemberFile = exportPurchases([paidInDecember], '202611');
const decemberFile = exportPurchases([paidInDecember], '202612');

test('asks whether an earlier invoice with a withholding was already reported', async () => {
  expect((await previewFile(decemberFile)).questions).toMatchObject([
    { id: 'earlierInvoice', rowNumber: 2, value: '20/11/2026' },
  ]);
});

test('asks nothing when that invoice is recorded', async () => {
  const records = await importFile(novemberFile);

  expect((await previewFile(decemberFile, records)).questions).toEqual([]);
});

test.each([
  ['reported', '0.00'],
  ['notReported', '180.00'],
])("the answer %s puts %s in the Annex A of the file's month", async (earlierInvoice, expected) => {
  const { receipts } = await importFile(decemberFile, { answers: { earlierInvoice } });

  expect(getDecemberItbis(receipts)).toBe(expected);
});

test('files that are imported newest first export unchanged', async () => {
  const records = await importFile(decemberFile, { answers: { earlierInvoice: 'reported' } });

  const { receipts } = await importFile(novemberFile, records);

  expect(exportPurchases(receipts, '202611')).toBe(novemberFile);
  expect(exportPurchases(receipts, '202612')).toBe(decemberFile);
});
