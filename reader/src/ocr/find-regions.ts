import type { Size } from '../page-geometry.ts';
import type { Point } from '../page-text.ts';
import { getConvexHull } from './text-box.ts';

/** The convex hull of the pixels that the detector marked as one line of text. */
export type Region = Point[];

const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_SCORE = 0.5;
const MIN_PIXEL_COUNT = 12;

interface Component {
  outline: Point[];
  pixelCount: number;
  scoreSum: number;
}

/** Scanline flood fill from `seed`. Zeroes the component's pixels in `scores`. */
function extractComponent(scores: Float32Array, { width, height }: Size, seed: Point): Component {
  const isText = (x: number, y: number): boolean =>
    x >= 0 && x < width && y >= 0 && y < height && (scores[y * width + x] ?? 0) > PIXEL_THRESHOLD;
  const component: Component = { outline: [], pixelCount: 0, scoreSum: 0 };
  const stack = [seed];
  function pushRunStarts(left: number, right: number, y: number): void {
    for (let x = left; x < right; x++) {
      if (isText(x, y) && (x === left || !isText(x - 1, y))) stack.push({ x, y });
    }
  }

  for (let pixel = stack.pop(); pixel; pixel = stack.pop()) {
    const { y } = pixel;
    if (!isText(pixel.x, y)) continue;
    let left = pixel.x;
    let right = pixel.x;
    while (isText(left - 1, y)) left--;
    while (isText(right, y)) right++;
    for (let x = left; x < right; x++) {
      component.scoreSum += scores[y * width + x] ?? 0;
      scores[y * width + x] = 0;
    }
    pushRunStarts(left, right, y - 1);
    pushRunStarts(left, right, y + 1);
    component.pixelCount += right - left;
    for (const x of [left, right]) component.outline.push({ x, y }, { x, y: y + 1 });
  }
  return component;
}

/** Finds the lines of text in the detector's probability map. Overwrites `scores`. */
export function findRegions(scores: Float32Array, size: Size): Region[] {
  const regions: Region[] = [];
  for (let index = 0; index < scores.length; index++) {
    if ((scores[index] ?? 0) <= PIXEL_THRESHOLD) continue;
    const seed = { x: index % size.width, y: Math.floor(index / size.width) };
    const { outline, pixelCount, scoreSum } = extractComponent(scores, size, seed);
    if (pixelCount >= MIN_PIXEL_COUNT && scoreSum / pixelCount >= MIN_MEAN_SCORE) {
      regions.push(getConvexHull(outline));
    }
  }
  return regions;
}
