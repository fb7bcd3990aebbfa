import { describe, expect, it } from 'vitest';
import {
  BUSINESS,
  createConsumerTotal,
  createPurchase,
  createRecordFields,
  createSale,
  MONTH,
} from '../../../test/filings/records.ts';
import { exportJobSchema } from '../records/export-job.ts';
import { createExportJobFields } from './export-jobs.ts';
import { validateReceipts } from '../receipts/validate-receipt.ts';
import { getDeadline, getMonthOverview } from './month-overview.ts';
import { prepareFiling } from './prepare-filing.ts';

const FILED_AT = '2027-01-06T15:00:00.000Z';

function getOverview({ receipts = [], ...records }) {
  return getMonthOverview({
    ...MONTH,
    ...records,
    receipts: validateReceipts({ ...MONTH, receipts }),
  });
}

function createExportJob(form, records, filedAt = null) {
  const filing = prepareFiling({ ...MONTH, receipts: [], ...records, form });
  return exportJobSchema.parse({
    ...createRecordFields(),
    ...createExportJobFields(filing, BUSINESS.id),
    filedAt,
  });
}

describe("a form's state", () => {
  const purchase = createPurchase();
  const receipts = [purchase];
  const edited = [{ ...purchase, itbis: '160.00' }];
  const exportedJob = createExportJob('606', { receipts });
  const filedJob = createExportJob('606', { receipts }, FILED_AT);

  it.each([
    ['empty', 'with no receipts', {}],
    ['inProgress', 'with a draft', { receipts: [createPurchase({ awaiting: 'review' })] }],
    ['ready', 'with valid receipts', { receipts }],
    ['exported', 'after an export', { receipts, exportJobs: [exportedJob] }],
    [
      'ready',
      'after an edit to an export that was not filed',
      { receipts: edited, exportJobs: [exportedJob] },
    ],
    [
      'filed',
      'after an edit that the file does not carry',
      { receipts: [{ ...purchase, counterpartyName: 'Otro' }], exportJobs: [filedJob] },
    ],
    [
      'filed',
      'after a declaration "en cero"',
      { exportJobs: [createExportJob('606', {}, FILED_AT)] },
    ],
    [
      'needsCorrection',
      'after an edit to a filed month',
      { receipts: edited, exportJobs: [filedJob] },
    ],
    ['needsCorrection', 'after its receipts are deleted', { exportJobs: [filedJob] }],
    [
      'filed',
      'once the correction is filed',
      {
        receipts: edited,
        exportJobs: [filedJob, createExportJob('606', { receipts: edited }, FILED_AT)],
      },
    ],
  ])('is %s %s', (expected, _, records) => {
    expect(getOverview(records).forms[606].state).toBe(expected);
  });

  it('is needsCorrection when only the consumer summary of a filed 607 changes', () => {
    const total = createConsumerTotal();
    const exportJobs = [createExportJob('607', { consumerTotals: [total] }, FILED_AT)];
    const consumerTotals = [{ ...total, invoiceCount: 11 }];
    expect(getOverview({ consumerTotals, exportJobs }).forms[607].state).toBe('needsCorrection');
  });
});

describe('getMonthOverview', () => {
  it('counts receipts by status and leaves consumer ITBIS out of the 606', () => {
    const receipts = [{}, { ncf: 'B0200000001' }, { issueDate: null }, { awaiting: 'review' }].map(
      (fields) => createPurchase(fields),
    );
    expect(getOverview({ receipts }).forms[606]).toMatchObject({
      count: 4,
      errorCount: 1,
      warningCount: 1,
      draftCount: 1,
      itbis: '360.00',
    });
  });

  it('estimates the ITBIS of the month', () => {
    const receipts = [
      createSale(),
      createSale({ ncf: 'B0200000001', itbis: '90.00' }),
      createSale({ ncf: 'B0400000001', modifiedNcf: 'B0200000001', itbis: '18.00' }),
      createSale({
        period: '202611',
        issueDate: '2026-11-20',
        paymentDate: '2026-12-05',
        itbisWithheld: '54.00',
      }),
      createPurchase({ itbis: '100.00' }),
      createPurchase({ ncf: 'E320000000123', itbis: '45.00' }),
    ];
    expect(getOverview({ receipts, consumerTotals: [createConsumerTotal()] }).estimate).toEqual({
      period: '202612',
      charged: '1152.00',
      deductible: '100.00',
      withheldByCustomers: '54.00',
      lostToConsumerInvoices: '45.00',
      balance: '998.00',
    });
  });
});

it.each([
  ['2027-01-07', 8],
  ['2027-01-16', -1],
])("counts the days from %s to December's deadline", (today, daysLeft) => {
  expect(getDeadline('202612', today)).toEqual({ dueDate: '2027-01-15', daysLeft });
});
