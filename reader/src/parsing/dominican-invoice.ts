import type { ReadingNotice } from '@cuadre/core';
import { convertToCents } from '../amounts/cents.ts';
import { collectFigures } from '../amounts/figures.ts';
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

const PESOS: Finding = { value: 'DOP', confidence: CONFIDENCE.trusted };

/** A value from the QR code replaces the one that was read, and keeps its place on the page. */
function applyQrLink(findings: Findings, qrFindings: QrLink['findings']): Findings {
  const names = Object.keys(omitAbsent(qrFindings)) as (keyof typeof qrFindings)[];
  const exactFindings = names.map((name) => [name, { ...findings[name], ...qrFindings[name] }]);
  return { ...findings, ...Object.fromEntries(exactFindings) };
}

/** An invoice whose NCF is illegible still has the label or the title of a fiscal receipt. */
function looksFiscal(rows: Row[], titles: DocumentTitle[]): boolean {
  if (titles.some(({ kind }) => kind === 'notFiscal')) return false;
  return titles.length > 0 || rows.some(({ text }) => /NCF\W*\w*\d/.test(text));
}

export function parseDominicanInvoice(
  rows: Row[],
  qrLink: QrLink | undefined,
  options: ReadOptions,
): ParsedInvoice {
  const qrFindings = qrLink?.findings ?? {};
  const titles = findTitles(rows);
  const figures = collectFigures(rows, qrFindings.total && convertToCents(qrFindings.total.value));
  const values = {
    ...selectNcfs(findNcfCandidates(rows), titles),
    ...findDates(rows, options),
    ...selectAmounts(figures),
  };
  const taxIds = assignTaxIds(findTaxIdCandidates(rows), {
    ...options,
    rows,
    findings: applyQrLink(values, qrFindings),
  });
  const findings = omitAbsent(applyQrLink({ ...values, ...taxIds }, qrFindings));
  if (Object.keys(findings).length === 0) return { findings, notices: [] };

  const notices: ReadingNotice[] = [];
  if (!findings.ncf && !looksFiscal(rows, titles)) notices.push('notFiscalDocument');
  if (qrLink?.isTestDocument) notices.push('testDocument');

  const buyerName = findings.buyerTaxId && findBuyerName(rows, findings);
  return {
    findings: {
      ...findings,
      issuerName: findIssuerName(rows, { ...findings, buyerName }),
      buyerName,
      currency: findStatedCurrency(rows, findings.total?.span) ?? PESOS,
      ...splitGoodsAndServices(rows, figures.items, findings),
      ...findPayment(rows, figures.amounts, findings.total?.value),
    },
    notices,
  };
}
