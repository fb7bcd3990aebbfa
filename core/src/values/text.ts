import * as z from 'zod';

export const idSchema = z.uuid().lowercase();

export const languageSchema = z.enum(['es', 'en']);
export type Language = z.infer<typeof languageSchema>;
export type LocalizedText = Record<Language, string>;

/** The region selects the number format: Dominicans write 10,000 where Spain writes 10.000. */
export const LOCALES: Record<Language, string> = { es: 'es-DO', en: 'en' };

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

/** Keeps ASCII letters and digits, with accents removed: "Nº 12-é" becomes "N12e". */
export function keepAlphanumeric(text: string): string {
  return text.normalize('NFD').replace(/[^A-Za-z0-9]/g, '');
}

/** The Latin letters and punctuation that Unicode normalization does not reduce to ASCII. */
// prettier-ignore
const ASCII_REPLACEMENTS: Record<string, string> = {
  ß: 'ss', ẞ: 'SS', æ: 'ae', Æ: 'AE', œ: 'oe', Œ: 'OE', ø: 'o', Ø: 'O', ł: 'l', Ł: 'L',
  đ: 'd', Đ: 'D', ð: 'd', Ð: 'D', þ: 'th', Þ: 'TH', ħ: 'h', Ħ: 'H', ı: 'i',
  '‘': "'", '’': "'", '‐': '-', '–': '-', '—': '-',
};

/** Reduces text to printable ASCII on one line, without the field separator of DGII's files. */
export function foldToFileText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\s|]/g, ' ')
    .replace(/[^ -~]/g, (character) => ASCII_REPLACEMENTS[character] ?? '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Compares by code unit, so that the order is the same in every locale. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
