import { ERROR_STATUS, type ErrorCode } from '@cuadre/core';

export type AppErrorCode =
  | ErrorCode
  /** No answer from the server: offline, unreachable or timed out. */
  | 'network_error'
  | 'sign_in_failed'
  | 'storage_read_failed'
  /** A stored value cannot be parsed. */
  | 'storage_corrupt'
  /** Usually a full disk. */
  | 'storage_write_failed'
  /** A newer version of the app wrote the stored data. */
  | 'storage_version_unsupported'
  | 'file_missing';

interface AppErrorOptions {
  cause?: unknown;
  /** The answer's `Retry-After` header. */
  retryAfterMs?: number;
}

/** `message` is for developers; screens translate `code`. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: AppErrorCode;
  readonly retryAfterMs: number | undefined;

  constructor(code: AppErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'internal_error';
}

export function isServerErrorCode(code: string | undefined): code is ErrorCode {
  return code !== undefined && code in ERROR_STATUS;
}

/** Whether the server rejected the request itself, so that repeating it would not help. */
export function isRefusal(error: unknown): boolean {
  const code = getErrorCode(error);
  if (code === 'unauthorized' || code === 'rate_limited') return false;
  return isServerErrorCode(code) && ERROR_STATUS[code] < 500;
}

/** Runs `task`, and converts an error that has no code yet to an AppError with `code`. */
export async function runWithErrorCode<Result>(
  code: AppErrorCode,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError(code, `Operation failed with ${code}`, { cause });
  }
}
