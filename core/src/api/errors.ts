import * as z from 'zod';

/** Each error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_code: 401,
  unauthorized: 401,
  quota_exceeded: 402,
  business_limit_reached: 403,
  client_limit_reached: 403,
  not_found: 404,
  purchase_already_claimed: 409,
  body_too_large: 413,
  file_too_large: 413,
  image_too_large: 413,
  too_many_pages: 413,
  unsupported_file: 415,
  unreadable_file: 422,
  password_protected: 422,
  not_an_invoice: 422,
  purchase_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  extraction_failed: 502,
  reader_busy: 503,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `message` is for developers; the app words each `code` for its users. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
