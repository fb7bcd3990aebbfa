import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quantizeLayer } from './quantize-layer.ts';

const vector = fc.float32Array({ min: -10, max: 10, noNaN: true, minLength: 8, maxLength: 8 });

function getDotProduct(left, right) {
  return left.reduce((sum, value, index) => sum + value * right[index], 0);
}

test('scales each output channel to 7 bits and stores it as a column', () => {
  const weights = Float32Array.of(1, -2, 16, 4);
  const layer = quantizeLayer(weights, new Float32Array(2), new Float32Array(2));
  expect([...layer.matrix]).toEqual([32, 64, -64, 16]);
  expect([...layer.scales]).toEqual([2 / 64, 16 / 64]);
});

test('keeps the bias of a channel whose weights are all zero', () => {
  const layer = quantizeLayer(new Float32Array(2), Float32Array.of(3), Float32Array.of(1, 1));
  expect([...layer.biases]).toEqual([3]);
});

test('keeps the output at the mean input', () => {
  fc.assert(
    fc.property(vector, vector, (weights, inputMeans) => {
      const { matrix, scales, biases } = quantizeLayer(weights, Float32Array.of(1), inputMeans);
      const actual = getDotProduct(matrix, inputMeans) * scales[0] + biases[0];
      expect(actual).toBeCloseTo(getDotProduct(weights, inputMeans) + 1, 3);
    }),
  );
});
