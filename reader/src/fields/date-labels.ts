import type { Day } from '@cuadre/core';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import {
  getCell,
  getColumnOverlap,
  getDistanceBelow,
  getHeadingText,
  getLeadingText,
  getText,
  listCellsInColumn,
  type Span,
} from '../layout/spans.ts';

const classifyLabel = createClassifier({
  modified: 'MODIFICA, AFECTA, FACTURA ORIGINAL',
  expiry:
    'VENCE, VENCIMIENTO, VENC, VCTO, VTO, FV, VALIDO, VALIDA, VALIDEZ, EXPIRA, CADUCA, DUE, EXPIRES',
  unrelated: `HASTA, DESDE, VIGENCIA, LIMITE, ANTES DE, RES, RES DGII, RESOLUCION, PERIODO, ANTERIOR,
    ULTIMO, PROXIMO, NACIMIENTO, NAC, VIAJE, VUELO, GARANTIA, LOTE, PERIOD, DELIVERY, RENEWS`,
  secondary: `FIRMA, VALIDACION, IMPRESION, IMPRESO, IMP, RECIBIDO, PEDIDO, ORDEN, PAGO, CORTE,
    ENTREGA, ENTRADA, LLEGADA, INICIO, PAID, ORDER, ARRIVAL`,
  issue: 'EMISION, EMITIDO, EMITIDA, EXPEDICION, ISSUE, ISSUED',
  invoice: 'FECHA FACTURA, FECHA DE FACTURA, FECHA DE LA FACTURA, FACTURADO EL, INVOICE DATE',
  date: 'FECHA, FEC, FCH, DATE, DIA, MES, ANO',
  // These only keep similar words from being taken for an expiry.
  none: 'VALIDO PARA, VALIDA PARA, VENDE, SALIDA',
});

export interface LabeledDate {
  value: Day;
  yearFirst: Day | null;
  span: Span;
  label: ReturnType<typeof classifyLabel>;
  isDamaged: boolean;
  /** Whether the day and the month may be the other way round. */
  isOrderUncertain: boolean;
}

const CITATION = /(DE|LA) ?FECHA\W*$/;
const TIME = /^\W{0,3}(HORA\W*)?\d\d?(:\d\d|\.\d\d\.\d\d(?!\d))/;
/** What joins the two ends of a period. */
const RANGE_CONNECTOR = /^\s?(-|AL?|TO)\s?$/;
const STAMP_TITLE = /^(RECIBIDO|PAGADO|DESPACHADO|ENTREGADO)$/;
/** In line heights. */
const MAX_STACKED_DISTANCE = 2;

export function isFollowedByTime({ row, end }: Span): boolean {
  return TIME.test(row.numericText.slice(end));
}

/** "Orden 412 de fecha ..." dates another document. */
export function isCitation(span: Span): boolean {
  return CITATION.test(getLeadingText(span));
}

export function isYearEnd(day: Day): boolean {
  return day.endsWith('-12-31');
}

function isInStamp(rows: Row[], span: Span): boolean {
  const [cellAbove] = listCellsInColumn(rows, getCell(span), 'above');
  return cellAbove !== undefined && STAMP_TITLE.test(getText(cellAbove));
}

export function findDateLabel(rows: Row[], span: Span): LabeledDate['label'] {
  const leadingText = getLeadingText(span);
  // "Fecha" starts its label, so the words before it belong to another field.
  const labelStart = isCitation(span) ? 0 : Math.max(0, leadingText.lastIndexOf('FECHA'));
  // A timestamp stands by itself, so the line above it is no heading.
  const headingText = isFollowedByTime(span) ? '' : getHeadingText(rows, span);
  const label = classifyLabel(leadingText.slice(labelStart)) ?? classifyLabel(headingText);
  return label === 'date' && isInStamp(rows, span) ? 'secondary' : label;
}

function isRange(first: LabeledDate, last: LabeledDate): boolean {
  const { row, end } = first.span;
  return (
    row === last.span.row &&
    first.value < last.value &&
    RANGE_CONNECTOR.test(row.text.slice(end, last.span.start))
  );
}

/** Neither end of "01/08/2026 al 31/08/2026" dates the invoice, whatever the period is called. */
export function relabelRanges(dates: LabeledDate[]): LabeledDate[] {
  return dates.map((date) =>
    !date.label && dates.some((other) => isRange(date, other) || isRange(other, date))
      ? { ...date, label: 'unrelated' }
      : date,
  );
}

function isMisalignedExpiry(expiry: LabeledDate, neighbor: LabeledDate): boolean {
  return (
    expiry.label === 'expiry' &&
    !isYearEnd(expiry.value) &&
    neighbor.label === undefined &&
    expiry.value < neighbor.value &&
    getColumnOverlap(expiry.span, neighbor.span) > 0 &&
    Math.abs(getDistanceBelow(expiry.span, neighbor.span)) <= MAX_STACKED_DISTANCE
  );
}

/**
 * On a preprinted form or curved paper, values may lie one line off their labels. Of two stacked
 * dates that share one expiry label, the later one is the expiry.
 */
export function realignExpiryLabel(dates: LabeledDate[]): LabeledDate[] {
  return dates.map((date) => {
    if (dates.some((other) => isMisalignedExpiry(date, other))) return { ...date, label: 'none' };
    return dates.some((other) => isMisalignedExpiry(other, date))
      ? { ...date, label: 'expiry' }
      : date;
  });
}

/** Beside a note's own date, "Fecha factura" dates the invoice that the note modifies. */
export function relabelNoteDates(dates: LabeledDate[]): LabeledDate[] {
  const noteDate = dates.find(({ label }) => label === 'issue' || label === 'date');
  return dates.map((date) =>
    noteDate && date.label === 'invoice' && date.value <= noteDate.value
      ? { ...date, label: 'modified' }
      : date,
  );
}
