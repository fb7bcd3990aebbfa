import type { Raster } from '../raster.ts';
import { decodeText, type RecognizedText } from './decode-text.ts';
import type { OcrModels } from './load-models.ts';
import { sampleStrip } from './sample-strip.ts';
import type { TextBox } from './text-box.ts';

/** How a line is cut out for the recognizer, whose cost is proportional to the strip's area. */
export interface Crop {
  stripHeight: 28 | 48;
  /** Strip columns per line height. Too few, and the decoder merges repeated digits. */
  columnsPerHeight: number;
  /** Added on each side, in line heights. */
  marginX: number;
  marginY: number;
}

export const CROPS = {
  standard: { stripHeight: 48, columnsPerHeight: 64, marginX: 0, marginY: -0.05 },
  wide: { stripHeight: 48, columnsPerHeight: 82, marginX: 0.3, marginY: 0 },
  tight: { stripHeight: 48, columnsPerHeight: 72, marginX: 0.15, marginY: -0.11 },
  padded: { stripHeight: 48, columnsPerHeight: 60, marginX: 0.5, marginY: 0.12 },
} satisfies Record<string, Crop>;

/** A third of the cost of a standard crop, and a little less accurate. */
export const DRAFT_CROP: Crop = {
  stripHeight: 28,
  columnsPerHeight: 56,
  marginX: 0,
  marginY: -0.14,
};

export type CropName = keyof typeof CROPS;

const TIME_STEP_WIDTH = 8;
const MIN_TIME_STEP_COUNT = 2;
const MAX_TIME_STEP_COUNT = 400;

export async function recognizeLine(
  { recognizer, draftRecognizer, classes }: OcrModels,
  raster: Raster,
  box: TextBox,
  { stripHeight, columnsPerHeight, marginX, marginY }: Crop,
): Promise<RecognizedText> {
  const width = box.width + 2 * marginX * box.height;
  const height = box.height + 2 * marginY * box.height;
  const timeStepCount = Math.round((columnsPerHeight * width) / box.height / TIME_STEP_WIDTH);
  const stripWidth =
    TIME_STEP_WIDTH * Math.min(Math.max(timeStepCount, MIN_TIME_STEP_COUNT), MAX_TIME_STEP_COUNT);
  const stripSize = { width: stripWidth, height: stripHeight };
  const strip = sampleStrip(raster, { ...box, width, height }, stripSize);
  const network = stripHeight === DRAFT_CROP.stripHeight ? draftRecognizer : recognizer;
  return decodeText(await network(strip), classes);
}
