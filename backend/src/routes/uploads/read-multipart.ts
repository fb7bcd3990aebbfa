import { LIMITS } from '@cuadre/core';
import type { FastifyMultipartOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../lib/api-error.ts';
import type { ReserveBytes } from '../../lib/upload-budget.ts';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export const MULTIPART_OPTIONS: FastifyMultipartOptions = {
  // `readFile` enforces the file size, at the first byte over the limit.
  limits: { files: 1, fields: 10, fieldSize: 1024, fileSize: Infinity },
};

interface MultipartBody {
  fields: Record<string, unknown>;
  file: Buffer;
}

function createFileTooLargeError(): ApiError {
  return new ApiError('file_too_large', `file is larger than ${LIMITS.fileBytes} bytes`);
}

/** Returns 0 for a chunked request. */
function getContentLength(request: FastifyRequest): number {
  return Number(request.headers['content-length'] ?? 0);
}

// Copies into one buffer, because concatenating the chunks at the end would double the memory.
async function readFile(
  stream: AsyncIterable<Buffer>,
  capacity: number,
  reserveBytes: ReserveBytes,
): Promise<Buffer> {
  const buffer = Buffer.allocUnsafe(capacity);
  let byteCount = 0;
  for await (const chunk of stream) {
    if (byteCount + chunk.length > LIMITS.fileBytes) throw createFileTooLargeError();
    byteCount += chunk.copy(buffer, byteCount);
    reserveBytes(byteCount);
  }
  if (byteCount === 0) throw new ApiError('unreadable_file', 'file is empty');
  return buffer.subarray(0, byteCount);
}

async function readParts(
  request: FastifyRequest,
  reserveBytes: ReserveBytes,
): Promise<MultipartBody> {
  const capacity = getContentLength(request) || LIMITS.fileBytes;
  const fields: MultipartBody['fields'] = {};
  let file: Buffer | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'file') file = await readFile(part.file, capacity, reserveBytes);
    else fields[part.fieldname] = part.value;
  }
  if (!file) throw new ApiError('invalid_request', 'The multipart body has no file');
  return { fields, file };
}

/** Reads a multipart body with one file into memory. Nothing is written to disk. */
export async function readMultipartBody(
  request: FastifyRequest,
  reserveBytes: ReserveBytes,
): Promise<MultipartBody> {
  // The parser would wait forever on a request that closed before it subscribed.
  if (request.raw.destroyed) throw new ApiError('invalid_request', 'The caller disconnected');

  const declaredBytes = getContentLength(request);
  if (declaredBytes > LIMITS.fileBytes + MULTIPART_OVERHEAD_BYTES) throw createFileTooLargeError();
  reserveBytes(declaredBytes);

  try {
    return await readParts(request, reserveBytes);
  } catch (error) {
    // Many clients read the response only after they have sent the whole body, so discard the rest.
    request.raw.unpipe().resume();
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', 'The body is not multipart/form-data with one file');
  }
}
