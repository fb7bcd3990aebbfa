import { readingSchema } from '@cuadre/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseText } from '../../../test/fixtures/page-text.ts';

const FIRST_PAGE = 'RNC 130999015\nNCF: B0100007315\nFecha: 15/12/2026';

describe('several pages', () => {
  it('takes the header from the first page and the totals from the last', () => {
    const { fields } = parseText([`${FIRST_PAGE}\nTotal página    590.00`, 'Total    1,180.00']);
    expect(fields).toMatchObject({
      ncf: { box: { page: 0 } },
      total: { value: '1180.00', box: { page: 1 } },
    });
  });

  it('reads only the first of two invoices, and says so', () => {
    const reading = parseText([
      `${FIRST_PAGE}\nTotal    590.00`,
      'NCF: B0100007316\nTotal    944.00',
    ]);
    expect(reading).toMatchObject({
      values: { ncf: 'B0100007315', total: '590.00' },
      notices: ['multipleInvoices'],
    });
  });
});

describe('any text', () => {
  const words = fc.oneof(
    fc.constantFrom(
      'Total',
      'Subtotal',
      'ITBIS',
      'Descuento',
      'Propina',
      'Efectivo',
      'Cambio',
      'Servicio',
    ),
    fc.constantFrom('RNC', 'NCF', 'Fecha', 'Cliente:', 'Invoice', 'VAT', 'SRL', 'DESCRIPCION'),
    fc.stringMatching(/^(\d{1,16}\.\d\d|[BE]?\d{8,13}|\d\d?\/\d\d?\/\d{2,4}|0\.00)$/),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const texts = fc
    .array(fc.tuple(words, fc.constantFrom('', ' ', '   ', '\n')), { maxLength: 60, size: 'max' })
    .map((parts) => parts.flat().join(''));

  it('gives a valid Reading', () => {
    fc.assert(
      fc.property(texts, fc.constantFrom('606', '609'), (text, form) => {
        expect(readingSchema.safeParse(parseText(text, { form })).error).toBeUndefined();
      }),
      { numRuns: 300 },
    );
  });
});
