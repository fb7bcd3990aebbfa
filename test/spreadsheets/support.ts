import { buildReceipt } from '@cuadre/core';
import {
  matchColumns,
  previewImport,
  readSpreadsheet,
  type ImportInput,
} from '@cuadre/core/spreadsheets';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile, { type Row } from 'write-excel-file/node';
import {
  BUSINESS,
  COMPANY_RNC,
  createNcf,
  createRecordFields,
  PERIOD,
  TODAY,
} from '../filings/records.ts';

/** Writes a CSV file with a valid invoice for each item, changed by that item's cells by heading. */
export function createCsv(overridesList: Record<string, string>[]) {
  const rows = overridesList.map((overrides, index): Record<string, string> => ({
    NCF: createNcf('B01', index + 1),
    Fecha: '15/12/2026',
    RNC: COMPANY_RNC,
    Subtotal: '1000.00',
    ITBIS: '180.00',
    'Forma de pago': 'Efectivo',
    ...overrides,
  }));
  const headings = [...new Set(rows.flatMap(Object.keys))];
  const lines = [headings, ...rows.map((row) => headings.map((heading) => row[heading]))];
  return lines.map((cells) => cells.join(';')).join('\n');
}

export function createXlsx(rows: Row[]): Promise<Buffer> {
  return writeXlsxFile(rows).toBuffer();
}

/** Returns `workbook` with the XML of its first sheet transformed. */
export function editSheetXml(workbook: Uint8Array, transform: (xml: string) => string) {
  const path = 'xl/worksheets/sheet1.xml';
  const parts = unzipSync(workbook);
  const xml = strFromU8(parts[path] ?? new Uint8Array());
  return zipSync({ ...parts, [path]: strToU8(transform(xml)) }, { level: 1 });
}

export function readContent(content: string | Uint8Array, fileName = 'archivo') {
  return readSpreadsheet(typeof content === 'string' ? strToU8(content) : content, fileName);
}

/** Previews a file's first table with the app's default settings, for a business with no records. */
export async function previewFile(content: string | Uint8Array, overrides = {}) {
  const result = await readContent(content);
  if (result.status !== 'read') throw new Error(`File rejected with code ${result.problem.code}`);
  const [table] = result.tables;
  const form = table.form ?? '607';
  return previewImport({
    table,
    form,
    mapping: matchColumns(table.headings, form),
    answers: {},
    period: table.period,
    activePeriod: PERIOD,
    business: { ...BUSINESS, sells: 'both' },
    receipts: [],
    consumerTotals: [],
    today: TODAY,
    ...overrides,
  });
}

/** Returns `records` with everything that importing `content` adds to them. */
export async function importFile(content: string | Uint8Array, records: Partial<ImportInput> = {}) {
  const { receipts = [], consumerTotals = [] } = records;
  const { changes } = await previewFile(content, records);
  const patchById = new Map(changes.payments.map(({ receiptId, patch }) => [receiptId, patch]));
  const addIdentity = <Fields>(fields: Fields) => ({ ...createRecordFields(), ...fields });
  return {
    ...records,
    receipts: [
      ...receipts.map((receipt) => ({ ...receipt, ...patchById.get(receipt.id) })),
      ...changes.receipts.map(addIdentity),
    ].map(buildReceipt),
    consumerTotals: [...consumerTotals, ...changes.consumerTotals.map(addIdentity)],
  };
}

export async function unzipStream(stream: AsyncIterable<Uint8Array>) {
  const chunks: Uint8Array[] = [];
  for await (const chunk of stream) chunks.push(chunk);
  return unzipSync(Buffer.concat(chunks));
}
