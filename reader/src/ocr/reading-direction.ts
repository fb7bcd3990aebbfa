import type { Raster } from '../raster.ts';
import type { Region } from './find-regions.ts';
import type { OcrModels } from './load-models.ts';
import { DRAFT_CROP, recognizeLine } from './recognize-line.ts';
import { fitLineBox, fitSmallestBox, isElongated, type TextBox } from './text-box.ts';

const MAX_SAMPLE_COUNT = 12;
/** In line heights: about eight characters. */
const SAMPLE_WIDTH = 3;
/** The lead in legible characters at which the remaining samples are skipped. */
const DECISIVE_LEAD = 7;

interface ReadingDirection {
  /** In radians clockwise from the x axis. */
  angle: number;
  /** From 0 to 1, which means decisive. */
  confidence: number;
}

/** The axis along which the lines run, in -π/2..π/2: a circular mean weighted by line length. */
export function getLineAxis(regions: Region[]): number {
  let sumX = 0;
  let sumY = 0;
  for (const box of regions.map(fitSmallestBox).filter(isElongated)) {
    // Doubling the angle makes opposite directions equal.
    sumX += box.width * Math.cos(2 * box.angle);
    sumY += box.width * Math.sin(2 * box.angle);
  }
  return Math.atan2(sumY, sumX) / 2;
}

/** Counts the characters read in `box`, each weighted so that only a confident one is near 1. */
async function measureLegibility(models: OcrModels, raster: Raster, box: TextBox): Promise<number> {
  const { characterConfidences } = await recognizeLine(models, raster, box, DRAFT_CROP);
  return characterConfidences.reduce((sum, confidence) => sum + confidence ** 3, 0);
}

/** Reads a sample of the longest lines both ways, and picks the way that is more legible. */
export async function findReadingDirection(
  models: OcrModels,
  raster: Raster,
  regions: Region[],
): Promise<ReadingDirection> {
  const axis = getLineAxis(regions);
  const samples = regions
    .map((region) => fitLineBox(region, axis))
    .sort((a, b) => b.width / b.height - a.width / a.height)
    .slice(0, MAX_SAMPLE_COUNT)
    .sort((a, b) => b.height - a.height)
    .map((box) => ({ ...box, width: Math.min(box.width, SAMPLE_WIDTH * box.height) }));
  let lead = 0;
  for (const sample of samples) {
    lead += await measureLegibility(models, raster, sample);
    lead -= await measureLegibility(models, raster, { ...sample, angle: sample.angle + Math.PI });
    if (Math.abs(lead) >= DECISIVE_LEAD) break;
  }
  return {
    angle: lead >= 0 ? axis : axis + Math.PI,
    confidence: Math.min(Math.abs(lead) / DECISIVE_LEAD, 1),
  };
}
