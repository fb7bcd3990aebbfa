import { describe, expect, it } from 'vitest';
import { createConsumerTotal } from '../../../test/filings/records.ts';
import { typedTotalSchema } from './typed-total.ts';

describe('typedTotalSchema', () => {
  it('puts what the other payments leave in cash', () => {
    const { payments } = typedTotalSchema.parse(
      createConsumerTotal({ payments: { card: '900.50' } }),
    );
    expect(payments).toMatchObject({ cash: '4999.50', card: '900.50' });
  });

  it.each([
    ['invoiceCount', { invoiceCount: 0 }],
    ['amount', { amount: '0.00' }],
    ['payments.cash', { payments: { card: '5900.01' } }],
  ])('refuses a wrong %s', (path, fields) => {
    const { error } = typedTotalSchema.safeParse(createConsumerTotal(fields));
    expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([path]);
  });
});
