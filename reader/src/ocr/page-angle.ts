import type { Raster } from '../raster.ts';
import type { Region } from './find-regions.ts';
import type { Network } from './network.ts';
import { sampleStrip } from './sample-strip.ts';
import { fitLineBox, fitSmallestBox, isElongated } from './text-box.ts';

const VOTE_COUNT = 11;
/** Each line adds up to 1 for its direction; at this lead, the rest need not vote. */
const DECISIVE_MARGIN = 3.5;
const CLASSIFIER_SIZE = { width: 192, height: 48 };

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

/** The reading direction in radians clockwise. The longest lines vote on which way is up. */
export async function findPageAngle(
  classifier: Network,
  raster: Raster,
  regions: Region[],
): Promise<number> {
  const axis = getLineAxis(regions);
  const longestBoxes = regions
    .map((region) => fitLineBox(region, axis))
    .sort((a, b) => b.width - a.width)
    .slice(0, VOTE_COUNT);
  let uprightMargin = 0;
  for (const box of longestBoxes) {
    const width = Math.min(
      box.width,
      (box.height * CLASSIFIER_SIZE.width) / CLASSIFIER_SIZE.height,
    );
    const strip = sampleStrip(raster, { ...box, width }, CLASSIFIER_SIZE);
    const [uprightScore = 0, invertedScore = 0] = await classifier(strip);
    uprightMargin += uprightScore - invertedScore;
    if (Math.abs(uprightMargin) >= DECISIVE_MARGIN) break;
  }
  return uprightMargin >= 0 ? axis : axis + Math.PI;
}
