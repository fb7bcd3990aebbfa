import type { ReadingFields, ReadingNotice } from '@cuadre/core';
import type { Span } from '../layout/spans.ts';

/** A field's value and the text it was read from. A computed value has no `span`. */
export interface Finding<Value = string> {
  value: Value;
  confidence: number;
  span?: Span;
}

export type FieldName = keyof ReadingFields;
export type Findings = { [Name in FieldName]?: Finding<NonNullable<ReadingFields[Name]>['value']> };

export interface ParsedInvoice {
  findings: Findings;
  notices: ReadingNotice[];
}

export const CONFIDENCE = {
  /** From an XML file or a QR code. */
  exact: 1,
  /** Confirmed by a check digit, by arithmetic or by a second occurrence. */
  corroborated: 0.98,
  /** A field below this needs review. */
  trusted: 0.9,
  /** Another candidate is about as likely, or nothing confirms that this is the right one. */
  ambiguous: 0.7,
  /** Differs from the text that was read, or fails a check. */
  doubtful: 0.5,
} as const;

export function createExactFinding<Value>(value?: Value | null): Finding<Value> | undefined {
  return value ? { value, confidence: CONFIDENCE.exact } : undefined;
}

/** Highest score first. Candidates with equal scores keep their order. */
export function rankByScore<Candidate extends { score: number }>(
  candidates: Candidate[],
): Candidate[] {
  return candidates.toSorted((a, b) => b.score - a.score);
}

/** Adds the weights of the features that hold. */
export function sumWeights<Feature extends string>(
  weights: Record<Feature, number>,
  features: Record<Feature, boolean>,
): number {
  const names = Object.keys(weights) as Feature[];
  return names.reduce((sum, name) => sum + (features[name] ? weights[name] : 0), 0);
}

export function omitAbsent(findings: Findings): Findings {
  return Object.fromEntries(Object.entries(findings).filter(([, finding]) => finding));
}
