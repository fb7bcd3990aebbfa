import type { ReadingFields, ReadingNotice } from '@cuadre/core';
import type { Span } from '../layout/spans.ts';

/** A field's value and the text it was read from. A computed value has no `span`. */
export interface Finding<Value = string> {
  value: Value;
  confidence: number;
  span?: Span;
  /** Whether a check digit, arithmetic or a second occurrence confirms the value. */
  isCorroborated?: boolean;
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

  corroborated: 0.98,
  /** A field below this needs review. */
  trusted: 0.9,

  ambiguous: 0.7,
  /** Differs from the text that was read, or fails a check. */
  uncertain: 0.5,
} as const;

export interface Verdict {
  isCorroborated: boolean;
  /** Whether another candidate is about as likely, or nothing shows that this is the field. */
  isContested: boolean;
}

/** Corroboration outweighs uncertain characters, but not uncertainty about which value is the field. */
export function applyVerdict(
  textConfidence: number,
  { isCorroborated, isContested }: Verdict,
): Pick<Finding, 'confidence' | 'isCorroborated'> {
  const confidence = Math.max(textConfidence, isCorroborated ? CONFIDENCE.corroborated : 0);
  if (isContested) return { confidence: Math.min(confidence, CONFIDENCE.ambiguous) };
  return { confidence, isCorroborated };
}

export function createExactFinding<Value>(value?: Value | null): Finding<Value> | undefined {
  return value ? { value, confidence: CONFIDENCE.exact } : undefined;
}

/** Highest score first. Candidates with equal scores keep their order. */
export function rankByScore<Candidate extends { score: number }>(
  candidates: Candidate[],
): Candidate[] {
  return candidates.toSorted((a, b) => b.score - a.score);
}

/** Adds the weight of each feature, times its value if that is a number. */
export function sumWeights<Feature extends string>(
  weights: Record<Feature, number>,
  features: Record<Feature, boolean | number>,
): number {
  const names = Object.keys(weights) as Feature[];
  return names.reduce((sum, name) => sum + weights[name] * Number(features[name]), 0);
}

export function omitAbsent(findings: Findings): Findings {
  return Object.fromEntries(Object.entries(findings).filter(([, finding]) => finding));
}
