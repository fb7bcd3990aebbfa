import { getLevelingRotation, rotatePoint } from '../page-geometry.ts';
import type { OrientedPageText, Rotation, TextSegment } from '../page-text.ts';
import { type Raster, toRaster, toSharp } from '../raster.ts';
import { detectRegions } from './detect-regions.ts';
import type { Region } from './find-regions.ts';
import type { OcrModels } from './load-models.ts';
import { findPageAngle, getLineAxis } from './page-angle.ts';
import { recognizeLines } from './recognize-lines.ts';
import { fitLineBox, isCovered, toTextBox } from './text-box.ts';

const STANDARD_DETECTOR_PIXELS = 560_000;
const CLOSE_DETECTOR_PIXELS = 1_300_000;
/** Several times the lines of a dense invoice. It bounds the time spent on a patterned image. */
const MAX_LINE_COUNT = 1500;

/** An upright page and the lines that were detected on it. */
export interface PageLayout {
  raster: Raster;
  rotation: Rotation;
  regions: Region[];
}

export async function detectLayout(models: OcrModels, raster: Raster): Promise<PageLayout> {
  const regions = await detectRegions(models.detector, raster, STANDARD_DETECTOR_PIXELS);
  const rotation = getLevelingRotation(await findPageAngle(models.classifier, raster, regions));
  if (rotation === 0) return { raster, rotation, regions };
  return {
    raster: await toRaster(toSharp(raster).rotate(rotation)),
    rotation,
    regions: regions.map((region) => region.map((point) => rotatePoint(point, raster, rotation))),
  };
}

/** Detects the lines again at a higher resolution, which finds smaller and fainter text. */
export async function refineLayout(models: OcrModels, layout: PageLayout): Promise<PageLayout> {
  const regions = await detectRegions(models.detector, layout.raster, CLOSE_DETECTOR_PIXELS);
  return { ...layout, regions };
}

export async function recognizePage(
  models: OcrModels,
  { raster, rotation, regions }: PageLayout,
  knownSegments: TextSegment[],
): Promise<OrientedPageText> {
  const pageAngle = getLineAxis(regions);
  const knownBoxes = knownSegments.map(({ corners }) => toTextBox(corners));
  const boxes = regions
    .map((region) => fitLineBox(region, pageAngle))
    .filter((box) => !isCovered(box, knownBoxes))
    .sort((a, b) => a.center.y - b.center.y)
    .slice(0, MAX_LINE_COUNT);
  const newSegments = await recognizeLines(models, raster, boxes);
  const newBoxes = newSegments.map(({ corners }) => toTextBox(corners));
  const segments = knownSegments
    .filter(({ corners }) => !isCovered(toTextBox(corners), newBoxes))
    .concat(newSegments);
  return { width: raster.width, height: raster.height, source: 'ocr', rotation, segments };
}
