import { CONFIDENCE, rankByScore, type Finding, type Findings } from '../fields/finding.ts';
import { getLowestConfidence } from '../layout/spans.ts';
import type { Evidence } from './amount-index.ts';
import type { AmountRole } from './amount-roles.ts';
import { CHARGE_NAMES, getNetCents, listBreakdowns } from './breakdowns.ts';
import { convertToMoney } from './cents.ts';
import { checkBreakdown, type CheckedBreakdown } from './check-breakdown.ts';
import type { Figures } from './figures.ts';
import { listAmountsWithRole } from './label-amounts.ts';

/** Below this, no label and no arithmetic shows that any amount is the total. */
const MIN_SCORE = 1.8;
const MIN_SCORE_MARGIN = 1;
const MIN_CLEAR_LABEL_SCORE = 2;
const MIN_SUM_FIT = 0.75;

interface Verdict {
  isCorroborated: boolean;
  isContested: boolean;
}

function createFinding(cents: number, evidence: Evidence, verdict: Verdict): Finding {
  const span = evidence.amount?.span;
  const isPrinted = span !== undefined && evidence.amount?.cents === cents;
  const textConfidence = isPrinted ? getLowestConfidence(span) : CONFIDENCE.doubtful;
  const confidence = Math.min(
    Math.max(textConfidence, verdict.isCorroborated ? CONFIDENCE.corroborated : 0),
    verdict.isContested ? CONFIDENCE.ambiguous : 1,
  );
  return { value: convertToMoney(cents), confidence, span };
}

function hasCloseRival([best, ...others]: CheckedBreakdown[], name: 'total' | 'itbis'): boolean {
  const rival = others.find(
    ({ breakdown }) => (breakdown[name] ?? 0) !== (best?.breakdown[name] ?? 0),
  );
  return best !== undefined && rival !== undefined && best.score - rival.score < MIN_SCORE_MARGIN;
}

function findLabeledAmount(figures: Figures, role: AmountRole): Finding | undefined {
  const amount = listAmountsWithRole(figures.amounts, role).findLast(
    ({ cents, decimalCount }) => cents > 0 && decimalCount === 2,
  );
  if (!amount) return undefined;
  const confidence = Math.min(getLowestConfidence(amount.span), CONFIDENCE.ambiguous);
  return { value: convertToMoney(amount.cents), confidence, span: amount.span };
}

/** Picks the amounts that fit together best. `knownTotal`, in centavos, comes from a QR code. */
export function selectAmounts(figures: Figures, knownTotal?: number): Findings {
  const isTotalKnown = knownTotal !== undefined;
  const ranking = rankByScore(
    listBreakdowns(figures, knownTotal).map((breakdown) =>
      checkBreakdown(figures, breakdown, isTotalKnown),
    ),
  );
  const [best] = ranking;
  if (!best || (best.score < MIN_SCORE && !isTotalKnown)) {
    return { itbis: findLabeledAmount(figures, 'itbis') };
  }

  const { breakdown, sumFit, rateFit } = best;
  const addsUp = sumFit >= MIN_SUM_FIT;
  const totalEvidence = figures.total.getEvidence(breakdown.total);
  const isTotalCorroborated =
    isTotalKnown || addsUp || best.isTotalConfirmed || totalEvidence.isRepeated;
  const total = createFinding(breakdown.total, totalEvidence, {
    isCorroborated: isTotalCorroborated,
    isContested:
      hasCloseRival(ranking, 'total') ||
      (totalEvidence.score === 0 && !isTotalKnown) ||
      (!isTotalCorroborated && totalEvidence.score < MIN_CLEAR_LABEL_SCORE),
  });
  const findings: Findings = { total };

  if (breakdown.itbis !== undefined) {
    const evidence = figures.itbis.getEvidence(breakdown.itbis);
    const isCorroborated =
      addsUp || rateFit >= 0.9 || evidence.isRepeated || (best.isItbisSum && evidence.score > 0);
    findings.itbis = createFinding(breakdown.itbis, evidence, {
      isCorroborated,
      isContested:
        hasCloseRival(ranking, 'itbis') ||
        best.isItbisExcessive ||
        (!isCorroborated && evidence.score < MIN_CLEAR_LABEL_SCORE),
    });
  }
  for (const name of CHARGE_NAMES.filter((charge) => breakdown[charge] > 0)) {
    const evidence = figures[name].getEvidence(breakdown[name]);
    findings[name] = createFinding(breakdown[name], evidence, {
      isCorroborated: addsUp && evidence.score > 0,
      isContested: !addsUp && rateFit < 1,
    });
  }

  const net = getNetCents(breakdown);
  const subtotal = {
    value: convertToMoney(net),
    confidence: Math.min(...Object.values(findings).map(({ confidence }) => confidence)),
    span: figures.subtotal.getEvidence(net).amount?.span ?? total.span,
  };
  return {
    ...findings,
    subtotal,
    itbisWithheld: findLabeledAmount(figures, 'itbisWithheld'),
    isrWithheld: findLabeledAmount(figures, 'isrWithheld'),
  };
}
