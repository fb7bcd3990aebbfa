import {
  extractRequestSchema,
  mediaSchema,
  readingSchema,
  type ExtractRequest,
} from '@cuadre/core';
import multipart from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { parseRequestData } from '../../lib/parse-request.ts';
import { UploadBudget, type ReserveBytes } from '../../lib/upload-budget.ts';
import { extractInvoice, READING_TIMEOUT_MS } from '../../services/extraction/extract-invoice.ts';
import { storeMedia, takeMedia } from '../../services/extraction/media.ts';
import { consumeRateLimits } from '../../services/rate-limiter.ts';
import type { RoutePlugin } from '../route-plugin.ts';
import { MULTIPART_OPTIONS, readMultipartBody } from './read-multipart.ts';

const mediaRequestSchema = extractRequestSchema.required({ mediaIds: true });

/** Aborts when the caller disconnects or `READING_TIMEOUT_MS` elapses. */
function createReadingSignal(reply: FastifyReply): AbortSignal {
  if (reply.raw.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), READING_TIMEOUT_MS);
  reply.raw.once('close', () => {
    clearTimeout(timeout);
    controller.abort();
  });
  return controller.signal;
}

async function readExtractRequest(
  context: Context,
  request: FastifyRequest,
  reserveBytes: ReserveBytes,
): Promise<ExtractRequest & { files: Buffer[] }> {
  if (request.isMultipart()) {
    const { fields, file } = await readMultipartBody(request, reserveBytes);
    return { ...parseRequestData(extractRequestSchema, fields), files: [file] };
  }
  const body = parseRequestData(mediaRequestSchema, request.body);
  const files = await takeMedia(context, request.principal.user.id, body.mediaIds, reserveBytes);
  return { ...body, files };
}

export const registerUploadRoutes: RoutePlugin = async (app, { context }) => {
  const uploadBudget = new UploadBudget();
  await app.register(multipart, MULTIPART_OPTIONS);
  // A failed or repeated reading uses no quota, so the quota alone does not bound the work.
  app.addHook('onRequest', (request) =>
    consumeRateLimits(context, [['uploadsPerUser', request.principal.user.id]]),
  );

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload one photo of a long receipt, as the multipart field "file"',
        response: { 201: mediaSchema },
      },
    },
    async (request, reply) => {
      const userId = request.principal.user.id;
      const id = await uploadBudget.runWithAllocation(userId, async (reserveBytes) => {
        const { file } = await readMultipartBody(request, reserveBytes);
        return storeMedia(context, userId, file);
      });
      return reply.code(201).send({ id });
    },
  );

  app.post(
    '/extract',
    {
      // A multipart body is not read yet when Fastify validates, so the handler validates instead.
      attachValidation: true,
      schema: {
        summary: 'Read an invoice from the multipart field "file" or from mediaIds',
        consumes: ['application/json', 'multipart/form-data'],
        body: extractRequestSchema,
        response: { 200: readingSchema },
      },
    },
    (request, reply) => {
      const userId = request.principal.user.id;
      return uploadBudget.runWithAllocation(userId, async (reserveBytes) => {
        const extraction = await readExtractRequest(context, request, reserveBytes);
        return extractInvoice(context, { ...extraction, userId }, createReadingSignal(reply));
      });
    },
  );
};
