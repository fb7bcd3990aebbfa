import { getLevelingRotation, rotatePoint } from '../page-geometry.ts';
import type { Rotation } from '../page-text.ts';
import { type Raster, convertToRaster, convertToSharp, getBoundingRegion } from '../raster.ts';
import { detectRegions } from './detect-regions.ts';
import type { Region } from './find-regions.ts';
import type { OcrModels } from './load-models.ts';
import { findReadingDirection } from './reading-direction.ts';

const STANDARD_DETECTOR_PIXELS = 560_000;
const CLOSE_DETECTOR_PIXELS = 1_100_000;
/** Around the detected lines, as a fraction of their extent. Missed lines may lie there. */
const CLOSE_UP_MARGIN = 0.25;

/** A page turned by `rotation`, and the lines that were detected on it. */
export interface PageLayout {
  raster: Raster;
  rotation: Rotation;
  regions: Region[];
}

interface Detection {
  uprightLayout: PageLayout;
  /** From 0 to 1. It is 1 only if the detector saw level lines and their direction is certain. */
  score: number;
}

async function rotateLayout(layout: PageLayout, rotation: Rotation): Promise<PageLayout> {
  if (rotation === 0) return layout;
  const { raster, regions } = layout;
  return {
    raster: await convertToRaster(convertToSharp(raster).rotate(rotation)),
    rotation: ((layout.rotation + rotation) % 360) as Rotation,
    regions: regions.map((region) => region.map((point) => rotatePoint(point, raster, rotation))),
  };
}

async function detectAtRotation(
  models: OcrModels,
  page: Raster,
  rotation: Rotation,
): Promise<Detection> {
  const { raster } = await rotateLayout({ raster: page, rotation: 0, regions: [] }, rotation);
  const regions = await detectRegions(models.detector, raster, STANDARD_DETECTOR_PIXELS);
  const { angle, confidence } = await findReadingDirection(models, raster, regions);
  const correction = getLevelingRotation(angle);
  return {
    uprightLayout: await rotateLayout({ raster, rotation, regions }, correction),
    score: correction % 180 === 0 ? confidence : confidence / 2,
  };
}

/** The detector merges and misses sideways lines, so an uncertain page is also tried on its side. */
export async function detectLayout(models: OcrModels, page: Raster): Promise<PageLayout> {
  const first = await detectAtRotation(models, page, 0);
  if (first.score === 1) return first.uprightLayout;
  const second = await detectAtRotation(
    models,
    page,
    first.uprightLayout.rotation === 90 ? 90 : 270,
  );
  return (second.score > first.score ? second : first).uprightLayout;
}

/** Detects the lines again in a close-up of the text, which finds smaller and fainter ones. */
export async function refineLayout(models: OcrModels, layout: PageLayout): Promise<PageLayout> {
  if (layout.regions.length === 0) return layout;
  const bounds = getBoundingRegion(layout.raster, layout.regions.flat(), CLOSE_UP_MARGIN);
  const closeUp = await convertToRaster(convertToSharp(layout.raster).extract(bounds));
  const closeRegions = await detectRegions(models.detector, closeUp, CLOSE_DETECTOR_PIXELS);
  const regions = closeRegions.map((region) =>
    region.map(({ x, y }) => ({ x: x + bounds.left, y: y + bounds.top })),
  );
  return { ...layout, regions };
}
