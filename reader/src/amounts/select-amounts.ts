import {
  CONFIDENCE,
  applyVerdict,
  type Finding,
  type Findings,
  type Verdict,
} from '../fields/finding.ts';
import { getLowestConfidence } from '../layout/spans.ts';
import type { Evidence } from './amount-index.ts';
import type { AmountRole } from './amount-roles.ts';
import { findRoundedNet } from './arithmetic-fit.ts';
import { CHARGE_NAMES, getNetCents } from './breakdowns.ts';
import { CENTS_PER_PESO, convertToMoney } from './cents.ts';
import type { Figures } from './figures.ts';
import { listAmountsWithRole, type LabeledAmount } from './label-amounts.ts';
import { mayLackDecimalPoint } from './printed-amounts.ts';
import { rankBreakdowns, type ScoredBreakdown } from './rank-breakdowns.ts';

/** Below this, no label and no arithmetic shows that any amount is the total. */
const MIN_SCORE = 1.4;
const MIN_SCORE_MARGIN = 1;
const MIN_CLEAR_LABEL_SCORE = 2;
const WEAK_LABEL_SCORE = 1;
const MIN_SUMMED_ITEM_COUNT = 2;
/** A sum that holds only within rounding fits less, since it cannot confirm the last digit. */
const MIN_CONFIRMING_FIT = 0.88;

function createFinding(cents: number, { amount }: Evidence, verdict: Verdict): Finding {
  const textConfidence =
    amount?.cents === cents ? getLowestConfidence(amount.span) : CONFIDENCE.uncertain;
  return {
    value: convertToMoney(cents),
    span: amount?.span,
    ...applyVerdict(textConfidence, verdict),
  };
}

function hasCloseRival(
  best: ScoredBreakdown,
  others: ScoredBreakdown[],
  name: 'total' | 'itbis',
): boolean {
  const rival = others.find(
    ({ breakdown }) => (breakdown[name] ?? 0) !== (best.breakdown[name] ?? 0),
  );
  return rival !== undefined && best.score - rival.score < MIN_SCORE_MARGIN;
}

function contradictsSubtotal(figures: Figures, { checks }: ScoredBreakdown): boolean {
  return figures.labeledSubtotals.length > 0 && checks.sumFit === 0 && !checks.hasGrossSubtotal;
}

function isAlignmentUnproven({ alignment }: Figures, { checks }: ScoredBreakdown): boolean {
  return alignment !== 'level' && checks.sumFit * checks.rateFit < MIN_CONFIRMING_FIT;
}

function describeTotal(
  figures: Figures,
  best: ScoredBreakdown,
  others: ScoredBreakdown[],
): Finding {
  const { breakdown, checks } = best;
  const evidence = figures.total.getEvidence(breakdown.total);
  if (figures.knownTotal !== undefined) {
    return createFinding(breakdown.total, evidence, { isCorroborated: true, isContested: false });
  }
  const isCorroborated =
    checks.sumFit >= MIN_CONFIRMING_FIT || checks.isTotalConfirmed || evidence.isRepeated;
  const isProven = evidence.score > 0 && checks.sumFit === 1 && checks.rateFit === 1;

  const isUnclear =
    evidence.score < MIN_CLEAR_LABEL_SCORE ||
    checks.isTotalBelowItem ||
    contradictsSubtotal(figures, best) ||
    evidence.amount?.decimalCount !== 2;
  return createFinding(breakdown.total, evidence, {
    isCorroborated,
    isContested:
      hasCloseRival(best, others, 'total') ||
      isAlignmentUnproven(figures, best) ||
      (evidence.amount !== undefined && mayLackDecimalPoint(evidence.amount)) ||
      (evidence.score <= WEAK_LABEL_SCORE && !isProven) ||
      (isUnclear && !isCorroborated),
  });
}

