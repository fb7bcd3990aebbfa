import type { ReadingNotice } from '@cuadre/core';
import { collectAlignedFigures } from '../amounts/align-figures.ts';
import { convertToCents } from '../amounts/cents.ts';
import type { Figures } from '../amounts/figures.ts';
import { deductInsurerShare } from '../amounts/insurer-share.ts';
import { selectAmounts } from '../amounts/select-amounts.ts';
import type { QrLink } from '../ecf/qr-link.ts';
import { findStatedCurrency } from '../fields/currency.ts';
import { findTitles, type DocumentTitle } from '../fields/document-title.ts';
import {
  CONFIDENCE,
  omitAbsent,
  type Finding,
  type Findings,
  type ParsedInvoice,
} from '../fields/finding.ts';
import { findDates } from '../fields/issue-date.ts';
import { findBuyerName, findIssuerName } from '../fields/names.ts';
import { findNcfCandidates } from '../fields/ncf-candidates.ts';
import { selectNcfs } from '../fields/ncf.ts';
import { findPayment } from '../fields/payment.ts';
import { splitGoodsAndServices } from '../fields/services-share.ts';
import { findTaxIdCandidates } from '../fields/tax-id-candidates.ts';
import { assignTaxIds } from '../fields/tax-ids.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import type { Row } from '../layout/rows.ts';
import type { Span } from '../layout/spans.ts';
import { applyQrFindings } from './apply-qr-link.ts';

const PESOS: Finding = { value: 'DOP', confidence: CONFIDENCE.trusted };

/** Every place that prints the total or a part of it. Often only one of them names the currency. */
function listOccurrences({ amounts }: Figures, { total, subtotal, itbis }: Findings): Span[] {
  const values = [total, subtotal, itbis].map((part) => part && convertToCents(part.value));
  return amounts.filter(({ cents }) => cents > 0 && values.includes(cents)).map(({ span }) => span);
}

/** The QR code's total is always in pesos, even where the invoice is printed in dollars. */
function readAmounts(rows: Row[], figures: Figures, qrTotal: Finding | undefined): Findings {
  const printed = selectAmounts(figures);
  const currency =
    printed.total &&
    findStatedCurrency(rows, printed.total.span, listOccurrences(figures, printed));
  if (!qrTotal) return { ...printed, currency };

  const knownTotal = convertToCents(qrTotal.value);
  const isPrinted = figures.amounts.some(({ cents }) => cents === knownTotal);
  if (!isPrinted && currency && currency.value !== PESOS.value) return { ...printed, currency };

  const amounts = selectAmounts({ ...figures, knownTotal });
  const { total } = applyQrFindings(isPrinted ? amounts : printed, { total: qrTotal });
  return { ...amounts, total, currency: PESOS };
}

/** Insurance is exempt from ITBIS. What an insurer calls "impuesto" is ISC. */
function reclassifyInsuranceTax(rows: Row[], amounts: Findings): Findings {
  const hasWord = (word: string): boolean => rows.some(({ text }) => text.includes(word));
  const isInsurance = hasWord('POLIZA') && hasWord('PRIMA') && !hasWord('ITBIS');
  return isInsurance && !amounts.isc
    ? { ...amounts, isc: amounts.itbis, itbis: undefined }
    : amounts;
}

/** An invoice whose NCF is illegible still has the label or the title of a fiscal receipt. */
function hasFiscalContent(rows: Row[], titles: DocumentTitle[]): boolean {
  if (titles.some(({ kind }) => kind === 'notFiscal')) return false;
  return titles.length > 0 || rows.some(({ text }) => /NCF\W*\w*\d/.test(text));
}

export function parseDominicanInvoice(
  rows: Row[],
  qrLink: QrLink | undefined,
  options: ReadOptions,
): ParsedInvoice {
  const { total: qrTotal, ...qrFindings } = qrLink?.findings ?? {};
  const titles = findTitles(rows);
  const figures = collectAlignedFigures(rows);
  const ncfs = selectNcfs(findNcfCandidates(rows), titles);
  const amounts = reclassifyInsuranceTax(rows, readAmounts(rows, figures, qrTotal));
  const values = {
    ...ncfs,
    ...findDates(rows, { ...options, ncf: ncfs.ncf?.value }),
    ...deductInsurerShare(rows, figures.amounts, amounts, qrTotal !== undefined),
  };
  const taxIds = assignTaxIds(findTaxIdCandidates(rows), {
    ...options,
    rows,
    findings: applyQrFindings(values, qrFindings),
  });
  const findings = omitAbsent(applyQrFindings({ ...values, ...taxIds }, qrFindings));
  if (Object.keys(findings).length === 0) return { findings, notices: [] };

  const notices: ReadingNotice[] = [];
  if (!findings.ncf && !hasFiscalContent(rows, titles)) notices.push('notFiscalDocument');
  if (qrLink?.isTestDocument) notices.push('testDocument');

  const buyerName = findings.buyerTaxId && findBuyerName(rows, findings);
  return {
    findings: {
      ...findings,
      issuerName: findIssuerName(rows, { ...findings, buyerName }),
      buyerName,
      currency: findings.currency ?? PESOS,
      ...splitGoodsAndServices(rows, figures.items, findings),
      ...findPayment(rows, figures.amounts, findings.total?.value),
    },
    notices,
  };
}
