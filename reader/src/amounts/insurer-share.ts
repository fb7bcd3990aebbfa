import { CONFIDENCE, type Finding, type Findings } from '../fields/finding.ts';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import { getLeadingText, getText, listCellsInColumn, type Span } from '../layout/spans.ts';
import { convertToCents, convertToMoney, sumColumn } from './cents.ts';
import { isLabel } from './entries.ts';
import type { PrintedAmount } from './printed-amounts.ts';

const HEALTH_MARK =
  /\b(ARS|NSS)\b|SENASA|PACIENTE|AFILIAD|CO-?PAGO|FARMA|CLINIC|MEDIC|HOSPITAL|LABORATORIO|DENTAL|OPTICA/;
/** In line heights: the items lie between a column's heading and its sum. */
const MAX_HEADING_DISTANCE = 30;

const classifyPayer = createClassifier({
  patient: `COPAGO, DIFERENCIA, DIF, PACIENTE, AFILIADO, ASEGURADO, CUOTA MODERADORA, NO CUBIERTO,
    COASEGURO`,
  insurer:
    'COBERTURA, COBERT, CUBIERTO, CUBRE, ARS, SENASA, SEGURO, ASEGURADORA, AUTORIZADO, RECLAMADO',
});

/** What one payer is charged, in centavos. */
interface Share {
  cents: number;
  span: Span;
}

function findColumnHeading(rows: Row[], span: Span): string {
  const heading = listCellsInColumn(rows, span, 'above', MAX_HEADING_DISTANCE).find(isLabel);
  return heading && !/\d/.test(getText(heading)) ? getText(heading) : '';
}

/** The amounts that the payer's label introduces, then the total of the payer's column. */
function listShares(rows: Row[], amounts: Share[], payer: 'patient' | 'insurer'): Share[] {
  const labeledShares = amounts.filter(({ span }) => classifyPayer(getLeadingText(span)) === payer);
  const column = amounts.filter(
    ({ span }) => classifyPayer(findColumnHeading(rows, span)) === payer,
  );
  const last = column.at(-1);
  if (!last) return labeledShares;
  const cents = sumColumn(column.map((share) => share.cents));
  return [...labeledShares, { cents, span: last.span }];
}

/** Returns undefined unless `total` includes an insurer's share. */
function findPatientShare(rows: Row[], amounts: Share[], total: Share): Share | undefined {
  const patientShares = listShares(rows, amounts, 'patient');
  const insurerShares = listShares(rows, amounts, 'insurer');
  const isDeducted = amounts
    .filter(({ span }) => span.row.index <= total.span.row.index)
    .some((gross) => insurerShares.some(({ cents }) => gross.cents - cents === total.cents));
  if (isDeducted || patientShares.some(({ cents }) => cents === total.cents)) return undefined;

  for (const { cents, span } of insurerShares.filter((share) => share.cents <= total.cents)) {
    const remainder = total.cents - cents;
    const printedRemainder = patientShares.find((share) => share.cents === remainder);
    if (printedRemainder) return printedRemainder;
    // Above the total, "cobertura" may name an item of an insurer's own invoice.
    if (span.row.index < total.span.row.index) continue;
    return remainder > 0 ? { ...total, cents: remainder } : (patientShares.at(-1) ?? total);
  }
  return undefined;
}

function deductCents({ value, confidence, span }: Finding, cents: number): Finding {
  return {
    value: convertToMoney(Math.max(0, convertToCents(value) - cents)),
    confidence: Math.min(confidence, CONFIDENCE.ambiguous),
    span,
  };
}

/**
 * Only the patient's share of a medical bill is the buyer's expense. Some issuers report that share
 * under the NCF and others the whole price, so the result needs review. With `isTotalKnown`, a QR
 * code shows what the issuer reported, and the amounts are only flagged.
 */
export function deductInsurerShare(
  rows: Row[],
  amounts: PrintedAmount[],
  findings: Findings,
  isTotalKnown: boolean,
): Findings {
  const { total, subtotal } = findings;
  if (!total?.span || !rows.some(({ text }) => HEALTH_MARK.test(text))) return findings;
  const printedTotal = { cents: convertToCents(total.value), span: total.span };
  const charges = amounts.filter(({ cents, decimalCount }) => cents > 0 && decimalCount > 0);
  const patientShare = findPatientShare(rows, charges, printedTotal);
  if (!patientShare) return findings;

  const { cents, span } = isTotalKnown ? printedTotal : patientShare;
  const deduction = printedTotal.cents - cents;
  return {
    ...findings,
    total: deductCents({ ...total, span }, deduction),
    subtotal: subtotal && deductCents(subtotal, deduction),
  };
}
