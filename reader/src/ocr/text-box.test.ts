import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitLineBox, getConvexHull, getCorners, isCovered, convertToTextBox } from './text-box.ts';

const lineBoxes = fc.record({
  center: fc.record({ x: fc.nat(2000), y: fc.nat(2000) }),
  width: fc.integer({ min: 200, max: 900 }),
  height: fc.integer({ min: 5, max: 60 }),
  angle: fc.integer({ min: -40, max: 40 }).map((degrees) => (degrees * Math.PI) / 180),
});

test('convertToTextBox inverts getCorners', () => {
  fc.assert(
    fc.property(lineBoxes, (box) => {
      expect(convertToTextBox(getCorners(box))).toEqual({
        center: { x: expect.closeTo(box.center.x), y: expect.closeTo(box.center.y) },
        width: expect.closeTo(box.width),
        height: expect.closeTo(box.height),
        angle: expect.closeTo(box.angle),
      });
    }),
  );
});

test("a long line keeps its own tilt, in the page's reading direction", () => {
  fc.assert(
    fc.property(lineBoxes, (box) => {
      const { angle } = fitLineBox(getConvexHull(getCorners(box)), 0);
      expect(angle).toBeCloseTo(box.angle);
    }),
  );
});

test("a single character takes the page's angle", () => {
  const character = { center: { x: 50, y: 50 }, width: 8, height: 16, angle: 0.3 };
  expect(fitLineBox(getCorners(character), 0.1).angle).toBe(0.1);
});

test.each([
  [{ x: 102, y: 52 }, true],
  [{ x: 160, y: 50 }, false],
  [{ x: 100, y: 70 }, false],
])('isCovered for a line centered at %o is %s', (center, expected) => {
  const known = { center: { x: 100, y: 50 }, width: 200, height: 20, angle: 0 };
  expect(isCovered({ ...known, center }, [known])).toBe(expected);
});
