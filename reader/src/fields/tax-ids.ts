import { getNcfKind, type NcfKind } from '@cuadre/core';
import type { ReadOptions } from '../invoice-reader.ts';
import type { Row } from '../layout/rows.ts';
import {
  getCell,
  getColumnOverlap,
  getDistanceBelow,
  getLabelText,
  type Span,
} from '../layout/spans.ts';
import {
  applyVerdict,
  CONFIDENCE,
  rankByScore,
  sumWeights,
  type Finding,
  type Findings,
} from './finding.ts';
import {
  classifyParty,
  extendOverLabel,
  findBlockHeading,
  isInBuyerBlock,
} from './party-labels.ts';
import type { TaxIdCandidate } from './tax-id-candidates.ts';

interface TaxIdContext extends Pick<ReadOptions, 'form' | 'filerTaxId'> {
  rows: Row[];
  /** The fields that were read already. Their positions tell the letterhead from the rest. */
  findings: Pick<Findings, 'ncf' | 'issueDate' | 'total' | 'issuerTaxId'>;
}

interface ScoredCandidate extends TaxIdCandidate {
  /** Positive for the issuer and negative for the buyer. */
  issuerScore: number;
}

interface Assignment {
  issuer?: ScoredCandidate;
  buyer?: ScoredCandidate;
  score: number;
}

const ISSUER_WEIGHTS = {
  isKnownIssuer: 10,
  hasIssuerLabel: 4,
  hasBuyerLabel: -3,
  isInIssuerBlock: 1.5,
  isInBuyerBlock: -3,
  followsBuyerTaxId: 2.5,
  isUnderNameLabel: -1.5,
  isFirst: 1.5,
  /** Of two blocks side by side, either may be the letterhead. */
  isFirstBesideAnother: -0.9,
  isInLetterhead: 0.5,
  followsEmptyLabel: -1.5,
  precedesEmptyLabel: 1,
  isBelowNcf: -1.2,
  isBelowDate: -0.8,
  isInFooter: 2.2,
  isOnConsumerInvoice: 1.5,
  isFilerAsIssuer: 2.5,
  isFilerAsBuyer: -2.5,
};
const PRESENCE_WEIGHTS = { isAssigned: 1, isLabeled: 2, isTrusted: 1 };
const MIN_SCORE_MARGIN = 1.5;
const MIN_LONE_SCORE_MARGIN = 3.2;
const SELF_ISSUED_KINDS: (NcfKind | null)[] = ['informalPurchase', 'minorExpense', 'paymentAbroad'];
const TOP_ROW_COUNT = 3;
const RNC_LABEL = /R\.?N\.?C/;
/** In line heights. Centered and left-aligned lines of one ticket count as one column. */
const MAX_COLUMN_GAP = 3;

function isBelow(span: Span, landmark: Span | undefined): boolean {
  if (!landmark || landmark.row.pageIndex !== span.row.pageIndex) return false;
  const isInColumn = getColumnOverlap(span, getCell(landmark)) > -MAX_COLUMN_GAP;
  return isInColumn && span.row.index > landmark.row.index;
}

function isBeside(span: Span, other: Span | undefined): boolean {
  if (!other || other.row.pageIndex !== span.row.pageIndex) return false;
  return getColumnOverlap(span, other) < 0 && Math.abs(getDistanceBelow(span, other)) < 1;
}

/** Some letterheads are at the foot. A ticket that prints its NCF there puts the buyer there too. */
function isOnlyInFooter(
  value: string,
  candidates: TaxIdCandidate[],
  { findings }: TaxIdContext,
): boolean {
  const totalRowIndex = findings.total?.span?.row.index ?? Infinity;
  if ((findings.ncf?.span?.row.index ?? 0) > totalRowIndex) return false;
  const valuesAbove = new Set(
    candidates.filter(({ span }) => span.row.index <= totalRowIndex).map((other) => other.value),
  );
  // After both parties, a third tax id is the print shop's or the software vendor's.
  return !valuesAbove.has(value) && valuesAbove.size < 2;
}

/** The rows above the total where an RNC is blank or illegible. They show where the other party is. */
function listEmptyLabelRows(candidates: TaxIdCandidate[], { rows, findings }: TaxIdContext): Row[] {
  if (new Set(candidates.map(({ value }) => value)).size > 1) return [];
  return rows
    .slice(0, findings.total?.span?.row.index)
    .filter(({ text }) => RNC_LABEL.test(text))
    .filter(({ index }) => candidates.every(({ span }) => Math.abs(span.row.index - index) > 1));
}

function getLabeledSpan({ span, isLabeled }: TaxIdCandidate): Span {
  return isLabeled ? extendOverLabel(span) : getCell(span);
}

/** The buyer's block usually ends with its first tax id. */
function followsBuyerTaxId(
  candidate: TaxIdCandidate,
  candidates: TaxIdCandidate[],
  rows: Row[],
): boolean {
  return candidates
    .filter(({ isLabeled, span }) => isLabeled && isBelow(getLabeledSpan(candidate), span))
    .some((other) => isInBuyerBlock(rows, getLabeledSpan(other)));
}

