import { randomUUID } from 'node:crypto';
import { addMonths, getPeriod, validateReceipts } from '@cuadre/core';
import { describe, expect, it } from 'vitest';
import { TEST_LOGINS } from './companies.ts';
import { buildSampleReceipts } from './sample-receipts.ts';

describe.each(['2027-01-01', '2027-03-31'])('on %s', (today) => {
  it.each(TEST_LOGINS.flatMap((login) => login.businesses))(
    '$name has only the intended issues',
    (sampleBusiness) => {
      const business = { ...sampleBusiness, id: randomUUID() };
      const receipts = [0, -1, -2].flatMap((offset) =>
        buildSampleReceipts(business, addMonths(getPeriod(today), offset), today),
      );
      const issueFields = validateReceipts({ business, receipts, today })
        .filter((receipt) => !receipt.isConsumer)
        .flatMap((receipt) => receipt.issues.map((issue) => issue.field));
      expect(issueFields).toEqual(business.hasError ? ['ncf'] : []);
    },
  );
});
