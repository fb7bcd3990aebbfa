import { strFromU8 } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import {
  BUSINESS,
  createPurchase,
  createSale,
  MONTH,
  PERIOD,
} from '../../../../test/filings/records.ts';
import { unzipStream } from '../../../../test/spreadsheets/support.ts';
import { annexA, prepareFiling } from '../../filings/index.ts';
import { createFilingsPackage, createMonthPackage } from './packages.ts';

const NOW = new Date('2027-01-07T15:00:00Z');

function createReport(receipts, name = 'Colmado') {
  const filings = ['606', '607'].map((form) => prepareFiling({ ...MONTH, form, receipts }));
  return { business: { ...BUSINESS, name }, period: PERIOD, filings };
}

function createPackage(receipts, overrides) {
  const annex = annexA({ ...MONTH, receipts });
  return createMonthPackage(
    {
      ...createReport(receipts),
      receipts,
      annex,
      invoiceFiles: [],
      receiptsWithoutFile: [],
      ...overrides,
    },
    NOW,
  );
}

describe('the month package', () => {
  test('holds the TXT files unchanged', async () => {
    const receipts = [createPurchase()];
    const { fileName, content } = prepareFiling({ ...MONTH, form: '606', receipts });

    expect(strFromU8((await unzipStream(createPackage(receipts)))[fileName])).toBe(content);
  });

  test('leaves out a blocked form and says why', async () => {
    const files = await unzipStream(
      createPackage([createPurchase(), createPurchase({ ncf: 'B01' }), createSale()]),
    );

    expect(Object.keys(files)).toEqual([
      'LEEME.txt',
      'DGII_F_607_130999996_202612.TXT',
      'Cuadre_130999996_202612.xlsx',
    ]);
    expect(strFromU8(files['LEEME.txt'])).toMatch(
      /606 · Compras\s+NO SE INCLUYE.*\s+Error en B01 .*El NCF no es válido/,
    );
  });

  test('lists the invoices whose file is elsewhere', async () => {
    const receipts = [createPurchase({ ncf: 'B0100000007' })];

    const files = await unzipStream(createPackage(receipts, { receiptsWithoutFile: receipts }));

    expect(strFromU8(files['LEEME.txt'])).toMatch(/no está en este dispositivo:\s+B0100000007/);
  });

  test('emits each invoice before it reads the next', async () => {
    const invoiceSize = 100_000;
    const readBytes = vi.fn(async () => new Uint8Array(invoiceSize));
    const invoiceFiles = ['a.pdf', 'b.pdf'].map((fileName) => ({ fileName, readBytes }));

    let byteCount = 0;
    for await (const chunk of createPackage([], { invoiceFiles })) {
      byteCount += chunk.length;
      if (byteCount > invoiceSize) break;
    }

    expect(readBytes).toHaveBeenCalledOnce();
  });
});

describe("the package of several businesses' filings", () => {
  test('gives each business its own safe directory', async () => {
    const reports = ['../Peña & Hijos', '../Peña & Hijos', '東京'].map((name) =>
      createReport([createPurchase()], name),
    );

    expect(Object.keys(await unzipStream(createFilingsPackage(reports, NOW)))).toEqual([
      'LEEME.txt',
      '01 Pena Hijos/DGII_F_606_130999996_202612.TXT',
      '02 Pena Hijos/DGII_F_606_130999996_202612.TXT',
      '03 130999996/DGII_F_606_130999996_202612.TXT',
    ]);
  });

  test('states the consumer summary that the portal asks for', async () => {
    const files = await unzipStream(
      createFilingsPackage([createReport([createSale({ ncf: 'B0200000001' })])], NOW),
    );

    expect(strFromU8(files['LEEME.txt'])).toMatch(
      /Cantidad de NCF emitidos: 1\s+Monto facturado: 1000.00/,
    );
  });
});
