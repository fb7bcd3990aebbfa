import { CONFIDENCE, rankByScore } from '../fields/finding.ts';
import { isRecognized, listConfidences } from '../layout/spans.ts';
import type { AmountRole, RoleWeights } from './amount-roles.ts';
import type { LabeledAmount } from './label-amounts.ts';

/** What the page says in favor of one value for one field. */
export interface Evidence {
  score: number;
  /** From 0 to 1: how closely `amount` matches the value. */
  similarity: number;
  amount?: LabeledAmount;
  /** Whether the exact value is printed under a second fitting label. */
  isRepeated: boolean;
}

/** The amounts that may be one field of the invoice. */
export interface AmountIndex {
  /** Distinct values, the best labeled first. */
  listValues(maxCount: number): number[];
  getEvidence(cents: number): Evidence;
}

const SIMILARITY = {
  exact: 1,
  lostDecimals: 0.9,
  misreadCurrencySign: 0.8,
  uncertainDigit: 0.7,
  lostOrExtraDigit: 0.55,
  confidentDigit: 0.3,
};
/** Shorter numbers resemble each other by chance. */
const MIN_COMPARABLE_LENGTH = 4;
/** Only the best labeled amounts are checked for being a misreading. */
const MAX_COMPARED_COUNT = 16;
const REPETITION_FACTOR = 0.4;
const MIN_REPETITION_SCORE = 0.5;

function isOneDigitLonger(longer: string, shorter: string): boolean {
  if (longer.length !== shorter.length + 1) return false;
  const index = [...longer].findIndex((digit, position) => digit !== shorter[position]);
  return longer.slice(index + 1) === shorter.slice(index);
}

/** How likely it is that `amount` is `cents`, printed in full, cut short or misread. */
function getSimilarity(amount: LabeledAmount, cents: number): number {
  if (amount.cents === cents) return SIMILARITY.exact;
  const { digits, decimalCount, span } = amount;
  const expected = String(cents);
  if (expected.length < MIN_COMPARABLE_LENGTH) return 0;
  if (decimalCount < 2 && digits === expected.slice(0, decimalCount - 2))
    return SIMILARITY.lostDecimals;
  if (!isRecognized(span)) return 0;

  // "2.514" may be "2,514" without its decimals.
  if (decimalCount === 3 && digits === expected.slice(0, -2)) return SIMILARITY.lostDecimals;

  if (digits === expected) return SIMILARITY.lostDecimals;
  if (/^[358]/.test(digits) && digits.slice(1) === expected) return SIMILARITY.misreadCurrencySign;
  if (isOneDigitLonger(digits, expected) || isOneDigitLonger(expected, digits)) {
    return SIMILARITY.lostOrExtraDigit;
  }
  if (digits.length !== expected.length) return 0;
  const index = [...digits].findIndex((digit, position) => digit !== expected[position]);
  if (digits.slice(index + 1) !== expected.slice(index + 1)) return 0;
  const isConfident = (listConfidences(span)[index] ?? 0) >= CONFIDENCE.trusted;
  return isConfident ? SIMILARITY.confidentDigit : SIMILARITY.uncertainDigit;
}

function scoreLabels({ roles }: LabeledAmount, roleScores: RoleWeights): number {
  const names = Object.keys(roles) as AmountRole[];
  return Math.max(0, ...names.map((role) => (roles[role] ?? 0) * (roleScores[role] ?? 0)));
}

/** `roleScores` says how much a label of each role speaks for the field. */
export function createAmountIndex(amounts: LabeledAmount[], roleScores: RoleWeights): AmountIndex {
  const entries = rankByScore(
    amounts.map((amount) => ({ amount, score: scoreLabels(amount, roleScores) })),
  );
  const labeledEntries = entries.filter(({ score }) => score > 0);
  const entriesByCents = new Map<number, typeof entries>();
  for (const entry of entries) {
    const { cents } = entry.amount;
    entriesByCents.set(cents, [...(entriesByCents.get(cents) ?? []), entry].slice(0, 2));
  }
  const evidenceByCents = new Map<number, Evidence>();

  function collectEvidence(cents: number): Evidence {
    const otherEntries = labeledEntries
      .slice(0, MAX_COMPARED_COUNT)
      .filter(({ amount }) => amount.cents !== cents);
    const [best, second] = rankByScore(
      [...(entriesByCents.get(cents) ?? []), ...otherEntries]
        .map(({ amount, score }) => {
          const similarity = getSimilarity(amount, cents);
          return { amount, similarity, score: score * similarity };
        })
        .filter(({ similarity }) => similarity > 0),
    );
    if (!best) return { score: 0, similarity: 0, isRepeated: false };
    const repetitionScore = second?.similarity === 1 ? second.score : 0;
    return {
      ...best,
      similarity: Math.max(best.similarity, second?.similarity ?? 0),
      score: best.score + REPETITION_FACTOR * repetitionScore,
      isRepeated: best.similarity === 1 && repetitionScore >= MIN_REPETITION_SCORE,
    };
  }

  return {
    listValues(maxCount) {
      const values = labeledEntries.map(({ amount }) => amount.cents);
      return [...new Set(values)].slice(0, maxCount);
    },
    getEvidence(cents) {
      const evidence = evidenceByCents.get(cents) ?? collectEvidence(cents);
      evidenceByCents.set(cents, evidence);
      return evidence;
    },
  };
}
