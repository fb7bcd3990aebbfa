import { expect, test, vi } from 'vitest';
import { detectInBands } from './detect-in-bands.ts';

function createImage(width, height) {
  return { width, height, values: new Float32Array(3 * width * height).map((_, index) => index) };
}

async function getLastPlane({ values, width, height }) {
  return values.slice(-width * height);
}

async function getInputHeights(image) {
  const detector = vi.fn(getLastPlane);
  await detectInBands(detector, image);
  return detector.mock.calls.map(([{ height }]) => height);
}

test('runs a small image whole', async () => {
  expect(await getInputHeights(createImage(640, 864))).toEqual([864]);
});

test('runs a large image in overlapping bands', async () => {
  expect(await getInputHeights(createImage(896, 1184))).toEqual([672, 640]);
});

test('puts every score of a band at its own pixel', async () => {
  const image = createImage(896, 1184);
  const expected = await getLastPlane(image);
  const scores = await detectInBands(getLastPlane, image);
  expect(expected.findIndex((score, index) => score !== scores[index])).toBe(-1);
});
