import { getNcfKind } from '@cuadre/core';
import type { DocumentPage } from '../documents/index.ts';
import { omitAbsent, type FieldName } from '../fields/finding.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import { listSegments } from '../layout/spans.ts';
import { isUncertainDraft } from '../ocr/uncertain-draft.ts';
import type { TextSegment } from '../page-text.ts';
import { createRereader, revisePass, type Pass } from './pass.ts';
import { listUncertainFields, listUncertainSegments } from './uncertain-fields.ts';

const BARE_AMOUNT = /^[\d,]{1,7}\.\d\d$/;
const TRAILING_AMOUNT = /\d[.,]\d\d?$/;
/** The payment and the change, which confirm a total, follow it within this many amounts. */
const MAX_PAYMENT_COUNT = 4;

function listPaymentSegments({ findings: { total } }: Pass): TextSegment[] {
  if (!total?.span) return [];
  const totalY = listSegments(total.span)[0]?.corners[0].y ?? 0;
  return total.span.row.page.segments
    .filter(({ text, corners }) => corners[0].y > totalY && TRAILING_AMOUNT.test(text))
    .slice(0, MAX_PAYMENT_COUNT);
}

/** The rows that the fields were read from, and the segments that may hide or confirm a field. */
function listFieldSegments(pass: Pass, options: ReadOptions): TextSegment[] {
  const { findings } = pass;
  const names = listUncertainFields(pass, options);
  if (getNcfKind(findings.ncf?.value ?? null) !== 'consumer') names.push('buyerTaxId');
  const rowSegments = Object.values(omitAbsent(findings))
    .flatMap(({ span }) => span?.row ?? [])
    .flatMap((row) => listSegments({ row, start: 0, end: row.text.length }));
  return [
    ...rowSegments,
    ...listPaymentSegments(pass),
    ...listUncertainSegments(pass, [...names, 'total']),
  ];
}

/** Whether `draft`, which no field was read from, may still settle the uncertain field `name`. */
function maySettleField(draft: TextSegment, name: FieldName, { findings }: Pass): boolean {
  if (name === 'total' || name === 'itbis') return true;
  // A lone tax id may be the buyer's.
  const isMissing = !findings[name] || (name === 'issuerTaxId' && !findings.buyerTaxId);
  return isMissing && !BARE_AMOUNT.test(draft.text);
}

/**
 * Reads uncertain drafts again at the full height: first those of the fields, then those that may
 * settle a key field. The rest are item lines, phone numbers and stamps. `previousPass` holds the
 * segments that were considered before.
 */
export async function correctDrafts(
  pages: DocumentPage[],
  draftPass: Pass,
  options: ReadOptions,
  previousPass?: Pass,
): Promise<Pass> {
  async function rereadDrafts(pass: Pass, segments: TextSegment[]): Promise<Pass> {
    if (segments.length === 0) return pass;
    return revisePass(pages, pass, createRereader(segments, 'standard'), options);
  }

  const knownSegments = new Set(previousPass?.texts.flatMap(({ segments }) => segments));
  const drafts = draftPass.texts
    .filter(({ source }) => source === 'ocr')
    .flatMap(({ segments }) => segments)
    .filter((segment) => !knownSegments.has(segment) && isUncertainDraft(segment));
  const fieldSegments = new Set(listFieldSegments(draftPass, options));
  const fieldDrafts = drafts.filter((draft) => fieldSegments.has(draft));
  const pass = await rereadDrafts(draftPass, fieldDrafts);

  const names = listUncertainFields(pass, options);
  const otherDrafts = drafts.filter(
    (draft) => !fieldSegments.has(draft) && names.some((name) => maySettleField(draft, name, pass)),
  );
  return rereadDrafts(pass, otherDrafts);
}
