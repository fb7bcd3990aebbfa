import { AppError } from './app-error.ts';

/** Throws `storage_corrupt`, which a repair can resolve and a retry cannot. */
export function parseStoredJson<Value>(text: string): Value {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AppError('storage_corrupt', 'A stored value is not valid JSON', { cause });
  }
}
