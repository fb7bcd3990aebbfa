import { ERROR_STATUS } from '@cuadre/core';
import { ReadError } from '@cuadre/reader';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { CrashReporter } from '../../integrations/crash-reporter.ts';
import { ApiError } from '../../lib/api-error.ts';
import { isTransientDatabaseError } from '../../lib/database-errors.ts';

declare module 'fastify' {
  interface FastifyInstance {
    crashReporter: CrashReporter | null;
  }
}

const DEFAULT_RETRY_AFTER_SECONDS = 3;
const MAX_MESSAGE_LENGTH = 500;

function getStatusCode(error: unknown): number {
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ReadError) return new ApiError(error.code, error.message);
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  // Fastify and its plugins give a malformed request a 4xx `statusCode`.
  const statusCode = getStatusCode(error);
  if (error instanceof Error && statusCode < 500) {
    return new ApiError(statusCode === 413 ? 'body_too_large' : 'invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

/** Logs `error`, sets the status and headers of `reply`, and leaves the body to the caller. */
export function prepareErrorReply(error: unknown, reply: FastifyReply): ApiError {
  const apiError = convertToApiError(error);
  const status = ERROR_STATUS[apiError.code];
  if (status === 500) {
    reply.log.error({ err: error }, 'Unhandled error');
    reply.server.crashReporter?.reportError(error);
  }
  if (status > 500) reply.log.warn({ err: error }, 'Dependency failed');

  if (status === 429 || status === 503) {
    reply.header('retry-after', apiError.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
  }
  reply.code(status);
  return apiError;
}

export function handleError(error: unknown, _request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = prepareErrorReply(error, reply);
  reply.send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH) });
}
