import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { idSchema, LIMITS } from '@cuadre/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { mediaChunks } from '../../db/schema/media-chunks.ts';
import { ApiError } from '../../lib/api-error.ts';
import type { ReserveBytes } from '../../lib/upload-budget.ts';
import { runWithAccountLock } from '../account-scope.ts';

const CIPHER_ALGORITHM = 'aes-256-gcm';
// A constant IV is safe because each key encrypts exactly one message.
const INITIALIZATION_VECTOR = Buffer.alloc(12);
// PostgreSQL returns bytea as hexadecimal text, so reading a file whole would triple its memory.
const CHUNK_BYTES = 512 * 1024;
// Expired rows are deleted every minute, so no file is stored for more than ten minutes.
const MEDIA_LIFETIME_MINUTES = 9;
const MAX_STORED_BYTES_PER_USER = 2 * LIMITS.photosPerReceipt * LIMITS.fileBytes;

/** The storage id, then the 32-byte key and the 16-byte authentication tag in base64url. */
const mediaIdPartsSchema = z.tuple([idSchema, z.base64url().length(43), z.base64url().length(22)]);

/** The parts of a media id. The server stores only `storageId`. */
interface MediaHandle {
  storageId: string;
  key: Buffer;
  authTag: Buffer;
}

function createMediaNotFoundError(): ApiError {
  return new ApiError('not_found', 'mediaIds has an id that is unknown, expired or already read');
}

function formatMediaId({ storageId, key, authTag }: MediaHandle): string {
  return [storageId, key.toString('base64url'), authTag.toString('base64url')].join('.');
}

function parseMediaId(mediaId: string): MediaHandle {
  const parts = mediaIdPartsSchema.safeParse(mediaId.split('.'));
  if (!parts.success) throw createMediaNotFoundError();
  const [storageId, key, authTag] = parts.data;
  return {
    storageId,
    key: Buffer.from(key, 'base64url'),
    authTag: Buffer.from(authTag, 'base64url'),
  };
}

function buildLiveChunkFilter(
  context: Context,
  userId: string,
  storageId?: string,
): SQL | undefined {
  return and(
    eq(mediaChunks.userId, userId),
    gt(mediaChunks.expiresAt, context.getNow()),
    storageId ? eq(mediaChunks.mediaId, storageId) : undefined,
  );
}

async function countStoredBytes(context: Context, where: SQL | undefined): Promise<number> {
  const byteCount = sql`coalesce(sum(length(${mediaChunks.ciphertext})), 0)`.mapWith(Number);
  const rows = await context.database.select({ byteCount }).from(mediaChunks).where(where);
  return getFirstRow(rows).byteCount;
}

/** Stores `file` encrypted with a random key, which exists only in the returned id. */
export async function storeMedia(context: Context, userId: string, file: Buffer): Promise<string> {
  const storedBytes = await countStoredBytes(context, buildLiveChunkFilter(context, userId));
  if (storedBytes + file.length > MAX_STORED_BYTES_PER_USER) {
    throw new ApiError('rate_limited', 'Too many uploaded files are waiting to be read', {
      retryAfterSeconds: 60,
    });
  }

  const storageId = randomUUID();
  const key = randomBytes(32);
  const cipher = createCipheriv(CIPHER_ALGORITHM, key, INITIALIZATION_VECTOR);
  const expiresAt = addMinutes(context.getNow(), MEDIA_LIFETIME_MINUTES);
  await runWithAccountLock(context, userId, async ({ executor }) => {
    for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
      await executor.insert(mediaChunks).values({
        mediaId: storageId,
        chunkIndex: offset / CHUNK_BYTES,
        userId,
        ciphertext: cipher.update(file.subarray(offset, offset + CHUNK_BYTES)),
        expiresAt,
      });
    }
  });
  cipher.final();
  return formatMediaId({ storageId, key, authTag: cipher.getAuthTag() });
}

async function decryptFile(
  context: Context,
  { key, authTag }: MediaHandle,
  where: SQL | undefined,
  byteCount: number,
): Promise<Buffer> {
  const decipher = createDecipheriv(CIPHER_ALGORITHM, key, INITIALIZATION_VECTOR).setAuthTag(
    authTag,
  );
  const file = Buffer.alloc(byteCount);
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const [chunk] = await context.database
      .select()
      .from(mediaChunks)
      .where(and(where, eq(mediaChunks.chunkIndex, offset / CHUNK_BYTES)));
    if (!chunk) throw createMediaNotFoundError();
    decipher.update(chunk.ciphertext).copy(file, offset);
  }
  try {
    decipher.final();
  } catch {
    // Authentication fails for a wrong key, and for the empty ciphertext of an unknown id.
    throw createMediaNotFoundError();
  }
  return file;
}

/** Returns the files of `mediaIds` in order. It deletes them even when it fails. */
export async function takeMedia(
  context: Context,
  userId: string,
  mediaIds: string[],
  reserveBytes: ReserveBytes,
): Promise<Buffer[]> {
  const handles = mediaIds.map(parseMediaId);
  try {
    const files = [];
    let totalBytes = 0;
    for (const handle of handles) {
      const where = buildLiveChunkFilter(context, userId, handle.storageId);
      const byteCount = await countStoredBytes(context, where);
      totalBytes += byteCount;
      if (totalBytes > LIMITS.bytesPerReceipt) {
        throw new ApiError(
          'file_too_large',
          `mediaIds total more than ${LIMITS.bytesPerReceipt} bytes`,
        );
      }
      reserveBytes(totalBytes);
      files.push(await decryptFile(context, handle, where, byteCount));
    }
    return files;
  } finally {
    const storageIds = handles.map((handle) => handle.storageId);
    await context.database
      .delete(mediaChunks)
      .where(and(eq(mediaChunks.userId, userId), inArray(mediaChunks.mediaId, storageIds)));
  }
}
