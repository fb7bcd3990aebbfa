import { getNetAmount } from '../receipts/amounts.ts';
import { isConsumerPurchase } from '../receipts/classification.ts';
import type { ValidatedReceipt } from '../receipts/issue.ts';
import type { Receipt } from '../receipts/receipt.ts';
import { isLateCreditNote, type ValidationContext } from '../receipts/validation-context.ts';
import { ANNEX_A_MAP, type AnnexABox, type AnnexASourceBox } from '../regime/annex-a-map.ts';
import { prorateMoney, subtractMoney, sumMoney, ZERO, type Money } from '../values/money.ts';
import type { Period } from '../values/period.ts';
import { getBoxRoute } from './box-route.ts';
import { applySign } from './entries.ts';
import { omitLaterPaymentIssues } from './filing-receipts.ts';
import { validateLedger, type Ledger, type LedgerInput } from './ledger.ts';

/** The columns "Compras locales" and "Servicios". Imports come from customs, not from the 606. */
export interface BoxAmounts {
  goods: Money;
  services: Money;
  total: Money;
}

/** What one receipt adds to one box. A credit note's amounts are negative. */
type AnnexAEntry = BoxAmounts & { receipt: ValidatedReceipt; box: AnnexASourceBox };

type AnnexAExclusionReason = 'consumerPurchase' | 'lateCreditNote' | 'draft' | 'error';
type CoefficientBox = '54' | '55' | '56';

export interface AnnexA {
  version: string;
  /** The coefficient (54) comes from the IT-1, so 55 and 56 are present only when 53 is empty. */
  boxes: Record<Exclude<AnnexABox, CoefficientBox>, BoxAmounts> &
    Partial<Record<CoefficientBox, BoxAmounts>>;
  entries: AnnexAEntry[];
  leftOut: { receipt: ValidatedReceipt; reason: AnnexAExclusionReason; itbis: Money }[];
}

function isPurchaseOfPeriod(receipt: Receipt, period: Period): boolean {
  return receipt.form === '606' && receipt.period === period;
}

function findExclusionReason(
  purchase: ValidatedReceipt,
  context: ValidationContext,
): AnnexAExclusionReason | null {
  if (purchase.status === 'draft' || purchase.status === 'error') return purchase.status;
  if (isConsumerPurchase(purchase)) return 'consumerPurchase';
  return isLateCreditNote(purchase, context) ? 'lateCreditNote' : null;
}

/** The goods share is rounded and services take the remainder, so the two always add up. */
function createEntries(receipt: ValidatedReceipt, context: ValidationContext): AnnexAEntry[] {
  if (receipt.itbis === ZERO) return [];
  const total = applySign(receipt, receipt.itbis);
  const goods = prorateMoney(total, receipt.amountGoods, getNetAmount(receipt));
  const services = subtractMoney(total, goods);
  const route = getBoxRoute(receipt, context);
  if (route.goods === route.services)
    return [{ receipt, box: route.goods, goods, services, total }];
  return [
    { receipt, box: route.goods, goods, services: ZERO, total: goods },
    { receipt, box: route.services, goods: ZERO, services, total: services },
  ].filter((entry) => entry.total !== ZERO);
}

function sumBoxes(entries: readonly AnnexAEntry[]): AnnexA['boxes'] {
  const sumEntries = (...boxes: readonly AnnexASourceBox[]): BoxAmounts => {
    const selected = entries.filter(({ box }) => boxes.includes(box));
    const goods = sumMoney(selected.map((entry) => entry.goods));
    const services = sumMoney(selected.map((entry) => entry.services));
    return { goods, services, total: sumMoney([goods, services]) };
  };
  const boxes = {
    45: sumEntries('45'),
    46: sumEntries('46'),
    47: sumEntries('47'),
    48: sumEntries(...ANNEX_A_MAP.costBoxes),
    49: sumEntries('49'),
    50: sumEntries('50'),
    51: sumEntries('51'),
    52: sumEntries(...ANNEX_A_MAP.deductibleBoxes),
    53: sumEntries('53'),
  };
  const needsCoefficient = boxes[53].goods !== ZERO || boxes[53].services !== ZERO;
  return needsCoefficient ? boxes : { ...boxes, 55: boxes[53], 56: boxes[52] };
}

export function buildAnnexA({ receipts, context }: Ledger, period: Period): AnnexA {
  const classified = receipts
    .filter((receipt) => isPurchaseOfPeriod(receipt, period))
    .map(omitLaterPaymentIssues)
    .map((receipt) => ({ receipt, reason: findExclusionReason(receipt, context) }));
  const entries = classified.flatMap(({ receipt, reason }) =>
    reason ? [] : createEntries(receipt, context),
  );
  const leftOut = classified.flatMap(({ receipt, reason }) =>
    reason ? [{ receipt, reason, itbis: applySign(receipt, receipt.itbis) }] : [],
  );
  return { version: ANNEX_A_MAP.version, boxes: sumBoxes(entries), entries, leftOut };
}

/** Validates the receipts afresh and computes section IX of the IT-1's Annex A. */
export function annexA(input: LedgerInput & { period: Period }): AnnexA {
  const ledger = validateLedger(input, (receipt) => isPurchaseOfPeriod(receipt, input.period));
  return buildAnnexA(ledger, input.period);
}
