import { getNcfKind } from '@cuadre/core';
import { isRecognized } from '../layout/spans.ts';
import type { DocumentTitle } from './document-title.ts';
import { applyVerdict, rankByScore, sumWeights, type Findings } from './finding.ts';
import type { NcfCandidate } from './ncf-candidates.ts';

const WEIGHTS = {
  hasNcfLabel: 2,
  hasModifiedLabel: -4,
  hasOtherLabel: -1,
  hasSeriesLetter: 1,
  isRepaired: -1.5,
  matchesTitle: 1.5,
};
const MIN_SCORE_MARGIN = 1;

export function isNoteNcf(ncf: string): boolean {
  const kind = getNcfKind(ncf);
  return kind === 'creditNote' || kind === 'debitNote';
}

function matchesTitle({ value }: NcfCandidate, titles: DocumentTitle[]): boolean {
  return titles.some(({ kind }) => kind === getNcfKind(value));
}

function scoreCandidate(candidate: NcfCandidate, titles: DocumentTitle[]): number {
  const featureScore = sumWeights(WEIGHTS, {
    hasNcfLabel: candidate.label === 'ncf',
    hasModifiedLabel: candidate.label === 'modified',
    hasOtherLabel: candidate.label === 'other',
    hasSeriesLetter: candidate.hasSeriesLetter,
    isRepaired: candidate.isRepaired,
    matchesTitle: matchesTitle(candidate, titles),
  });
  return featureScore + candidate.confidence;
}

/** One misread digit turns a tax-credit NCF into a consumer one. */
function contradictsTitle(candidate: NcfCandidate, titles: DocumentTitle[]): boolean {
  const hasInvoiceTitle = titles.some(({ kind }) => kind === 'taxCredit' || kind === 'consumer');
  return isRecognized(candidate.span) && hasInvoiceTitle && !matchesTitle(candidate, titles);
}

/** A document has one NCF of its own, so a second, well-formed one makes the first uncertain. */
function isUnexplainedNcf({ label, hasSeriesLetter, isRepaired }: NcfCandidate): boolean {
  return label === undefined && hasSeriesLetter && !isRepaired;
}

export function selectNcfs(
  candidates: NcfCandidate[],
  titles: DocumentTitle[],
): Pick<Findings, 'ncf' | 'modifiedNcf'> {
  const [best, ...others] = rankByScore(
    candidates.map((candidate) => ({ ...candidate, score: scoreCandidate(candidate, titles) })),
  );
  if (!best) return {};
  const isNoteTitled = titles.some(({ kind }) => kind === 'creditNote' || kind === 'debitNote');
  if (best.label === 'modified' && isNoteTitled && !isNoteNcf(best.value)) {
    return { modifiedNcf: best };
  }

  const elsewhere = others.filter(
    ({ span }) =>
      span.row !== best.span.row || span.start >= best.span.end || span.end <= best.span.start,
  );
  const rivals = elsewhere.filter(({ value }) => value !== best.value);
  const modifiedNcf = isNoteNcf(best.value)
    ? (rivals.find(({ label }) => label === 'modified') ??
      rivals.find(({ value }) => !isNoteNcf(value)))
    : undefined;
  const hasCloseRival = rivals
    .filter(({ value }) => value !== modifiedNcf?.value)
    .some((rival) => best.score - rival.score < MIN_SCORE_MARGIN || isUnexplainedNcf(rival));
  const isRepeated = !best.isRepaired && elsewhere.some(({ value }) => value === best.value);

  const rating = applyVerdict(best.confidence, {
    isCorroborated: isRepeated,
    isContested: hasCloseRival || contradictsTitle(best, titles),
  });
  return { ncf: { ...best, ...rating }, modifiedNcf };
}
