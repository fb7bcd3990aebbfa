import { expect, test } from 'vitest';
import { findRegions } from './find-regions.ts';

const SIZE = { width: 20, height: 10 };

function findRectangles(...rectangles) {
  const scores = new Float32Array(SIZE.width * SIZE.height);
  for (const { left, right, top, bottom, score = 0.9 } of rectangles) {
    for (let y = top; y < bottom; y++) {
      scores.fill(score, y * SIZE.width + left, y * SIZE.width + right);
    }
  }
  return findRegions(scores, SIZE);
}

test('outlines a connected area', () => {
  expect(findRectangles({ left: 2, right: 12, top: 1, bottom: 4 })).toEqual([
    [
      { x: 2, y: 1 },
      { x: 12, y: 1 },
      { x: 12, y: 4 },
      { x: 2, y: 4 },
    ],
  ]);
});

test('keeps areas at opposite edges apart', () => {
  const rows = { top: 0, bottom: 10 };
  expect(
    findRectangles({ ...rows, left: 0, right: 5 }, { ...rows, left: 15, right: 20 }),
  ).toHaveLength(2);
});

test.each([
  ['a tiny area', { left: 0, right: 2, top: 0, bottom: 2 }],
  ['an area with a low score', { left: 0, right: 10, top: 0, bottom: 5, score: 0.4 }],
])('ignores %s', (_, rectangle) => {
  expect(findRectangles(rectangle)).toEqual([]);
});
