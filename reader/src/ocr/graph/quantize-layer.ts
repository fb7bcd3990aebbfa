/** AVX2 sums two products in 16 bits, and 2 x 255 x 64 is the most that does not saturate. */
const MAX_WEIGHT = 64;

interface QuantizedLayer {
  /** One row per input channel and one column per output channel. */
  matrix: Int8Array;
  /** One per output channel. */
  scales: Float32Array;
  biases: Float32Array;
}

/**
 * Rounds `weights`, which have one row per output channel, to integers. The biases absorb the
 * rounding error at `inputMeans`, which would otherwise shift every output of a channel.
 */
export function quantizeLayer(
  weights: Float32Array,
  biases: Float32Array,
  inputMeans: Float32Array,
): QuantizedLayer {
  const [inputCount, outputCount] = [inputMeans.length, biases.length];
  const layer = {
    matrix: new Int8Array(weights.length),
    scales: new Float32Array(outputCount),
    biases: new Float32Array(outputCount),
  };
  for (const [column, bias] of biases.entries()) {
    const kernel = weights.subarray(column * inputCount, (column + 1) * inputCount);
    const magnitude = kernel.reduce((largest, weight) => Math.max(largest, Math.abs(weight)), 0);
    const scale = Math.max(magnitude / MAX_WEIGHT, Number.EPSILON);
    let meanError = 0;
    kernel.forEach((weight, row) => {
      const level = Math.round(weight / scale);
      layer.matrix[row * outputCount + column] = level;
      meanError += (level * scale - weight) * (inputMeans[row] ?? 0);
    });
    layer.scales[column] = scale;
    layer.biases[column] = bias - meanError;
  }
  return layer;
}
