import { describe, expect, it } from 'vitest';
import {
  createConsumerTotal,
  createNcf,
  createSale,
  MONTH,
} from '../../../test/filings/records.ts';
import { getMonthOverview } from './month-overview.ts';
import { prepareFiling } from './prepare-filing.ts';

function createImport(sequenceRanges, overrides = {}) {
  const ncfRanges = sequenceRanges.map(([first, last]) => ({
    first: createNcf('B02', first),
    last: createNcf('B02', last),
  }));
  return createConsumerTotal({ source: 'import', ncfRanges, ...overrides });
}

const prepareSales = (consumerTotals, overrides = {}) =>
  prepareFiling({ ...MONTH, form: '607', receipts: [createSale()], consumerTotals, ...overrides });

const earlier = createImport([[1, 10]]);

describe.each([
  ['shares one NCF with', createImport([[10, 19]])],
  ['lies inside', createImport([[4, 5]])],
  ['has other figures for the NCFs of', createImport([[1, 10]], { amount: '5100.00' })],
])('an import that %s an earlier one', (_, later) => {
  it('blocks the 607', () => {
    expect(prepareSales([later, earlier])).toMatchObject({
      content: '',
      blockers: [{ reason: 'overlappingImport', total: later }],
    });
  });

  it('adds nothing to the summary', () => {
    expect(prepareSales([later, earlier]).consumerSummary.amount).toBe('5000.00');
  });
});

it('blocks only the month of the later import', () => {
  const totals = [earlier, createImport([[1, 10]], { period: '202611' })];
  const isBlocked = (period) => prepareSales(totals, { period }).isBlocked;
  expect(['202611', '202612'].map(isBlocked)).toEqual([true, false]);
});

it('shows a 607 with overlapping imports as in progress', () => {
  const consumerTotals = [earlier, createImport([[5, 15]])];
  const { forms } = getMonthOverview({ ...MONTH, receipts: [], consumerTotals });
  expect(forms[607].state).toBe('inProgress');
});

it('does not block the 606', () => {
  expect(prepareSales([earlier, createImport([[5, 15]])], { form: '606' }).isBlocked).toBe(false);
});

it('adds up imports whose ranges interleave', () => {
  const surrounding = createImport([
    [1, 5],
    [16, 20],
  ]);
  expect(prepareSales([surrounding, createImport([[6, 15]])])).toMatchObject({
    isBlocked: false,
    consumerSummary: { amount: '10000.00' },
  });
});
