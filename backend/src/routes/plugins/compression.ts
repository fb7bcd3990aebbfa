import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

// A single record fits in a few packets, so compressing it costs more time than it saves.
const MIN_COMPRESSED_BYTES = 4 * 1024;
// About 2 ms of work. A stream would wait for several turns of a busy event loop instead.
const MAX_SYNCHRONOUS_BYTES = 256 * 1024;

export async function registerCompression(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    threshold: MIN_COMPRESSED_BYTES,
    syncThreshold: MAX_SYNCHRONOUS_BYTES,
  });
}
