import * as z from 'zod';

export const idSchema = z.uuid().lowercase();

export const languageSchema = z.enum(['es', 'en']);
export type Language = z.infer<typeof languageSchema>;
export type LocalizedText = Record<Language, string>;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000\uD800-\uDFFF]/gu;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => text.search(UNSTORABLE_CHARACTERS) === -1,
      'Text contains NUL or an unpaired surrogate',
    );
}

/** Reduces text from a file or the keyboard to what `createTextSchema(maxLength)` accepts. */
export function sanitizeText(text: string, maxLength: number): string {
  return text.trim().slice(0, maxLength).replace(UNSTORABLE_CHARACTERS, '');
}
