const NO_BREAK_SPACE = '\u00a0';

/** Keeps each amount of `text` on the same line as its currency symbol. */
export function preventAmountBreaks(text: string): string {
  return text.replaceAll('$ ', `$${NO_BREAK_SPACE}`);
}
