import { readingSchema } from '@cuadre/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createEcfXml } from '../../../test/fixtures/ecf.ts';
import { createInvoice } from '../../../test/fixtures/invoice.ts';
import { getValues } from '../../../test/fixtures/page-text.ts';
import { convertToMoney } from '../amounts/cents.ts';
import { ReadError } from '../invoice-reader.ts';
import { createReading } from '../parsing/create-reading.ts';
import { readEcf } from './read-ecf.ts';

function createXml(overrides) {
  return createEcfXml(createInvoice({ ncf: 'E310000000417', ...overrides })).toString();
}

function replaceElement(xml, name, content) {
  return xml.replace(new RegExp(`<${name}>.*?</${name}>`), () => `<${name}>${content}</${name}>`);
}

function readValues(xml) {
  return getValues(readEcf(Buffer.from(xml)).findings);
}

function createItem(billingIndicator, kindIndicator, amount) {
  return `<Item><IndicadorFacturacion>${billingIndicator}</IndicadorFacturacion><IndicadorBienoServicio>${kindIndicator}</IndicadorBienoServicio><MontoItem>${amount}</MontoItem></Item>`;
}

function createPayment(code, amount) {
  return `<FormaDePago><FormaPago>${code}</FormaPago><MontoPago>${amount}</MontoPago></FormaDePago>`;
}

describe('fields', () => {
  it('reads a tax-credit invoice', () => {
    expect(readValues(createXml())).toEqual({
      ncf: 'E310000000417',
      issueDate: '2026-12-15',
      issuerTaxId: '130999015',
      issuerName: 'Ferretería El Yunque Azul SRL',
      buyerTaxId: '130999996',
      buyerName: 'Colmado Los Almendros SRL',
      currency: 'DOP',
      subtotal: '1000.00',
      amountGoods: '1000.00',
      amountServices: '0.00',
      itbis: '180.00',
      total: '1180.00',
      paymentMethod: '01',
      incomeType: '01',
    });
  });

  it('takes the ITBIS of a free invoice to cost', () => {
    expect(readValues(replaceElement(createXml(), 'TipoPago', '3')).itbisUse).toBe('cost');
  });

  it("keeps a cédula's leading zeros", () => {
    const xml = createXml({ buyer: { name: 'Taller Uno', taxId: '00199999012' } });
    expect(readValues(xml).buyerTaxId).toBe('00199999012');
  });

  it('decodes entities', () => {
    const xml = replaceElement(createXml(), 'RazonSocialEmisor', 'Ca&#241;a &amp; Miel');
    expect(readValues(xml).issuerName).toBe('Caña & Miel');
  });

  it('reads the NCF that a credit note modifies', () => {
    const xml = createXml({ ncf: 'E340000000002', modifiedNcf: 'E310000000417' });
    expect(readValues(xml).modifiedNcf).toBe('E310000000417');
  });

  it('reports a replacement instead of reading its reference as a modified NCF', () => {
    const reference =
      '<NCFModificado>B0100000009</NCFModificado><CodigoModificacion>4</CodigoModificacion>';
    const xml = replaceElement(
      createXml({ modifiedNcf: 'B0100000009' }),
      'InformacionReferencia',
      reference,
    );
    const { findings, notices } = readEcf(Buffer.from(xml));
    expect([findings.modifiedNcf, notices]).toEqual([undefined, ['replacesReceipt']]);
  });

  it("reads a foreign payee's id and country", () => {
    const xml = replaceElement(
      createXml(),
      'Comprador',
      '<IdentificadorExtranjero>B99887766</IdentificadorExtranjero>',
    ).replace('<Totales>', '<Transporte><PaisDestino>ESPAÑA</PaisDestino></Transporte><Totales>');
    expect(readValues(xml)).toMatchObject({ buyerForeignId: 'B99887766', country: '724' });
  });

  it('shares the discounted base between goods and services, without non-billable lines', () => {
    const items = createItem(1, 1, '900') + createItem(1, 2, '300') + createItem(0, 2, '500');
    const xml = replaceElement(createXml(), 'DetallesItems', items);
    expect(readValues(xml)).toMatchObject({ amountGoods: '750.00', amountServices: '250.00' });
  });

  it('splits a mixed payment', () => {
    const xml = replaceElement(
      createXml(),
      'TablaFormasPago',
      createPayment(1, 680) + createPayment(7, 500),
    );
    expect(readValues(xml)).toMatchObject({
      paymentMethod: '07',
      paymentSplit: { cash: '680.00', other: '500.00' },
    });
  });

  it.each([
    ['credit', '04'],
    ['cash', undefined],
  ])('with no table of payments, reads %s terms as %s', (payment, expected) => {
    const xml = replaceElement(createXml({ payment }), 'TablaFormasPago', '');
    expect(readValues(xml).paymentMethod).toBe(expected);
  });

  it('gives back any amounts', () => {
    const money = fc.integer({ min: 1, max: 2_000_000_000 }).map(convertToMoney);
    const amounts = fc.record({
      subtotal: money,
      itbis: money,
      isc: money,
      otherTaxes: money,
      tip: money,
    });
    fc.assert(
      fc.property(amounts, (expected) => {
        expect(readValues(createXml(expected))).toMatchObject({ ...expected });
      }),
    );
  });
});

describe('files', () => {
  const xml = createXml();

  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${xml}`)],
    ['UTF-16', Buffer.from(`\ufeff${xml}`, 'utf16le')],
    ['declared Latin-1', Buffer.from(xml.replace('utf-8', 'ISO-8859-1'), 'latin1')],
    ['UTF-8 after a blank line', Buffer.from(`\r\n${xml}`)],
  ])('reads %s like plain UTF-8', (_, bytes) => {
    expect(readValues(bytes)).toEqual(readValues(xml));
  });

  it.each([
    ['an acknowledgement', '<ARECF><eNCF>E310000000417</eNCF></ARECF>', 'not_an_invoice'],
    ['a summary', xml.replaceAll('ECF>', 'RFCE>'), 'not_an_invoice'],
    [
      'a DOCTYPE',
      xml.replace('<ECF>', '<!DOCTYPE ECF [<!ENTITY a "b">]><ECF>'),
      'unsupported_file',
    ],
    ['a truncated file', xml.slice(0, -40), 'unreadable_file'],
    ['an empty e-CF', '<ECF/>', 'unreadable_file'],
    ['a missing total', replaceElement(xml, 'MontoTotal', ''), 'unreadable_file'],
    ['a malformed amount', replaceElement(xml, 'TotalITBIS', '1,80'), 'unreadable_file'],
  ])('refuses %s', (_, content, code) => {
    expect(() => readValues(content)).toThrow(expect.objectContaining({ code }));
  });

  it('gives a valid Reading or a ReadError for any content of an element', () => {
    const names = fc.constantFrom(...xml.match(/(?<=<)\w+(?=>)/g));
    const contents = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^-?\d{1,16}\.?\d{0,4}$/),
    );
    fc.assert(
      fc.property(names, contents, (name, content) => {
        try {
          const invoice = readEcf(Buffer.from(replaceElement(xml, name, content)));
          return readingSchema.safeParse(createReading(invoice, [], {})).success;
        } catch (error) {
          return error instanceof ReadError;
        }
      }),
      { numRuns: 300 },
    );
  });
});
