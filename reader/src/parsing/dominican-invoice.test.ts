import { describe, expect, it } from 'vitest';
import { parseText } from '../../../test/fixtures/page-text.ts';

const TOTALS = 'Subtotal        1,000.00\nITBIS             180.00\nTotal           1,180.00';

describe('names', () => {
  it.each([
    [
      'a slogan',
      'Siempre cerca de ti\nLa Espiga Dorada, SRL\nRNC 130999015',
      'La Espiga Dorada, SRL',
    ],
    [
      'an address',
      'Panadería La Espiga\nAv. Los Robles esq. Pinos\nRNC 130999015',
      'Panadería La Espiga',
    ],
    ['its RNC', 'Marea Alta SRL - RNC 130999015', 'Marea Alta SRL'],
    ['its second line', 'Montajes del\nNordeste SRL\nRNC 130999015', 'Montajes del Nordeste SRL'],
    [
      'its address on one line',
      'Marea Alta SRL • Calle 12 • Azua\nRNC 130999015',
      'Marea Alta SRL',
    ],
    [
      'a branch',
      'Supermercado La Ceiba\nAzua, Tel. 809-555-0142\nCentro Ceiba\nRNC 130999015',
      'Centro Ceiba',
    ],
    ['a title', 'FACTURA\nMarea Alta\nRNC 130999015', 'Marea Alta'],
    ['a label', 'Razón social: Marea Alta SRL\nRNC 130999015\nNCF B0200007315', 'Marea Alta SRL'],
  ])("finds the issuer's name beside %s", (_, text, expected) => {
    expect(parseText(text).values.issuerName).toBe(expected);
  });

  it.each([
    'Cliente: Taller Uno\nRNC: 130999996',
    'Cliente:      Taller Uno\nRNC:          130999996',
    'Facturar a\nTaller Uno\nRNC: 130999996',
    'Cliente: 0417 - Taller Uno\nRNC: 130999996',
    'RNC: 130999996\nTaller Uno',
  ])("finds the buyer's name in %j", (buyerBlock) => {
    const text = `Marea Alta SRL\nRNC 130999015\nNCF B0100007315\n${buyerBlock}`;
    expect(parseText(text).values.buyerName).toBe('Taller Uno');
  });

  it('does not take a name that starts with "Suplidora" for a heading', () => {
    expect(parseText('Suplidora Marea Alta\nRNC 130999015').values.issuerName).toBe(
      'Suplidora Marea Alta',
    );
  });

  it('flags a trade name that another name follows', () => {
    const text = 'Supermercado La Ceiba\nCentro Ceiba\nRNC 130999015';
    expect(parseText(text).fields.issuerName.needsReview).toBe(true);
  });

  it("finds both names when the issuer's RNC is in the footer", () => {
    const text = `Marea Alta SRL\n\nTaller Uno SRL\nCalle 12\nRNC 130999996\n${TOTALS}\nRNC 130999015`;
    expect(parseText(text).values).toMatchObject({
      issuerName: 'Marea Alta SRL',
      buyerName: 'Taller Uno SRL',
    });
  });

  it("does not take the buyer's name for a hidden issuer's", () => {
    const text = 'RNC 130999015\nCliente: Taller Uno SRL\nRNC: 130999996';
    expect(parseText(text).values.issuerName).toBeUndefined();
  });
});

describe('currency', () => {
  it("is that of the total's column where two are printed", () => {
    const text = 'Moneda: USD\n         US$       RD$\nTotal    100.00    6,050.00';
    expect(parseText(text).values).toMatchObject({ total: '6050.00', currency: 'DOP' });
  });
});

describe('payment method', () => {
  it.each([
    ['Efectivo        2,000.00\nCambio            820.00', '01'],
    ['Efectivo            0.00\nVisa            1,180.00', '03'],
    ['Forma de pago: Transferencia', '02'],
    ['Forma de pago: Tarjeta de crédito', '03'],
    ['Condiciones:    30 días', '04'],
    ['Condición: Contado', undefined],
    ['Factura de crédito fiscal', undefined],
    ['Pago:   Efectivo   Cheque   Tarjeta', undefined],
  ])('reads %j as %s', (text, expected) => {
    expect(parseText(`${TOTALS}\n${text}`).values.paymentMethod).toBe(expected);
  });

  it('splits a mixed payment', () => {
    const { values } = parseText(`${TOTALS}\nTarjeta           700.00\nEfectivo          480.00`);
    expect(values).toMatchObject({
      paymentMethod: '07',
      paymentSplit: { cash: '480.00', card: '700.00' },
    });
  });
});

describe('currency', () => {
  it.each([
    ['Total   $1,180.00', 'DOP'],
    ['Total   US$ 1,180.00', 'USD'],
    ['Total   USS1,180.00', 'USD'],
    [`Moneda: Dólares\n${TOTALS}`, 'USD'],
    [`${TOTALS}\nSaldo       USD 1,180.00`, 'USD'],
    [`Valor FOB      US$ 84.99\n${TOTALS}`, 'DOP'],
    [`${TOTALS}\nTasa US$           59.00`, 'DOP'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseText(`NCF B0100007315\n${text}`).values.currency).toBe(expected);
  });
});

describe('goods and services', () => {
  it('shares the net amount by the items that name a service', () => {
    const { values } = parseText(`Filtro            300.00\nMano de obra      700.00\n${TOTALS}`);
    expect(values).toMatchObject({ amountGoods: '300.00', amountServices: '700.00' });
  });

  it('leaves the split absent when no item names a service', () => {
    expect(parseText(`Filtro          1,000.00\n${TOTALS}`).values.amountServices).toBeUndefined();
  });
});

describe('taxes', () => {
  it("takes an insurer's tax for ISC", () => {
    const { isc, itbis } = parseText(
      'Póliza 2-501\nPrima       1,000.00\nImpuesto      160.00\nTotal       1,160.00',
    ).values;
    expect([isc, itbis]).toEqual(['160.00', undefined]);
  });
});

describe('notices', () => {
  it.each([TOTALS, `COTIZACIÓN\nVálida para crédito fiscal\n${TOTALS}`])(
    'reports that %j is not a fiscal document',
    (text) => {
      expect(parseText(text).notices).toEqual(['notFiscalDocument']);
    },
  );

  it('does not report an invoice whose NCF is only illegible', () => {
    expect(parseText(`FACTURA DE CRÉDITO FISCAL\n${TOTALS}`).notices).toEqual([]);
  });

  it('finds nothing in text that is no invoice', () => {
    expect(parseText('Feliz cumpleaños\nTe queremos mucho').fields).toEqual({});
  });
});
