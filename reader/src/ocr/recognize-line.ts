import type { Raster } from '../raster.ts';
import { decodeText, type RecognizedText } from './alphabet.ts';
import type { OcrModels } from './load-models.ts';
import { sampleStrip } from './sample-strip.ts';
import type { TextBox } from './text-box.ts';

/** How a line is cropped for the recognizer. Margins are in line heights, on each side. */
export interface Crop {
  /** The recognizer was trained on strips 32, 48 and 64 pixels high. */
  stripHeight: number;
  /** Widening gives each character more time steps, so that repeated digits stay apart. */
  stretch: number;
  marginX: number;
  marginY: number;
}

export const CROPS = {
  standard: { stripHeight: 48, stretch: 1.3, marginX: 0, marginY: 0 },
  wide: { stripHeight: 48, stretch: 1.7, marginX: 0.3, marginY: 0 },
  tight: { stripHeight: 48, stretch: 1.2, marginX: 0.15, marginY: -0.08 },
  padded: { stripHeight: 48, stretch: 1.5, marginX: 0.5, marginY: 0.12 },
} satisfies Record<string, Crop>;

export type CropName = keyof typeof CROPS;

const MIN_STRIP_WIDTH = 16;
const MAX_STRIP_WIDTH = 3200;
const TIME_STEP_WIDTH = 8;

export async function recognizeLine(
  { recognizer, classes }: OcrModels,
  raster: Raster,
  box: TextBox,
  cropName: CropName,
): Promise<RecognizedText> {
  const { stripHeight, stretch, marginX, marginY } = CROPS[cropName];
  const width = box.width + 2 * marginX * box.height;
  const height = box.height * (1 + 2 * marginY);
  const timeStepCount = Math.round((stretch * stripHeight * width) / height / TIME_STEP_WIDTH);
  const stripWidth = Math.min(
    Math.max(timeStepCount * TIME_STEP_WIDTH, MIN_STRIP_WIDTH),
    MAX_STRIP_WIDTH,
  );
  const strip = sampleStrip(
    raster,
    { ...box, width, height },
    { width: stripWidth, height: stripHeight },
  );
  return decodeText(await recognizer(strip), classes);
}
