const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  U: '0',
  C: '0',
  I: '1',
  L: '1',
  '|': '1',
  '!': '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
  T: '7',
};

/** The letters that OCR reads in place of digits, for use in a character class. */
export const DIGIT_LOOKALIKES = Object.keys(DIGITS_BY_LOOKALIKE).join('');

const LOOKALIKES_IN_NUMBER = new RegExp(
  [
    `(?<=\\d[.,/-]?)[${DIGIT_LOOKALIKES}]{1,2}(?=[.,/-]?\\d)`,
    '(?<=\\d[.,/-]?)[OSB]{1,3}(?![A-Z])',
    '(?<![A-Z])[OI](?=[.,/-]?\\d)',
    '(?<![A-Z])B(?=\\d{0,2}[.,]\\d\\d)',
    '(?<![A-Z])O[.,]OO(?![A-Z])',
  ].join('|'),
  'g',
);

/** Converts to upper case without accents. The length is unchanged, so indexes carry over. */
export function foldText(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[a-z\u00c0-\u017f]/g, (letter) => letter.normalize('NFD').toUpperCase().charAt(0));
}

export function convertToDigits(text: string): string {
  return text.replace(/\D/g, (character) => DIGITS_BY_LOOKALIKE[character] ?? character);
}

/** Turns "1,18O.0O" into "1,180.00" and leaves words alone. The length is unchanged. */
export function repairNumbers(foldedText: string): string {
  return foldedText.replace(LOOKALIKES_IN_NUMBER, convertToDigits);
}

export function countLetters(foldedText: string): number {
  return foldedText.replace(/[^A-Z]/g, '').length;
}

export function hasDecimalAmount(text: string): boolean {
  return /\d[.,]\d\d(?![\d.])/.test(text);
}
