import type { Box, ReadField, Reading, ReadingPage } from '@cuadre/core';
import {
  CONFIDENCE,
  omitAbsent,
  type FieldName,
  type Finding,
  type Findings,
  type ParsedInvoice,
} from '../fields/finding.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import { listSegments, type Span } from '../layout/spans.ts';

const DOMINICAN_KEY_FIELDS: FieldName[] = ['issuerTaxId', 'ncf', 'issueDate', 'total'];
const FOREIGN_KEY_FIELDS: FieldName[] = ['issuerName', 'issueDate', 'currency', 'total'];

/** The fields that every invoice of the kind prints. */
export function listKeyFields({ form }: ReadOptions): FieldName[] {
  return form === '609' ? FOREIGN_KEY_FIELDS : DOMINICAN_KEY_FIELDS;
}

/** The mean over the key fields, and ITBIS if there is any. A missing key field counts as zero. */
export function getOverallConfidence(findings: Findings, options: ReadOptions): number {
  const names: FieldName[] = findings.itbis
    ? [...listKeyFields(options), 'itbis']
    : listKeyFields(options);
  return names.reduce((sum, name) => sum + (findings[name]?.confidence ?? 0), 0) / names.length;
}

function roundFraction(value: number): number {
  return Number(Math.min(1, Math.max(0, value)).toFixed(4));
}

function getBox(span: Span): Box {
  const { page, pageIndex } = span.row;
  const corners = listSegments(span).flatMap((segment) => segment.corners);
  const xs = corners.map(({ x }) => roundFraction(x / page.width));
  const ys = corners.map(({ y }) => roundFraction(y / page.height));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [roundFraction(Math.max(...xs) - x), roundFraction(Math.max(...ys) - y)];
  return { page: pageIndex, x, y, width, height };
}

function createField({ value, confidence, span }: Finding<unknown>): ReadField<unknown> {
  return {
    value,
    confidence: roundFraction(confidence),
    needsReview: confidence < CONFIDENCE.trusted,
    ...(span && { box: getBox(span) }),
  };
}

export function createReading(
  { findings, notices }: ParsedInvoice,
  pages: ReadingPage[],
  options: ReadOptions,
): Reading {
  const fields = Object.entries(omitAbsent(findings)).map(([name, finding]) => [
    name,
    createField(finding),
  ]);
  const confidence = roundFraction(getOverallConfidence(findings, options));
  return { fields: Object.fromEntries(fields), confidence, notices, pages };
}
