import type { ExclusionReason } from '../../filings/entries.ts';
import type { Filing, FilingBlocker, FilingRecord } from '../../filings/prepare-filing.ts';
import type { Receipt } from '../../receipts/receipt.ts';
import type { ConsumerSummary } from '../../records/consumer-total.ts';
import { FORM_LABELS } from '../../regime/labels.ts';
import { formatNumericPeriod } from '../../values/period.ts';
import { listSummaryAmounts, type MonthReport } from './month-report.ts';

const EXCLUSION_TEXTS: Record<ExclusionReason, string> = {
  consumerPurchase: 'factura de consumo, no da crédito fiscal',
  smallConsumerSale: 'va en el resumen de consumo',
  textCorrection: 'nota sin monto',
};

/** These warnings only repeat why their receipt has no row. */
const EXCLUSION_WARNING_CODES = ['consumerPurchase', 'consumerPurchaseNote', 'consumerSale'];

function indentLine(line: string): string {
  return `  ${line}`;
}

export function describeRecord(record: FilingRecord | Receipt): string {
  if (!('form' in record)) return record.ncf;
  const number = record.ncf ?? record.documentNumber ?? 'Sin NCF';
  const counterparty = record.counterpartyName ?? record.counterpartyTaxId;
  return counterparty === null ? number : `${number} (${counterparty})`;
}

function describeBlocker(blocker: FilingBlocker): string {
  if (blocker.reason === 'tooManyRows')
    return `Pasa de ${blocker.maxRowCount} filas, el máximo de la DGII.`;
  if (blocker.reason === 'overlappingImport')
    return 'Dos importaciones de ventas de consumo repiten facturas.';
  const { record } = blocker;
  if (blocker.reason === 'draft') return `Por revisar: ${describeRecord(record)}`;
  return `Error en ${describeRecord(record)}: ${record.issues[0]?.message}`;
}

function describeSummary(summary: ConsumerSummary): string[] {
  const lines = [
    `Cantidad de NCF emitidos: ${summary.invoiceCount}`,
    ...listSummaryAmounts(summary).map(([label, amount]) => `${label}: ${amount}`),
  ];
  return [
    'Resumen de facturas de consumo, para escribirlo en la Oficina Virtual:',
    ...lines.map(indentLine),
  ];
}

function describeFile({ recordCount, fileName, consumerSummary }: Filing): string {
  if (recordCount > 0) return `${fileName}: ${recordCount} ${recordCount === 1 ? 'fila' : 'filas'}`;
  return consumerSummary
    ? 'Sin archivo: solo hubo facturas de consumo.'
    : 'Sin archivo: no tiene filas y se declara en cero.';
}

function describeFiling(filing: Filing): string[] {
  if (filing.isBlocked)
    return ['NO SE INCLUYE. Falta resolver:', ...filing.blockers.map(describeBlocker)];
  return [
    describeFile(filing),
    ...filing.leftOut.map(
      ({ receipt, reason }) => `Sin fila: ${describeRecord(receipt)}, ${EXCLUSION_TEXTS[reason]}.`,
    ),
    ...filing.warnings
      .filter(({ issue }) => !EXCLUSION_WARNING_CODES.includes(issue.code))
      .map(({ record, issue }) => `Aviso en ${describeRecord(record)}: ${issue.message}`),
    ...(filing.consumerSummary ? describeSummary(filing.consumerSummary) : []),
  ];
}

/** Returns lines that say what each filing's file holds, and what was left out and why. */
export function describeReport({ business, period, filings }: MonthReport): string[] {
  return [
    `${business.name} · RNC o cédula ${business.taxId} · Período ${formatNumericPeriod(period)}`,
    '',
    ...filings.flatMap((filing) => [
      `${filing.form} · ${FORM_LABELS[filing.form].es}`,
      ...describeFiling(filing).map(indentLine),
      '',
    ]),
  ];
}
