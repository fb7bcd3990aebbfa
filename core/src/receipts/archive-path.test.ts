import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getArchivePath } from './archive-path.ts';

const RECEIPT = {
  businessId: 'b1',
  period: '202701',
  form: '606',
  ncf: 'B0100000001',
  counterpartyTaxId: '131246753',
};

test('names a file by period, form, NCF and tax id', () => {
  expect(getArchivePath(RECEIPT, 'pdf')).toBe(
    'receipts/b1/202701/202701_606_B0100000001_131246753.pdf',
  );
});

test('marks the missing parts', () => {
  expect(getArchivePath({ ...RECEIPT, ncf: null, counterpartyTaxId: '--' }, 'jpg')).toBe(
    'receipts/b1/202701/202701_606_SIN-NCF_SIN-RNC.jpg',
  );
});

test('numbers a second copy', () => {
  expect(getArchivePath(RECEIPT, 'jpg', 2)).toMatch(/_131246753_2\.jpg$/);
});

test('typed text cannot change the directory', () => {
  const anyText = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(anyText, anyText, (ncf, counterpartyTaxId) => {
      expect(getArchivePath({ ...RECEIPT, ncf, counterpartyTaxId }, 'pdf')).toMatch(
        /^receipts\/b1\/202701\/[A-Z0-9_-]+\.pdf$/,
      );
    }),
  );
});
