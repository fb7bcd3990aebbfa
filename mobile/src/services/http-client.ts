import { errorResponseSchema, type ErrorCode } from '@cuadre/core';
import axios, { type AxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { AppError, isServerErrorCode } from './app-error.ts';

const REQUEST_TIMEOUT_MS = 30_000;

/** Classifies an answer without a known error code, such as a proxy's. */
const CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthorized',
  402: 'quota_exceeded',
  413: 'body_too_large',
  429: 'rate_limited',
  503: 'service_unavailable',
};

// The AxiosError is not kept as the cause, because it holds the token and the request body.
function convertHttpError({ response, message }: AxiosError): AppError {
  if (!response) return new AppError('network_error', message);
  const bodyCode = errorResponseSchema.safeParse(response.data).data?.code;
  const code = isServerErrorCode(bodyCode) ? bodyCode : CODES_BY_STATUS[response.status];
  const retryAfterMs = Number(response.headers['retry-after']) * 1000 || undefined;
  return new AppError(code ?? 'internal_error', message, { retryAfterMs });
}

/** Returns a client whose requests reject with an AppError. */
export function createHttpClient(defaults: CreateAxiosDefaults): AxiosInstance {
  const client = axios.create({ timeout: REQUEST_TIMEOUT_MS, ...defaults });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw axios.isAxiosError(error) ? convertHttpError(error) : error;
  });
  return client;
}
