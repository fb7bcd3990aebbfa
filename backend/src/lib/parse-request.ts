import * as z from 'zod';
import { ApiError } from './api-error.ts';

/** Validates request data that no route schema covers. Throws `invalid_request`. */
export function parseRequestData<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.infer<Schema> {
  const result = schema.safeParse(data);
  if (!result.success) throw new ApiError('invalid_request', z.prettifyError(result.error));
  return result.data;
}
