import {
  CONFIDENCE,
  rankByScore,
  type FieldName,
  type Finding,
  type Findings,
} from '../fields/finding.ts';
import type { Pass } from './pass.ts';

type VotedField = 'ncf' | 'issuerTaxId' | 'issuerName' | 'issueDate' | 'total' | 'itbis';

/** The passes vote on `voted`. The fields that depend on those come from the winning pass. */
interface FieldGroup {
  voted: VotedField[];
  dependent: FieldName[];
}

const FIELD_GROUPS: FieldGroup[] = [
  { voted: ['ncf'], dependent: ['modifiedNcf'] },
  { voted: ['issuerTaxId'], dependent: ['buyerTaxId', 'buyerName'] },
  { voted: ['issuerName'], dependent: [] },
  { voted: ['issueDate'], dependent: [] },
  {
    voted: ['total', 'itbis'],
    dependent: [
      'currency',
      'subtotal',
      'amountGoods',
      'amountServices',
      'isc',
      'otherTaxes',
      'tip',
      'paymentMethod',
      'paymentSplit',
    ],
  },
];

/** One reading that passes a check outweighs several that fail it. */
function getVoteWeight({ confidence }: Finding): number {
  return confidence ** 4;
}

function countVotes(passes: Pass[], name: VotedField, value: string | undefined): number {
  return passes
    .flatMap(({ findings }) => findings[name] ?? [])
    .filter((finding) => finding.value === value)
    .reduce((sum, finding) => sum + getVoteWeight(finding), 0);
}

/** Where no check settles a disagreement between the passes, the field needs review. */
function mergeConfidence(winner: Finding, votes: Finding[]): number {
  const agreeing = votes.filter(({ value }) => value === winner.value);
  const confidence = Math.max(...agreeing.map((vote) => vote.confidence));
  const isSettled =
    agreeing.length === votes.length || agreeing.some((vote) => vote.isCorroborated);
  return isSettled ? confidence : Math.min(confidence, CONFIDENCE.ambiguous);
}

function mergeGroup(passes: Pass[], { voted, dependent }: FieldGroup): Findings {
  const [winner] = rankByScore(
    passes.map(({ findings }) => {
      const votes = voted.map((name) => countVotes(passes, name, findings[name]?.value));
      return { findings, score: votes.reduce((sum, count) => sum + count) };
    }),
  );
  const merged: Findings = Object.fromEntries(
    dependent.map((name) => [name, winner?.findings[name]]),
  );
  for (const name of voted) {
    const finding = winner?.findings[name];
    const votes = passes.flatMap(({ findings }) => findings[name] ?? []);
    merged[name] = finding && { ...finding, confidence: mergeConfidence(finding, votes) };
  }
  return merged;
}

export function mergePasses(firstPass: Pass, laterPasses: Pass[]): Pass {
  const groups = FIELD_GROUPS.map((group) => mergeGroup([firstPass, ...laterPasses], group));
  const findings: Findings = Object.assign({}, firstPass.findings, ...groups);
  const notices = firstPass.notices.filter(
    (notice) => notice !== 'notFiscalDocument' || !findings.ncf,
  );
  return { ...firstPass, findings, notices };
}
