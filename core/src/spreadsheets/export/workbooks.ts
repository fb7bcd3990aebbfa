// This entry uses neither a Worker nor a Blob, so it runs on Hermes.
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import type { AnnexA } from '../../filings/annex-a.ts';
import type { Receipt } from '../../receipts/receipt.ts';
import { FORM_LABELS } from '../../regime/labels.ts';
import type { LayoutColumn } from '../../regime/layouts.ts';
import type { ImportForm } from '../tables/table.ts';
import { CELL_FACTORIES, createHeaderRow } from './cells.ts';
import type { MonthReport } from './month-report.ts';
import {
  COLUMN_WIDTH,
  createAnnexSheets,
  createConsumerSheet,
  createFilingSheet,
  type Sheet,
} from './sheets.ts';

async function writeSheets(sheets: Sheet[]): Promise<Uint8Array> {
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}

export interface WorkbookInput extends MonthReport {
  /** Supplies the counterparties' names. */
  receipts: readonly Receipt[];
  annex?: AnnexA;
}

/** A blocked filing gets no sheet, because its rows are incomplete. */
export function createWorkbook(input: WorkbookInput): Promise<Uint8Array> {
  const filingSheets = input.filings
    .filter(({ isBlocked }) => !isBlocked)
    .flatMap((filing) => [
      createFilingSheet(input, filing, input.receipts),
      ...(filing.consumerSummary ? [createConsumerSheet(input, filing.consumerSummary)] : []),
    ]);
  return writeSheets([
    ...filingSheets,
    ...(input.annex ? createAnnexSheets(input, input.annex) : []),
  ]);
}

const TEMPLATE_COLUMNS: Record<ImportForm, Record<string, LayoutColumn['type']>> = {
  606: {
    'RNC o cédula': 'text',
    Proveedor: 'text',
    NCF: 'text',
    Fecha: 'date',
    'Monto en bienes': 'amount',
    'Monto en servicios': 'amount',
    ITBIS: 'amount',
    'Propina legal': 'amount',
    'Tipo de gasto': 'text',
    'Forma de pago': 'text',
    'NCF modificado': 'text',
  },
  607: {
    'RNC o cédula': 'text',
    Cliente: 'text',
    NCF: 'text',
    Fecha: 'date',
    'Monto sin ITBIS': 'amount',
    ITBIS: 'amount',
    'Propina legal': 'amount',
    'Forma de pago': 'text',
    'NCF modificado': 'text',
  },
};

/** The empty rows are formatted, so that Excel keeps the leading zeros of a typed cédula. */
const TEMPLATE_ROW_COUNT = 500;

export function createImportTemplate(form: ImportForm): Promise<Uint8Array> {
  const columns = Object.entries(TEMPLATE_COLUMNS[form]);
  const emptyRows = Array.from({ length: TEMPLATE_ROW_COUNT }, () =>
    columns.map(([, type]) => CELL_FACTORIES[type](null)),
  );
  return writeSheets([
    {
      sheet: FORM_LABELS[form].es,
      data: [createHeaderRow(columns.map(([heading]) => heading)), ...emptyRows],
      columns: columns.map(() => ({ width: COLUMN_WIDTH.standard })),
      stickyRowsCount: 1,
    },
  ]);
}
