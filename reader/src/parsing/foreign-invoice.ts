import { collectAlignedFigures } from '../amounts/align-figures.ts';
import { selectAmounts } from '../amounts/select-amounts.ts';
import { UNITED_STATES_CODE } from '../fields/country-names.ts';
import { findImpliedCurrency, findStatedCurrency } from '../fields/currency.ts';
import { CONFIDENCE, type Findings } from '../fields/finding.ts';
import { findForeignSupplier } from '../fields/foreign-supplier.ts';
import { findDates } from '../fields/issue-date.ts';
import { findBuyerName, findCompanyName, findIssuerName } from '../fields/names.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import type { Row } from '../layout/rows.ts';

/** A foreign sales tax is not ITBIS, so the total is the only amount that is reported. */
export function parseForeignInvoice(rows: Row[], { filerTaxId, today }: ReadOptions): Findings {
  const supplier = findForeignSupplier(rows, filerTaxId);
  const isFromUnitedStates = supplier.country?.value === UNITED_STATES_CODE;
  const defaultOrder = isFromUnitedStates ? 'monthFirst' : 'dayFirst';
  const { issueDate } = findDates(rows, { today, defaultOrder });
  const { total } = selectAmounts(collectAlignedFigures(rows));
  if (!total && !issueDate) return {};

  const assumedDollars = {
    value: 'USD',
    confidence: isFromUnitedStates ? CONFIDENCE.trusted : CONFIDENCE.ambiguous,
  };
  const currency =
    findStatedCurrency(rows, total?.span) ??
    findImpliedCurrency(rows) ??
    (rows.some(({ text }) => text.includes('$')) ? assumedDollars : undefined);
  const buyerName = findBuyerName(rows, { total });
  const issuerName =
    findIssuerName(rows, { ...supplier, buyerName }) ?? findCompanyName(rows, buyerName?.value);
  return { ...supplier, issuerName, buyerName, issueDate, currency, total };
}
