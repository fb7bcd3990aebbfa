import type { Size } from '../page-geometry.ts';
import { CHANNEL_COUNT, type Raster, convertToRaster, convertToSharp } from '../raster.ts';
import { detectInBands, SIDE_MULTIPLE } from './detect-in-bands.ts';
import { findRegions, type Region } from './find-regions.ts';
import type { Network, PlanarImage } from './network.ts';
import { getToneCurve } from './tone-curve.ts';

const MAX_SIDE = 6400;
const MAX_UPSCALE = 2;
const PLANES = [
  { channelIndex: 2, mean: 0.485, deviation: 0.229 },
  { channelIndex: 1, mean: 0.456, deviation: 0.224 },
  { channelIndex: 0, mean: 0.406, deviation: 0.225 },
];

/** Scales by area, not by the longest side, so that a long receipt keeps a legible width. */
function getInputSize({ width, height }: Size, pixelBudget: number): Size {
  const scale = Math.min(
    Math.sqrt(pixelBudget / (width * height)),
    MAX_SIDE / Math.max(width, height),
    MAX_UPSCALE,
  );
  const scaleSide = (side: number): number =>
    Math.max(1, Math.round((side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
  return { width: scaleSide(width), height: scaleSide(height) };
}

function fillPlane(plane: Float32Array, pixels: Uint8Array, lookupTable: Float32Array): void {
  for (let index = 0; index < plane.length; index++) {
    plane[index] = lookupTable[pixels[index * CHANNEL_COUNT] ?? 0] ?? 0;
  }
}

function normalizeRaster({ pixels, width, height }: Raster): PlanarImage {
  const pixelCount = width * height;
  const values = new Float32Array(CHANNEL_COUNT * pixelCount);
  const toneCurve = getToneCurve(pixels);
  for (const [planeIndex, { channelIndex, mean, deviation }] of PLANES.entries()) {
    const plane = values.subarray(planeIndex * pixelCount, (planeIndex + 1) * pixelCount);
    const lookupTable = toneCurve.map((value) => (value - mean) / deviation);
    fillPlane(plane, pixels.subarray(channelIndex), lookupTable);
  }
  return { values, width, height };
}

/** Runs the detector on a copy of about `pixelBudget` pixels. Regions are in `raster` pixels. */
export async function detectRegions(
  detector: Network,
  raster: Raster,
  pixelBudget: number,
): Promise<Region[]> {
  const size = getInputSize(raster, pixelBudget);
  const input = await convertToRaster(convertToSharp(raster).resize({ ...size, fit: 'fill' }));
  const scores = await detectInBands(detector, normalizeRaster(input));
  const scaleX = raster.width / size.width;
  const scaleY = raster.height / size.height;
  return findRegions(scores, size).map((region) =>
    region.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY })),
  );
}
