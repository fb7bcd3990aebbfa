import { PAYMENT_METHOD, ROUNDING_TOLERANCE, type Money } from '@cuadre/core';
import { PAYMENT_KEYWORDS } from '../amounts/amount-roles.ts';
import { convertToCents, convertToMoney, sumCents } from '../amounts/cents.ts';
import { listDistinctValues, type LabeledAmount } from '../amounts/label-amounts.ts';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import { getHeadingText, getText, listCells, type Span } from '../layout/spans.ts';
import { CONFIDENCE } from './finding.ts';
import { describePayments, type PaymentFindings } from './payment-split.ts';

const TENDERED_MEANS = ['cash', 'card', 'transfer', 'creditNote'] as const;

const classifyTerms = createClassifier({
  unrelated: 'CREDITO FISCAL, NOTA DE CREDITO, LIMITE',
  card: PAYMENT_KEYWORDS.card,
  transfer: PAYMENT_KEYWORDS.transfer,
  cash: PAYMENT_KEYWORDS.cash,
  credit: 'CREDITO, DIAS, POR COBRAR, X COBRAR, CXC',
});
const TERMS_LABEL = /PAGO|PAGADO|CONDICI|TERMINO|PLAZO|(VENTA|FACTURA) ?A ?CREDITO|PAYMENT METHOD/;
const MAX_TERMS_LENGTH = 50;

/** Reads rows such as "EFECTIVO 2,000.00" and "CAMBIO 820.00". */
function readTenders(amounts: LabeledAmount[], total: Money): PaymentFindings {
  const change = listDistinctValues(amounts, 'change').at(-1) ?? 0;
  const tenders = TENDERED_MEANS.map((means) => {
    const cents = listDistinctValues(amounts, means).at(-1) ?? 0;
    return { means, cents: means === 'cash' && cents > change ? cents - change : cents };
  }).filter(({ cents }) => cents > 0);

  const totalCents = convertToCents(total);
  const isSettled = sumCents(tenders.map(({ cents }) => cents)) === totalCents;
  const fullTenders = tenders
    .filter(({ cents }) => cents + change >= totalCents - convertToCents(ROUNDING_TOLERANCE))
    .slice(0, 1);
  const payments = (isSettled ? tenders : fullTenders).map(({ means, cents }) => ({
    means,
    amount: convertToMoney(cents),
  }));
  return describePayments(payments, isSettled ? CONFIDENCE.corroborated : CONFIDENCE.trusted);
}

function readTerms(rows: Row[], cell: Span): PaymentFindings['paymentMethod'] {
  const text = getText(cell);
  const means = text.length <= MAX_TERMS_LENGTH && classifyTerms(text);
  if (!means || means === 'unrelated' || /\b0[.,]00$/.test(cell.row.text)) return undefined;
  const isLabeled =
    TERMS_LABEL.test(cell.row.text.slice(0, cell.end)) ||
    TERMS_LABEL.test(getHeadingText(rows, cell));
  return isLabeled
    ? { value: PAYMENT_METHOD[means], confidence: CONFIDENCE.trusted, span: cell }
    : undefined;
}

export function findPayment(rows: Row[], amounts: LabeledAmount[], total?: Money): PaymentFindings {
  const tendered = total === undefined ? {} : readTenders(amounts, total);
  if (tendered.paymentMethod) return tendered;
  const terms = rows.flatMap(listCells).flatMap((cell) => readTerms(rows, cell) ?? []);
  // A preprinted form lists every method beside a check box.
  const isUnanimous = terms.every(({ value }) => value === terms[0]?.value);
  return isUnanimous ? { paymentMethod: terms[0] } : {};
}
