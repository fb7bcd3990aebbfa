import { describe, expect, it } from 'vitest';
import {
  createConsumerTotal,
  createPurchase,
  createSale,
  createVoidedNcf,
  TODAY,
} from '../../../test/filings/records.ts';
import { validateVoidedNcfs } from './voided-ncfs.ts';

const ncf = 'B0100000008';
const listCodes = (voidedNcfs, receipts = []) =>
  validateVoidedNcfs({ voidedNcfs, receipts, today: TODAY }).map(({ issues }) =>
    issues.map(({ code }) => code),
  );

describe('validateVoidedNcfs', () => {
  it.each([
    ['ncfMalformed', { ncf: 'B01|8' }],
    ['voidedNcfElectronic', { ncf: 'E310000000008' }],
    ['issueDateAfterPeriod', { issueDate: '2027-01-02' }],
  ])('reports %s', (code, fields) => {
    expect(listCodes([createVoidedNcf(fields)])).toEqual([[code]]);
  });

  it('refuses an NCF that was voided before', () => {
    expect(
      listCodes([createVoidedNcf({ ncf }), createVoidedNcf({ ncf, period: '202701' })]),
    ).toEqual([[], ['duplicate']]);
  });

  it('refuses an NCF that is reported as a sale', () => {
    expect(listCodes([createVoidedNcf({ ncf })], [createSale({ ncf })])).toEqual([
      ['voidedNcfInUse'],
    ]);
  });

  it('refuses an NCF that an imported consumer total counts as sold', () => {
    const ncfRanges = [{ first: 'B0200000001', last: 'B0200000010' }];
    const [{ issues }] = validateVoidedNcfs({
      voidedNcfs: [createVoidedNcf({ ncf: 'B0200000005' })],
      receipts: [],
      consumerTotals: [createConsumerTotal({ source: 'import', ncfRanges })],
      today: TODAY,
    });
    expect(issues).toMatchObject([{ code: 'voidedNcfInUse' }]);
  });

  it("accepts an NCF equal to a supplier's", () => {
    expect(listCodes([createVoidedNcf({ ncf })], [createPurchase({ ncf })])).toEqual([[]]);
  });
});
