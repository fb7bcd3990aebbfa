import type { Cell, Row, Sheet as XlsxSheet } from 'write-excel-file/universal-single-thread';
import type { AnnexA } from '../../filings/annex-a.ts';
import type { Filing } from '../../filings/prepare-filing.ts';
import type { Receipt } from '../../receipts/receipt.ts';
import type { ConsumerSummary } from '../../records/consumer-total.ts';
import { ANNEX_A_LABELS, type AnnexABox } from '../../regime/annex-a-map.ts';
import { FORM_LABELS } from '../../regime/labels.ts';
import type { LayoutColumn } from '../../regime/layouts.ts';
import { ZERO } from '../../values/money.ts';
import {
  CELL_FACTORIES,
  createAmountCell,
  createDateCell,
  createHeaderRow,
  createTextCell,
  createTitleRow,
} from './cells.ts';
import { listSummaryAmounts, type MonthReport } from './month-report.ts';

export type Sheet = XlsxSheet<never>;

/** In characters. */
export const COLUMN_WIDTH = { narrow: 10, standard: 17, wide: 48 };

interface SheetContent {
  name: string;
  title: string;
  columns: [heading: string, width: number][];
  rows: Row[];
}

function createSheet({ business, period }: MonthReport, content: SheetContent): Sheet {
  const topRows = [
    createTitleRow(content.title),
    [createTextCell(`RNC o cédula ${business.taxId} · Período ${period} · ${business.name}`)],
    createHeaderRow(content.columns.map(([heading]) => heading)),
  ];
  return {
    sheet: content.name,
    data: [...topRows, ...content.rows],
    columns: content.columns.map(([, width]) => ({ width })),
    stickyRowsCount: topRows.length,
    orientation: 'landscape',
  };
}

/** A zero in these says that the ITBIS is claimed, which an import cannot tell from a blank. */
const EXPLICIT_ZERO_COLUMN_IDS = ['itbisCost', 'itbisProportional'];

/** Half of a row's cells are empty or zero, and the time to write a workbook is per cell. */
function createFilingCell({ id, type }: LayoutColumn, value: string | null): Cell {
  const isUnusedAmount =
    type === 'amount' && value === ZERO && !EXPLICIT_ZERO_COLUMN_IDS.includes(id);
  return value === null || isUnusedAmount ? null : CELL_FACTORIES[type](value);
}

/** DGII's columns in their order. The 606 and 607 carry no names, so a last column adds them. */
export function createFilingSheet(
  report: MonthReport,
  filing: Filing,
  receipts: readonly Receipt[],
): Sheet {
  const { form, columns } = filing;
  const hasNameColumn = form === '606' || form === '607';
  const nameById = new Map(receipts.map(({ id, counterpartyName }) => [id, counterpartyName]));
  const sheetColumns: SheetContent['columns'] = columns.map(({ id, label }) => [
    label.es,
    id === 'payeeName' ? COLUMN_WIDTH.wide : COLUMN_WIDTH.standard,
  ]);
  if (hasNameColumn) sheetColumns.push(['Nombre', COLUMN_WIDTH.wide]);

  return createSheet(report, {
    name: form,
    title: `Formato ${form} · ${FORM_LABELS[form].es}`,
    columns: sheetColumns,
    rows: filing.rows.map(({ recordId, cells }) => [
      ...columns.map((column, index) => createFilingCell(column, cells[index] ?? null)),
      ...(hasNameColumn ? [createTextCell(nameById.get(recordId) ?? null)] : []),
    ]),
  });
}

export function createConsumerSheet(report: MonthReport, summary: ConsumerSummary): Sheet {
  return createSheet(report, {
    name: 'Resumen de consumo',
    title: 'Resumen general de facturas de consumo',
    columns: [
      ['Concepto', COLUMN_WIDTH.wide],
      ['Valor', COLUMN_WIDTH.standard],
    ],
    rows: [
      [createTextCell('Cantidad de NCF emitidos'), summary.invoiceCount],
      ...listSummaryAmounts(summary).map(([label, amount]) => [
        createTextCell(label),
        createAmountCell(amount),
      ]),
    ],
  });
}

const ANNEX_AMOUNT_COLUMNS: SheetContent['columns'] = [
  ['ITBIS en compras locales', COLUMN_WIDTH.standard],
  ['ITBIS en servicios', COLUMN_WIDTH.standard],
  ['ITBIS de la casilla', COLUMN_WIDTH.standard],
];

function createAnnexAmountCells(amounts: AnnexA['boxes'][AnnexABox]): Row {
  if (!amounts) return [createTextCell('Depende del coeficiente del IT-1')];
  return [amounts.goods, amounts.services, amounts.total].map(createAmountCell);
}

export function createAnnexSheets(
  report: MonthReport,
  { boxes, entries, leftOut }: AnnexA,
): Sheet[] {
  const pendingCount = leftOut.filter(
    ({ reason }) => reason === 'draft' || reason === 'error',
  ).length;
  const titleSuffix =
    pendingCount > 0 ? ` (incompleto; compras con error o por revisar: ${pendingCount})` : '';
  const boxNumbers = Object.keys(ANNEX_A_LABELS) as AnnexABox[];
  return [
    createSheet(report, {
      name: 'Anexo A',
      title: `Anexo A · ITBIS pagado${titleSuffix}`,
      columns: [
        ['Casilla', COLUMN_WIDTH.narrow],
        ['Concepto', COLUMN_WIDTH.wide],
        ...ANNEX_AMOUNT_COLUMNS,
      ],
      rows: boxNumbers.map((box) => [
        createTextCell(box),
        createTextCell(ANNEX_A_LABELS[box].es),
        ...createAnnexAmountCells(boxes[box]),
      ]),
    }),
    createSheet(report, {
      name: 'Detalle del Anexo A',
      title: `Anexo A · Detalle por factura${titleSuffix}`,
      columns: [
        ['Casilla', COLUMN_WIDTH.narrow],
        ['Proveedor', COLUMN_WIDTH.wide],
        ['RNC o cédula', COLUMN_WIDTH.standard],
        ['NCF', COLUMN_WIDTH.standard],
        ['Fecha', COLUMN_WIDTH.standard],
        ...ANNEX_AMOUNT_COLUMNS,
      ],
      rows: entries.map(({ box, receipt, ...amounts }) => [
        ...[box, receipt.counterpartyName, receipt.counterpartyTaxId, receipt.ncf].map(
          createTextCell,
        ),
        createDateCell(receipt.issueDate),
        ...createAnnexAmountCells(amounts),
      ]),
    }),
  ];
}
