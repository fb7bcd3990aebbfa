import { expect, test } from 'vitest';
import { getToneCurve } from './tone-curve.ts';

function createPage({ ink, paper }) {
  return new Uint8Array(100_000).fill(paper).fill(ink, 0, 5000);
}

test('stretches faint ink to black and dim paper to white', () => {
  const curve = getToneCurve(createPage({ ink: 70, paper: 190 }));
  expect([curve[0], curve[70], curve[130], curve[190], curve[255]]).toEqual([0, 0, 0.5, 1, 1]);
});

test('keeps the noise of a blank page light', () => {
  expect(getToneCurve(createPage({ ink: 245, paper: 250 }))[245]).toBeGreaterThan(0.9);
});