function describeItbis(
  figures: Figures,
  best: ScoredBreakdown,
  others: ScoredBreakdown[],
): Finding | undefined {
  const { breakdown, checks } = best;
  if (breakdown.itbis === undefined) return undefined;
  const evidence = figures.itbis.getEvidence(breakdown.itbis);
  const isCorroborated =
    checks.sumFit >= MIN_CONFIRMING_FIT ||
    evidence.isRepeated ||
    (evidence.similarity === 1 &&
      evidence.amount?.decimalCount !== 3 &&
      (checks.rateFit >= MIN_CONFIRMING_FIT || checks.isItbisRowSum || checks.isItbisColumnSum));
  const isUnclear = evidence.score < MIN_CLEAR_LABEL_SCORE || evidence.amount?.decimalCount !== 2;
  // A row of totals may also hold the number of items.
  const mayBeCount =
    evidence.amount?.roles.itbisColumn === 1 &&
    breakdown.itbis > 0 &&
    breakdown.itbis % CENTS_PER_PESO === 0;
  return createFinding(breakdown.itbis, evidence, {
    isCorroborated,
    isContested:
      hasCloseRival(best, others, 'itbis') ||
      isAlignmentUnproven(figures, best) ||
      checks.isItbisExcessive ||
      (breakdown.itbis === 0 && contradictsSubtotal(figures, best)) ||
      (mayBeCount && checks.sumFit + checks.rateFit === 0) ||
      (evidence.score < WEAK_LABEL_SCORE && checks.sumFit * checks.rateFit < MIN_CONFIRMING_FIT) ||
      (isUnclear && !isCorroborated),
  });
}

function describeCharges(figures: Figures, { breakdown, checks }: ScoredBreakdown): Findings {
  const addsUp = checks.sumFit >= MIN_CONFIRMING_FIT;
  const charges: Findings = {};
  for (const name of CHARGE_NAMES.filter((charge) => breakdown[charge] > 0)) {
    const evidence = figures[name].getEvidence(breakdown[name]);
    charges[name] = createFinding(breakdown[name], evidence, {
      isCorroborated: addsUp && evidence.score > 0,
      isContested: (checks.sumFit === 0 && checks.rateFit < 1) || checks.isVoluntaryTip,
    });
  }
  return charges;
}

/** An ITBIS that is illegible, or on another page, would be counted in the net amount. */
function mayLackItbis(figures: Figures, { breakdown, checks }: ScoredBreakdown): boolean {
  const isExplained =
    figures.items.lineSum === 0 || checks.isTotalConfirmed || checks.hasGrossSubtotal;
  return breakdown.itbis === undefined && (figures.mentionsItbis || !isExplained);
}

/** The net amount follows from the other amounts, so it takes the lowest of their confidences. */
function describeSubtotal(figures: Figures, best: ScoredBreakdown, parts: Findings): Finding {
  const net = findRoundedNet(figures, best.breakdown) ?? getNetCents(best.breakdown);
  const confidences = Object.values(parts).map((part) => part?.confidence ?? 1);
  return {
    value: convertToMoney(net),
    confidence: Math.min(mayLackItbis(figures, best) ? CONFIDENCE.ambiguous : 1, ...confidences),
    span: figures.subtotal.getEvidence(net).amount?.span ?? parts.total?.span,
  };
}

function createUnconfirmedFinding({ cents, span }: LabeledAmount): Finding {
  const confidence = Math.min(getLowestConfidence(span), CONFIDENCE.ambiguous);
  return { value: convertToMoney(cents), confidence, span };
}

/** No arithmetic confirms these, so they always need review. */
function findLabeledAmount(figures: Figures, ...roles: AmountRole[]): Finding | undefined {
  const amount = listAmountsWithRole(figures.amounts, ...roles).findLast(
    ({ cents, decimalCount }) => cents > 0 && decimalCount === 2,
  );
  return amount && createUnconfirmedFinding(amount);
}

/** The last amount in the column of items, if it is the sum of several above it. */
function findUnlabeledSum({ items, unrelatedValues }: Figures): Finding | undefined {
  const sum = items.lineTotals.slice(MIN_SUMMED_ITEM_COUNT).at(-1);
  if (!sum?.cents || sum.cents !== items.lineSum - sum.cents) return undefined;
  return unrelatedValues.includes(sum.cents) ? undefined : createUnconfirmedFinding(sum);
}

/** Picks the amounts that fit together best. */
export function selectAmounts(figures: Figures): Findings {
  const [best, ...others] = rankBreakdowns(figures);
  if (!best || (best.score < MIN_SCORE && figures.knownTotal === undefined)) {
    return {
      total: findUnlabeledSum(figures),
      itbis: findLabeledAmount(figures, 'itbis', 'totalItbis'),
    };
  }
  const parts = {
    total: describeTotal(figures, best, others),
    itbis: describeItbis(figures, best, others),
    ...describeCharges(figures, best),
  };
  return {
    subtotal: describeSubtotal(figures, best, parts),
    ...parts,
    itbisWithheld: findLabeledAmount(figures, 'itbisWithheld'),
    isrWithheld: findLabeledAmount(figures, 'isrWithheld'),
  };
}
