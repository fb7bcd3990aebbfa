import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import {
  getCell,
  getLabelText,
  getLowestConfidence,
  getPrintedText,
  getText,
  listCells,
  matchSpans,
  type Span,
} from '../layout/spans.ts';
import { findCountryCode } from './country-names.ts';
import { findDateCandidates } from './date-candidates.ts';
import { CONFIDENCE, type Finding, type Findings } from './finding.ts';
import { extendOverLabel, isInBuyerBlock } from './party-labels.ts';

const classifyLabel = createClassifier({
  other: 'RNC, DATE, FECHA, TOTAL, AMOUNT, ACCOUNT, CUENTA, CUSTOMER, CLIENTE, PHONE, PERIOD',
  taxId: `TAX ID, TAX NUMBER, TAX NO, TAX REGISTRATION, FEDERAL ID, EIN, FEIN, TIN, VAT, GST, GSTIN, HST, ABN,
    NIF, CIF, RFC, NIT, RUC, RUT, CUIT, RIF, CNPJ, IDENTIFICACION FISCAL`,
  invoiceNumber: 'INVOICE, FACTURA, FOLIO',
  otherNumber: 'RECEIPT, RECIBO, DOCUMENT, NUMBER, NUMERO, ORDER',
});

/** A word of letters, digits and inner punctuation that holds a digit and is not an amount. */
const IDENTIFIER = /(?<![\w$€£,])(?=[A-Z/-]{0,20}\d)[A-Z\d](?:[\w./-]{0,28}[A-Z\d])?(?![\w%]|,\d)/g;
const AMOUNT = /^[\d.]+\.\d\d$/;
const MIN_TAX_ID_DIGIT_COUNT = 6;

function createIdentifierFinding(span: Span | undefined): Finding | undefined {
  return span && { value: getPrintedText(span), confidence: getLowestConfidence(span), span };
}

function listIdentifiers(row: Row): Span[] {
  const dates = findDateCandidates([row]).filter(({ isDamaged }) => !isDamaged);
  return matchSpans(row, IDENTIFIER)
    .map(({ span }) => span)
    .filter((span) => !AMOUNT.test(getText(span)))
    .filter(({ start }) => !dates.some(({ span }) => start >= span.start && start < span.end));
}

/** A European VAT number starts with a country's two letters, sometimes set apart. */
function extendOverCountryPrefix(span: Span): Span {
  const prefix = /(?<=[:.#] ?|VAT )(?!NO|NR|ID)[A-Z]{2} $/.exec(span.row.text.slice(0, span.start));
  return { ...span, start: prefix?.index ?? span.start };
}

export function findSupplierCountry(rows: Row[]): Finding | undefined {
  const countries = rows.flatMap(listCells).flatMap((span) => {
    const value = findCountryCode(getText(span));
    return value && !isInBuyerBlock(rows, span) ? [{ value, span }] : [];
  });
  const [first] = countries;
  const isUnanimous = countries.every(({ value }) => value === first?.value);
  return first && { ...first, confidence: isUnanimous ? CONFIDENCE.trusted : CONFIDENCE.ambiguous };
}

export function findForeignSupplier(
  rows: Row[],
  filerTaxId?: string,
): Pick<Findings, 'issuerTaxId' | 'documentNumber' | 'country'> {
  const identifiers = rows
    .flatMap(listIdentifiers)
    .map((span) => ({ span, label: classifyLabel(getLabelText(rows, span)) }))
    // A street number under the title "Invoice" is not the invoice's number.
    .filter(({ span }) => span.start > getCell(span).start || span.end === getCell(span).end);
  const taxId = identifiers.find(({ span, label }) => {
    const digits = getText(span).replace(/\D/g, '');
    if (label !== 'taxId' || digits.length < MIN_TAX_ID_DIGIT_COUNT) return false;
    return digits !== filerTaxId && !isInBuyerBlock(rows, extendOverLabel(span));
  });
  const documentNumber =
    identifiers.find(({ label }) => label === 'invoiceNumber') ??
    identifiers.find(({ label }) => label === 'otherNumber');
  return {
    issuerTaxId: createIdentifierFinding(taxId && extendOverCountryPrefix(taxId.span)),
    documentNumber: createIdentifierFinding(documentNumber?.span),
    country: findSupplierCountry(rows),
  };
}
