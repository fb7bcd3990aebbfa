import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBoxTransform, getLegibleScale, scaleTransform } from './page-geometry.ts';

const PAGE = { width: 360, height: 900 };
const VIEWPORT = { width: 360, height: 140 };

const createFractionArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const boxArbitrary = fc
  .record({
    x: createFractionArbitrary(0, 1),
    y: createFractionArbitrary(0, 1),
    width: createFractionArbitrary(0, 0.8),
    height: createFractionArbitrary(0, 0.05),
  })
  .filter(({ x, y, width, height }) => x + width <= 1 && y + height <= 1);

test('a highlighted box is entirely inside the viewport', () => {
  fc.assert(
    fc.property(boxArbitrary, (box) => {
      const { scale, translateX, translateY } = getBoxTransform(
        box,
        PAGE,
        VIEWPORT,
        getLegibleScale(box, PAGE, VIEWPORT),
      );
      for (const x of [box.x, box.x + box.width]) {
        expect(Math.abs((x - 0.5) * PAGE.width * scale + translateX)).toBeLessThanOrEqual(
          VIEWPORT.width / 2,
        );
      }
      for (const y of [box.y, box.y + box.height]) {
        expect(Math.abs((y - 0.5) * PAGE.height * scale + translateY)).toBeLessThanOrEqual(
          VIEWPORT.height / 2,
        );
      }
    }),
  );
});

test('zooming out stops at the fitted page', () => {
  expect(scaleTransform({ scale: 2, translateX: 40, translateY: -20 }, 0.1)).toEqual({
    scale: 1,
    translateX: 20,
    translateY: -10,
  });
});
