import type { RecognizedText } from './decode-text.ts';

const MIN_FIGURE_DIGIT_COUNT = 3;
const MIN_DRAFT_CONFIDENCE = 0.9;
const MIN_WORD_LENGTH = 3;
const MIN_MEAN_CONFIDENCE = 0.8;
/** A longer line is prose. If it does hold an uncertain field, the second pass reads it again. */
const MAX_REREAD_LENGTH = 50;
/** A draft may merge the two zeros that end an amount, and be confident of the rest. */
const SINGLE_DECIMAL = /\d\.0$/;

function hasUncertainFigure({ text, characterConfidences }: RecognizedText): boolean {
  if (SINGLE_DECIMAL.test(text)) return true;
  const confidences = characterConfidences.filter((_, index) => /\d/.test(text.charAt(index)));
  return (
    confidences.length >= MIN_FIGURE_DIGIT_COUNT && Math.min(...confidences) < MIN_DRAFT_CONFIDENCE
  );
}

/** Such a line may hide a label, or a figure whose digits were read as letters. */
export function isGarbled({ text, characterConfidences }: RecognizedText): boolean {
  const confidenceSum = characterConfidences.reduce((sum, confidence) => sum + confidence, 0);
  return text.length >= MIN_WORD_LENGTH && confidenceSum / text.length < MIN_MEAN_CONFIDENCE;
}

/** Whether a full-height strip may correct `draft`. */
export function isUncertainDraft(draft: RecognizedText): boolean {
  return draft.text.length <= MAX_REREAD_LENGTH && (hasUncertainFigure(draft) || isGarbled(draft));
}
