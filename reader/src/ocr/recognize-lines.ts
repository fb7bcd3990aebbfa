import type { TextSegment } from '../page-text.ts';
import type { Raster } from '../raster.ts';
import type { RecognizedText } from './decode-text.ts';
import type { OcrModels } from './load-models.ts';
import { type Crop, CROPS, DRAFT_CROP, recognizeLine } from './recognize-line.ts';
import { getCorners, type TextBox } from './text-box.ts';

const DRAFT_COLUMNS_PER_CHARACTER = 16;
/** A pitch is the width of a character in line heights. */
const PITCH = { narrow: 0.28, typical: 0.36, wide: 0.5 };
/** The blank space at the two ends of a box, in line heights. */
const BOX_PADDING = 0.3;
const MIN_PITCH_SAMPLE_LENGTH = 8;
const MIN_FIGURE_DIGIT_COUNT = 3;
const MIN_DRAFT_CONFIDENCE = 0.9;
const MIN_WORD_LENGTH = 3;
const MIN_MEAN_CONFIDENCE = 0.8;
/** A longer line is prose. If it does hold an uncertain field, the second pass reads it again. */
const MAX_REREAD_LENGTH = 50;
/** A separator that falls between two time steps can be decoded as both a comma and a point. */
const DOUBLED_SEPARATOR = /\d[.,]{2}\d/;

/** The smallest legible strip for the median pitch so far. */
function getDraftCrop(pitches: number[]): Crop {
  const median = pitches.toSorted((a, b) => a - b)[Math.ceil(pitches.length / 2) - 1];
  const pitch = Math.min(Math.max(median ?? PITCH.typical, PITCH.narrow), PITCH.wide);
  return { ...DRAFT_CROP, columnsPerHeight: DRAFT_COLUMNS_PER_CHARACTER / pitch };
}

function hasUncertainFigure({ text, characterConfidences }: RecognizedText): boolean {
  if (DOUBLED_SEPARATOR.test(text)) return true;
  const confidences = characterConfidences.filter((_, index) => /\d/.test(text.charAt(index)));
  return (
    confidences.length >= MIN_FIGURE_DIGIT_COUNT && Math.min(...confidences) < MIN_DRAFT_CONFIDENCE
  );
}

/** Such a draft may hide a label, or a figure whose digits were read as letters. */
function isGarbled({ text, characterConfidences }: RecognizedText): boolean {
  const confidenceSum = characterConfidences.reduce((sum, confidence) => sum + confidence, 0);
  return text.length >= MIN_WORD_LENGTH && confidenceSum / text.length < MIN_MEAN_CONFIDENCE;
}

function needsReread(draft: RecognizedText): boolean {
  return draft.text.length <= MAX_REREAD_LENGTH && (hasUncertainFigure(draft) || isGarbled(draft));
}

/** Drafts every line at a low resolution, and reads the uncertain ones again. */
export async function recognizeLines(
  models: OcrModels,
  raster: Raster,
  boxes: TextBox[],
): Promise<TextSegment[]> {
  const pitches = [PITCH.typical];
  const segments: TextSegment[] = [];
  for (const box of boxes) {
    const draft = await recognizeLine(models, raster, box, getDraftCrop(pitches));
    const line = needsReread(draft)
      ? await recognizeLine(models, raster, box, CROPS.standard)
      : draft;
    if (line.text.length >= MIN_PITCH_SAMPLE_LENGTH) {
      pitches.push((box.width / box.height - BOX_PADDING) / line.text.length);
    }
    if (line.text) segments.push({ ...line, corners: getCorners(box) });
  }
  return segments;
}
