import { foldToFileText } from '../../values/text.ts';

/** Trimmed text, or a workbook's number. A workbook's date is ISO text; an empty cell is "". */
export type Cell = string | number;

const PLACEHOLDER = /^(|[-\u2010-\u2015]+|n\/?[ad]|n\.[ad]\.?|null|none|nan|no aplica)$/i;

/** Whether `cell` is empty or holds a placeholder for no value, such as "-" or "N/A". */
export function isBlank(cell: Cell): boolean {
  return typeof cell === 'string' && PLACEHOLDER.test(cell);
}

/** Returns the lower-case words and numbers of `cell`, without accents, joined by spaces. */
export function normalizeWords(cell: Cell): string {
  const words = foldToFileText(String(cell))
    .toLowerCase()
    .match(/[a-z]+|\d+/g);
  return words?.join(' ') ?? '';
}
