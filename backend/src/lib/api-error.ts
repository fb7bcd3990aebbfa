import type { ErrorCode } from '@cuadre/core';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An expected failure. The caller receives `code` and `message`, with the code's HTTP status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
