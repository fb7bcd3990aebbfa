import type { QrLink } from '../ecf/qr-link.ts';
import { findTitles } from '../fields/document-title.ts';
import { CONFIDENCE, type ParsedInvoice } from '../fields/finding.ts';
import { findSupplierCountry } from '../fields/foreign-supplier.ts';
import { findNcfCandidates } from '../fields/ncf-candidates.ts';
import { selectNcfs } from '../fields/ncf.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import { buildRows, type Row } from '../layout/rows.ts';
import type { PageText } from '../page-text.ts';
import { parseDominicanInvoice } from './dominican-invoice.ts';
import { parseForeignInvoice } from './foreign-invoice.ts';

const DOMINICAN_MARK = /ITBIS|NCF|RD\$|DOP/;

/** The first invoice ends before the first page that has another NCF of its own. */
function countFirstInvoicePages(rows: Row[], pageCount: number): number {
  if (pageCount === 1) return 1;
  const candidates = findNcfCandidates(rows);
  const titles = findTitles(rows.filter(({ pageIndex }) => pageIndex === 0));
  const pageNcfs = Array.from({ length: pageCount }, (_, pageIndex) => {
    const pageCandidates = candidates.filter(({ span }) => span.row.pageIndex === pageIndex);
    const { ncf } = selectNcfs(pageCandidates, titles);
    return ncf && ncf.confidence >= CONFIDENCE.trusted ? ncf.value : undefined;
  });
  const firstNcf = pageNcfs.find(Boolean);
  const nextInvoiceIndex = pageNcfs.findIndex((ncf) => ncf !== undefined && ncf !== firstNcf);
  return nextInvoiceIndex === -1 ? pageCount : nextInvoiceIndex;
}

function hasForeignAddress(rows: Row[]): boolean {
  const isDominican = rows.some(({ text }) => DOMINICAN_MARK.test(text));
  return !isDominican && findSupplierCountry(rows) !== undefined;
}

function parseIfForeign(rows: Row[], options: ReadOptions): ParsedInvoice | undefined {
  const isExpected = options.form === '609';
  if (!isExpected && !hasForeignAddress(rows)) return undefined;
  // The payer's own B17 or E47 also belongs on the 609, and it is a Dominican document.
  if (
    findNcfCandidates(rows).some(
      ({ hasSeriesLetter, isRepaired }) => hasSeriesLetter && !isRepaired,
    )
  )
    return undefined;

  const findings = parseForeignInvoice(rows, options);
  if (isExpected) return { findings, notices: [] };
  const { country, currency, documentNumber } = findings;
  return country && currency && documentNumber && { findings, notices: ['notFiscalDocument'] };
}

export function parsePages(
  pages: PageText[],
  options: ReadOptions = {},
  qrLink?: QrLink,
): ParsedInvoice {
  const allRows = buildRows(pages);
  const foreignInvoice = qrLink ? undefined : parseIfForeign(allRows, options);
  if (foreignInvoice) return foreignInvoice;

  const pageCount = countFirstInvoicePages(allRows, pages.length);
  if (pageCount === pages.length) return parseDominicanInvoice(allRows, qrLink, options);

  // The QR code may be another invoice's.
  const rows = allRows.filter(({ pageIndex }) => pageIndex < pageCount);
  const { findings, notices } = parseDominicanInvoice(rows, undefined, options);
  return { findings, notices: [...notices, 'multipleInvoices'] };
}
