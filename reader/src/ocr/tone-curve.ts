const LEVEL_COUNT = 256;
/** Prime, so that the samples cover every channel and column. */
const SAMPLE_STRIDE = 211;
const OUTLIER_FRACTION = 0.002;
/** Limits the gain, so that a nearly blank page does not turn into noise. */
const MIN_RANGE = 100;

/** Maps each 8-bit level to 0..1 so that `pixels` span that range. The detector misses faint text. */
export function getToneCurve(pixels: Uint8Array): Float32Array {
  const length = Math.ceil(pixels.length / SAMPLE_STRIDE);
  const samples = Uint8Array.from(
    { length },
    (_, index) => pixels[index * SAMPLE_STRIDE] ?? 0,
  ).sort();
  const outlierCount = Math.floor(length * OUTLIER_FRACTION);
  const darkest = samples.at(outlierCount) ?? 0;
  const lightest = samples.at(-1 - outlierCount) ?? 0;
  const range = Math.max(lightest - darkest, MIN_RANGE);
  return Float32Array.from({ length: LEVEL_COUNT }, (_, level) =>
    Math.min(Math.max(1 - (lightest - level) / range, 0), 1),
  );
}
