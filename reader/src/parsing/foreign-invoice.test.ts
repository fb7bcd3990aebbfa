import { describe, expect, it } from 'vitest';
import { parseText } from '../../../test/fixtures/page-text.ts';

const AMERICAN_INVOICE = `
Invoice
Invoice number    7C41F2-0019
Date of issue     12/03/2026
Date due          01/02/2027

Quiet Harbor Hosting, Inc.          Bill to
410 Harbor Lane                     Taller Uno SRL
Portland, OR 97201                  Av. México
US EIN 98-7654321                   Dominican Republic
                                    Tax ID 130999996
Description         Qty    Unit price      Amount
Hosting plan          2        $45.00      $90.00
                         Subtotal          $90.00
                         Total             $90.00
                         Amount paid       $90.00
                         Amount due         $0.00
Questions? Contact us`;

const SPANISH_INVOICE = `
Estudio Niebla Alta S.L.            Factura nº: 2026/0412
NIF: B-99887766                     Fecha: 03/12/2026
Calle del Olmo 4
28004 Madrid, España

Concepto                                Importe
Diseño de catálogo                   1.020,30 €
Base imponible                       1.020,30 €
IVA 21%                                214,26 €
Total                                1.234,56 €`;

const IRISH_INVOICE = `
Bill to:                            Slate Meadow Ads Limited
Taller Uno SRL                      12 Quay Road
Santo Domingo                       Dublin 4
                                    Ireland
                                    VAT number: IE 9988776K
Invoice #      Invoice date
5519024471     3 Dec 2026

Total in GBP        410.00`;

function readValues(text) {
  return parseText(text, { form: '609' }).values;
}

describe('foreign invoices', () => {
  it.each([
    ['RD$1,180.00', '1180.00'],
    ['27,80 €', '27.80'],
    ['1.234,56', '1234.56'],
  ])('reads the total %s as %s', (printedTotal, expected) => {
    const text = IRISH_INVOICE.replace('in GBP        410.00', `       ${printedTotal}`);
    expect(readValues(text).total).toBe(expected);
  });

  it('reads an invoice from the United States', () => {
    expect(readValues(AMERICAN_INVOICE)).toEqual({
      issuerName: 'Quiet Harbor Hosting, Inc.',
      issuerTaxId: '98-7654321',
      buyerName: 'Taller Uno SRL',
      country: '840',
      documentNumber: '7C41F2-0019',
      issueDate: '2026-12-03',
      currency: 'USD',
      total: '90.00',
    });
  });

  it('reads an invoice from Spain', () => {
    expect(readValues(SPANISH_INVOICE)).toEqual({
      issuerName: 'Estudio Niebla Alta S.L.',
      issuerTaxId: 'B-99887766',
      country: '724',
      documentNumber: '2026/0412',
      issueDate: '2026-12-03',
      currency: 'EUR',
      total: '1234.56',
    });
  });

  it('reads an invoice that puts the buyer first', () => {
    expect(readValues(IRISH_INVOICE)).toEqual({
      issuerName: 'Slate Meadow Ads Limited',
      issuerTaxId: 'IE 9988776K',
      buyerName: 'Taller Uno SRL',
      country: '372',
      documentNumber: '5519024471',
      issueDate: '2026-12-03',
      currency: 'GBP',
      total: '410.00',
    });
  });

  it.each([AMERICAN_INVOICE, SPANISH_INVOICE])('recognizes one when no form is given', (text) => {
    expect(parseText(text).values).toEqual(readValues(text));
  });

  it('takes the amount due when no total is printed', () => {
    expect(readValues('Amount due    $75.00').total).toBe('75.00');
  });

  it('finds a supplier that is named only at the foot', () => {
    const text =
      'Bill to: Taller Uno\nTotal    $75.00\n\n\n\n\n\nNimbus Lane, Inc.\nAustin TX 78701';
    expect(readValues(text)).toMatchObject({ issuerName: 'Nimbus Lane, Inc.', country: '840' });
  });

  it('does not take "Invoice no." for "Invoice to"', () => {
    const text = 'Invoice no. 4417\nNimbus Lane, Inc.\nTotal    $75.00';
    expect(readValues(text).issuerName).toBe('Nimbus Lane, Inc.');
  });

  it('reads a point as the thousands separator of a currency without cents', () => {
    expect(readValues('Total COP    $ 285.000').total).toBe('285000.00');
  });

  it('does not take an invoice number for a damaged NCF', () => {
    expect(readValues('Invoice No.: BC20261203\nTotal    $75.00').documentNumber).toBe(
      'BC20261203',
    );
  });

  it("does not take a card's last digits for the total", () => {
    expect(readValues('Visa - 4417\nPaid    $25.00').total).toBe('25.00');
  });

  it('flags a bare dollar sign outside the United States', () => {
    const { currency } = parseText('Toronto, Canada\nTotal    $75.00', { form: '609' }).fields;
    expect(currency).toMatchObject({ value: 'USD', needsReview: true });
  });

  it("reads the payer's own E47 as a Dominican document", () => {
    expect(readValues('e-NCF: E470000000031\nTotal    5,900.00').ncf).toBe('E470000000031');
  });
});
