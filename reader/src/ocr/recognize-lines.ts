import type { TextSegment } from '../page-text.ts';
import type { Raster } from '../raster.ts';
import type { OcrModels } from './load-models.ts';
import { type Crop, DRAFT_CROP, recognizeLine } from './recognize-line.ts';
import { getCorners, type TextBox } from './text-box.ts';

const DRAFT_COLUMNS_PER_CHARACTER = 16;
/** A pitch is the width of a character in line heights. */
const PITCH = { narrow: 0.28, typical: 0.36, wide: 0.5 };
/** The blank space at the two ends of a box, in line heights. */
const BOX_PADDING = 0.3;
const MIN_PITCH_SAMPLE_LENGTH = 8;

/** The smallest legible strip for the median pitch so far. */
function getDraftCrop(pitches: number[]): Crop {
  const median = pitches.toSorted((a, b) => a - b)[Math.ceil(pitches.length / 2) - 1];
  const pitch = Math.min(Math.max(median ?? PITCH.typical, PITCH.narrow), PITCH.wide);
  return { ...DRAFT_CROP, columnsPerHeight: DRAFT_COLUMNS_PER_CHARACTER / pitch };
}

/** Drafts every line at a low resolution. */
export async function recognizeLines(
  models: OcrModels,
  raster: Raster,
  boxes: TextBox[],
): Promise<TextSegment[]> {
  const pitches = [PITCH.typical];
  const segments: TextSegment[] = [];
  for (const box of boxes) {
    const line = await recognizeLine(models, raster, box, getDraftCrop(pitches));
    if (line.text.length >= MIN_PITCH_SAMPLE_LENGTH) {
      pitches.push((box.width / box.height - BOX_PADDING) / line.text.length);
    }
    if (line.text) segments.push({ ...line, corners: getCorners(box) });
  }
  return segments;
}