function scoreAsIssuer(
  candidate: TaxIdCandidate,
  candidates: TaxIdCandidate[],
  context: TaxIdContext,
): number {
  const { rows, findings, form, filerTaxId } = context;
  // A stamp or a payment stub repeats a number, and only its first position tells whose it is.
  const firstOccurrence = candidates.find(({ value }) => value === candidate.value) ?? candidate;
  const span = getLabeledSpan(firstOccurrence);
  const isFirst = firstOccurrence === candidates[0];
  const isInFooter = isOnlyInFooter(candidate.value, candidates, context);
  const party = classifyParty(getLabelText(rows, candidate.span));
  const blockHeading = findBlockHeading(rows, span);
  const ncfKind = getNcfKind(findings.ncf?.value ?? null);
  const isFiler = candidate.value === filerTaxId;
  const isIssuedByFiler = form === '607' || SELF_ISSUED_KINDS.includes(ncfKind);
  const emptyLabelRows = listEmptyLabelRows(candidates, context);
  return sumWeights(ISSUER_WEIGHTS, {
    isKnownIssuer: candidate.value === findings.issuerTaxId?.value,
    hasIssuerLabel: party === 'issuer',
    hasBuyerLabel: party === 'buyer',
    isInIssuerBlock: blockHeading === 'issuer',
    isInBuyerBlock: blockHeading === 'buyer',
    followsBuyerTaxId:
      blockHeading === 'buyer' && followsBuyerTaxId(firstOccurrence, candidates, rows),
    isUnderNameLabel: blockHeading === 'name',
    isFirst,
    isFirstBesideAnother: isFirst && isBeside(span, candidates[1]?.span),
    // A tax-credit invoice prints both ids, so a lone one may be either.
    isInLetterhead:
      isFirst &&
      ncfKind !== 'taxCredit' &&
      (ncfKind !== null || candidate.isLabeled || span.row.index < TOP_ROW_COUNT) &&
      span.row.index <= (findings.issueDate?.span?.row.index ?? Infinity),
    followsEmptyLabel: !isInFooter && emptyLabelRows.some(({ index }) => index < span.row.index),
    precedesEmptyLabel: emptyLabelRows.some(({ index }) => index > span.row.index),
    isBelowNcf: !isInFooter && isBelow(span, findings.ncf?.span),
    isBelowDate: !isInFooter && isBelow(span, findings.issueDate?.span),
    isInFooter: isInFooter && ncfKind !== 'consumer',
    isOnConsumerInvoice: ncfKind === 'consumer',
    isFilerAsIssuer: isFiler && isIssuedByFiler,
    isFilerAsBuyer: isFiler && !isIssuedByFiler,
  });
}

function scorePresence(candidate: TaxIdCandidate | undefined): number {
  if (!candidate) return 0;
  return sumWeights(PRESENCE_WEIGHTS, {
    isAssigned: true,
    isLabeled: candidate.isLabeled,
    isTrusted: candidate.confidence >= CONFIDENCE.trusted,
  });
}

function listAssignments(candidates: ScoredCandidate[]): Assignment[] {
  const options = [...candidates, undefined];
  return options.flatMap((issuer) =>
    options
      .filter((buyer) => buyer?.value !== issuer?.value)
      .map((buyer) => {
        const roleScore = (issuer?.issuerScore ?? 0) - (buyer?.issuerScore ?? 0);
        return { issuer, buyer, score: roleScore + scorePresence(issuer) + scorePresence(buyer) };
      }),
  );
}

function createFinding(role: 'issuer' | 'buyer', ranking: Assignment[]): Finding | undefined {
  const [best] = ranking;
  const candidate = best?.[role];
  if (!candidate) return undefined;
  const rival = ranking.find((assignment) => assignment[role]?.value !== candidate.value);
  // With one tax id on the page, the other may be illegible or out of frame.
  const minMargin = best.issuer && best.buyer ? MIN_SCORE_MARGIN : MIN_LONE_SCORE_MARGIN;
  const isContested = rival !== undefined && best.score - rival.score < minMargin;
  const { value, span, confidence, isCorroborated = false } = candidate;
  return { value, span, ...applyVerdict(confidence, { isCorroborated, isContested }) };
}

/** An invoice has two parties. More candidates than this are a list of something else. */
const MAX_CANDIDATE_COUNT = 12;

/** Decides which tax id is the issuer's and which is the buyer's. */
export function assignTaxIds(
  candidates: TaxIdCandidate[],
  context: TaxIdContext,
): Pick<Findings, 'issuerTaxId' | 'buyerTaxId'> {
  const scoredCandidates = candidates.slice(0, MAX_CANDIDATE_COUNT).map((candidate) => ({
    ...candidate,
    issuerScore: scoreAsIssuer(candidate, candidates, context),
  }));
  const ranking = rankByScore(listAssignments(scoredCandidates));
  return {
    issuerTaxId: createFinding('issuer', ranking),
    buyerTaxId: createFinding('buyer', ranking),
  };
}
