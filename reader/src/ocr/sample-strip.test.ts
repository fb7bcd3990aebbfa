import { expect, test } from 'vitest';
import { sampleStrip } from './sample-strip.ts';

const SIZE = { width: 2, height: 1 };
const RED_THEN_BLUE = { ...SIZE, pixels: Uint8Array.of(255, 0, 0, 0, 0, 255) };

function sampleValues(boxOverrides) {
  const box = { ...SIZE, center: { x: 1, y: 0.5 }, angle: 0, ...boxOverrides };
  return [...sampleStrip(RED_THEN_BLUE, box, SIZE).values];
}

test('gives blue, green and red planes in -1..1', () => {
  expect(sampleValues({})).toEqual([-1, 1, -1, -1, 1, -1]);
});

test("follows the box's angle", () => {
  expect(sampleValues({ angle: Math.PI })).toEqual([1, -1, -1, -1, -1, 1]);
});

test('repeats the edge pixel outside the raster', () => {
  expect(sampleValues({ center: { x: 50, y: 50 } })).toEqual([1, 1, -1, -1, -1, -1]);
});
