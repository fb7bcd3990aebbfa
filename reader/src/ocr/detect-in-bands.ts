import { CHANNEL_COUNT } from '../raster.ts';
import type { Network, PlanarImage } from './network.ts';

/** Both sides of the detector's input are a multiple of this. */
export const SIDE_MULTIPLE = 32;
/** ONNX Runtime keeps the memory of its largest run: about 150 bytes for each input pixel. */
const MAX_BAND_PIXELS = 700_000;
/** Added above and below a band, so that a line on its border is seen whole. */
const CONTEXT_ROW_COUNT = 2 * SIDE_MULTIPLE;

function cropRows(image: PlanarImage, startRow: number, endRow: number): PlanarImage {
  const { width } = image;
  const height = endRow - startRow;
  const planeLength = width * height;
  const values = new Float32Array(CHANNEL_COUNT * planeLength);
  for (let planeIndex = 0; planeIndex < CHANNEL_COUNT; planeIndex++) {
    const offset = (planeIndex * image.height + startRow) * width;
    values.set(image.values.subarray(offset, offset + planeLength), planeIndex * planeLength);
  }
  return { values, width, height };
}

/** The detector's score for each pixel. A large image is run in horizontal bands. */
export async function detectInBands(detector: Network, image: PlanarImage): Promise<Float32Array> {
  const { width, height } = image;
  const bandCount = Math.ceil((width * height) / MAX_BAND_PIXELS);
  if (bandCount === 1) return detector(image);
  const bandHeight = SIDE_MULTIPLE * Math.ceil(height / bandCount / SIDE_MULTIPLE);
  const scores = new Float32Array(width * height);
  for (let row = 0; row < height; row += bandHeight) {
    const startRow = Math.max(0, row - CONTEXT_ROW_COUNT);
    const endRow = Math.min(height, row + bandHeight + CONTEXT_ROW_COUNT);
    const bandScores = await detector(cropRows(image, startRow, endRow));
    const offset = (row - startRow) * width;
    scores.set(bandScores.subarray(offset, offset + bandHeight * width), row * width);
  }
  return scores;
}
