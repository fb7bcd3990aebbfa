import type { QrLink } from '../ecf/qr-link.ts';
import { CONFIDENCE, type Finding, type Findings } from '../fields/finding.ts';
import { isRecognized } from '../layout/spans.ts';

type QrFindings = QrLink['findings'];

function isCertain({ confidence, isCorroborated, span }: Finding): boolean {
  return (
    confidence >= CONFIDENCE.trusted &&
    (isCorroborated || (span !== undefined && !isRecognized(span)))
  );
}

/** A value from the QR code replaces the one that was read, and keeps its place on the page. */
export function applyQrFindings(findings: Findings, qrFindings: QrFindings): Findings {
  const merged = { ...findings };
  for (const name of Object.keys(qrFindings) as (keyof QrFindings)[]) {
    const [printed, encoded] = [findings[name], qrFindings[name]];
    if (!encoded) continue;
    const isContradicted = printed && printed.value !== encoded.value && isCertain(printed);
    const confidence = isContradicted ? CONFIDENCE.ambiguous : encoded.confidence;
    merged[name] = { value: encoded.value, confidence, span: printed?.span };
  }
  return merged;
}
