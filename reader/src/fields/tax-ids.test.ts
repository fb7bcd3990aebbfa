import { describe, expect, it } from 'vitest';
import { parseText } from '../../../test/fixtures/page-text.ts';

const ISSUER = '130999015';
const BUYER = '130999996';

describe('tax id text', () => {
  it.each([
    'RNC: 130999015',
    'R.N.C. 1-30-99901-5',
    'RNC 130-99901-5',
    'RNC: 1 30 99901 5',
    'RNC 130,999,015',
    'Comercial Uno\n130999015',
    'Banco Uno 1-30-99901-5',
    'RHC:13O999O15',
    'RNC       130999015',
    'RNC\n130999015',
    'Tel. 809-555-0142 RNC 130999015',
    'RNC 130999015 809-555-0142',
    'Tel. 809-555-0142 130999015',
    '130999015',
  ])('trusts %j', (text) => {
    expect(parseText(text).fields.issuerTaxId).toMatchObject({ value: ISSUER, needsReview: false });
  });

  it.each([
    ['an uncertain digit that fails the check', 'RNC: 13099901{6}'],
    ['a confident 6 for a 5, beside an uncertain digit', 'RNC: 1309990{1}6'],
    ['a colon read as 1', 'RNC1130999015'],
    ['a 1 read as a colon', 'RNC :30999015'],
    ['a slashed zero read as a letter', 'RNC 13e999015'],
    ['an inner 1 read as a dot', 'RNC 1309990·5'],
    ['dashes, no label and an uncertain digit', '130-99901-{6}'],
    ['the prefix of a document number', 'FT-130999015'],
    ['an illegible label joined to it', 'PWQ130999015'],
  ])('recovers and flags a number with %s', (_, text) => {
    expect(parseText(text).fields.issuerTaxId).toMatchObject({ value: ISSUER, needsReview: true });
  });

  it('keeps a clearly printed number that fails its check digit', () => {
    expect(parseText('RNC: 131246757').values.issuerTaxId).toBe('131246757');
  });

  it('reads a cédula', () => {
    expect(parseText('Cédula: 001-9999901-2').values.issuerTaxId).toBe('00199999012');
  });

  it.each([
    'Factura No. 130999015',
    'Tel. 1-809-555-0142',
    '130999016',
    'RNC 13e999016',
    '130999015  Clavos  45.00',
  ])('finds none in %j', (text) => {
    expect(parseText(text).values.issuerTaxId).toBeUndefined();
  });
});

describe('issuer and buyer', () => {
  // prettier-ignore
  it.each([
    ['one label for both', `RNC ${ISSUER}\nNCF: B0100007315\nRNC ${BUYER}`],
    ['the buyer first', `RNC cliente: ${BUYER}\nRNC: ${ISSUER}`],
    ["the buyer's block just above the letterhead", `Cliente: Taller Uno\nRNC: ${BUYER}\nMarea Alta\nRNC: ${ISSUER}`],
    ['two columns', `Facturar a\nRNC: ${BUYER}                    RNC: ${ISSUER}`],
    ['an unlabeled issuer', `${ISSUER}\nCliente: Taller Uno\nRNC: ${BUYER}`],
    ['the issuer in the footer', `Taller Uno\nRNC: ${BUYER}\nNCF B0100007315\nTotal   118.00\nRNC: ${ISSUER}`],
    ['the NCF and the buyer in the footer', `RNC ${ISSUER}\nTotal   118.00\nNCF B0100007315\nRNC ${BUYER}`],
    ["the print shop's number in the footer", `RNC ${ISSUER}\nCliente RNC ${BUYER}\nTotal   118.00\nGráfica Lux RNC 101999012`],
    ['a customer service line', `Servicio al cliente\nRNC ${ISSUER}\nFecha 15/12/2026\nRNC ${BUYER}`],
    ['a legal name label on both', `Razón social: Uno SRL\nRNC: ${ISSUER}\n\nRazón social: Dos SRL\nRNC: ${BUYER}`],
  ])('tells them apart with %s', (_, text) => {
    expect(parseText(text).values).toMatchObject({ issuerTaxId: ISSUER, buyerTaxId: BUYER });
  });

  it.each([
    `Cliente: Taller Uno\nRNC: ${BUYER}`,
    `NCF: B0100007315\nFecha 15/12/2026\nRNC: ${BUYER}`,
  ])('leaves the issuer absent when only the buyer is printed in %j', (text) => {
    const { issuerTaxId, buyerTaxId } = parseText(text).values;
    expect([issuerTaxId, buyerTaxId]).toEqual([undefined, BUYER]);
  });

  it.each([
    ['on a consumer invoice', `NCF: B0200007315\nFecha 15/12/2026\nRNC: ${ISSUER}`],
    ['that a stamp repeats', `RNC ${ISSUER}\nNCF: B0100007315\nFecha 15/12/2026\nRNC ${ISSUER}`],
    [
      "above the buyer's blank one",
      `Fecha 15/12/2026\nNCF: B0100007315\nRNC: ${ISSUER}\nCliente: Taller Uno\nRNC:`,
    ],
    ['under its legal name', `Razón social: Uno SRL\nRNC: ${ISSUER}\nNCF: B0200007315`],
  ])('takes a lone tax id %s for the issuer', (_, text) => {
    expect(parseText(text).values.issuerTaxId).toBe(ISSUER);
  });

  it.each([
    'El Señor es mi pastor',
    'Av. Monseñor Nouel',
    'Al por mayor y menor',
    'Bienvenido a',
    'Asesores Unidos',
  ])("does not take %j in the letterhead for the buyer's heading", (line) => {
    expect(parseText(`${line}\nRNC ${ISSUER}`).values.issuerTaxId).toBe(ISSUER);
  });

  it('flags two tax ids side by side under no heading', () => {
    const text = `RNC ${ISSUER}              RNC ${BUYER}\nNCF B0100007315`;
    expect(parseText(text).fields.issuerTaxId.needsReview).toBe(true);
  });

  it('flags a lone tax id on a tax-credit invoice', () => {
    expect(parseText(`RNC ${ISSUER}\nNCF B0100007315`).fields.issuerTaxId.needsReview).toBe(true);
  });

  it.each([
    ['606', 'buyerTaxId'],
    ['607', 'issuerTaxId'],
  ])("on form %s, takes the filer's own number for the %s", (form, fieldName) => {
    expect(parseText(`RNC ${BUYER}`, { form, filerTaxId: BUYER }).values[fieldName]).toBe(BUYER);
  });
});
