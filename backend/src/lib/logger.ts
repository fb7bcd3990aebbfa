import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

// An allow-list: the other properties of a database or HTTP error hold rows, bodies and tokens.
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'Not an Error instance' };
  return {
    type: error.constructor.name,
    // Drizzle's own message lists the query's parameters.
    message: error instanceof DrizzleQueryError ? error.query : error.message,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+$/gm) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

// The URL is omitted because its query may hold an e-mail address or an authorization code.
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
