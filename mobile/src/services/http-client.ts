import { ERROR_STATUS, errorResponseSchema, type ErrorCode } from '@cuadre/core';
import axios, { type AxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { AppError } from './app-error.ts';

const REQUEST_TIMEOUT_MS = 30_000;

function isErrorCode(code: string | undefined): code is ErrorCode {
  return code !== undefined && code in ERROR_STATUS;
}

// The AxiosError is not kept as the cause, because it holds the token and the request body.
function convertHttpError({ response, message }: AxiosError): AppError {
  if (!response) return new AppError('network_error', message);
  const code = errorResponseSchema.safeParse(response.data).data?.code;
  const retryAfterMs = Number(response.headers['retry-after']) * 1000 || undefined;
  if (isErrorCode(code)) return new AppError(code, message, { retryAfterMs });
  return new AppError(getCodeForStatus(response.status), message, { retryAfterMs });
}

/** Classifies an answer without a known error code, such as a proxy's. */
function getCodeForStatus(status: number): ErrorCode {
  const codes = ['unauthorized', 'quota_exceeded', 'body_too_large'] as const;
  return codes.find((code) => ERROR_STATUS[code] === status) ?? 'service_unavailable';
}

/** Returns a client whose requests reject with an AppError. */
export function createHttpClient(defaults: CreateAxiosDefaults): AxiosInstance {
  const client = axios.create({ timeout: REQUEST_TIMEOUT_MS, ...defaults });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw axios.isAxiosError(error) ? convertHttpError(error) : error;
  });
  return client;
}
