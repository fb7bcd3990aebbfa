import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Size } from '../page-geometry.ts';
import { CHANNEL_COUNT } from '../raster.ts';

/** A normalized image as blue, green and red planes, the input of both PP-OCR models. */
export interface PlanarImage extends Size {
  values: Float32Array;
}

export type Network = (image: PlanarImage) => Promise<Float32Array>;

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  // Single-thread processes read more files per core than one process with several threads.
  intraOpNumThreads: 1,
  // Memory patterns are cached per input shape, and almost every input has a new shape.
  enableMemPattern: false,
  logSeverityLevel: 3,
};

async function runSession(
  session: InferenceSession,
  { values, width, height }: PlanarImage,
): Promise<Float32Array> {
  const input = new Tensor('float32', values, [1, CHANNEL_COUNT, height, width]);
  const [output] = Object.values(await session.run({ x: input }));
  if (output?.type !== 'float32') throw new TypeError('Expected a float32 output tensor.');
  return output.data as Float32Array;
}

export async function loadNetwork(model: Uint8Array): Promise<Network> {
  const session = await InferenceSession.create(model, SESSION_OPTIONS);
  return (image) => runSession(session, image);
}

export async function runNetworkOnce(model: Uint8Array, image: PlanarImage): Promise<Float32Array> {
  const session = await InferenceSession.create(model, SESSION_OPTIONS);
  return runSession(session, image).finally(() => session.release());
}
