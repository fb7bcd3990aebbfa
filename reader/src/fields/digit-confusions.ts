import { rankByScore } from './finding.ts';

/** Pairs of digits that OCR reads as each other, with a rough relative frequency. */
const CONFUSIONS = [
  { pairs: ['56'], frequency: 10 },
  { pairs: ['06', '08', '68', '38'], frequency: 4 },
  { pairs: ['09', '89', '69', '58', '59', '35', '39', '17', '27', '14'], frequency: 1 },
];
/** The recognizer is sometimes confident in a wrong digit. */
const MIN_ERROR_PROBABILITY = 0.02;

function listLookalikes(digit: string): { lookalike: string; frequency: number }[] {
  return CONFUSIONS.flatMap(({ pairs, frequency }) =>
    pairs
      .filter((pair) => pair.includes(digit))
      .map((pair) => ({ lookalike: pair.replace(digit, ''), frequency })),
  );
}

/** Each way to replace one digit of `text` with a similar one, the likeliest first. */
export function listDigitSubstitutions(text: string, confidences: number[] = []): string[] {
  const substitutions = [...text].flatMap((digit, index) =>
    listLookalikes(digit).map(({ lookalike, frequency }) => ({
      value: text.slice(0, index) + lookalike + text.slice(index + 1),
      score: frequency * Math.max(MIN_ERROR_PROBABILITY, 1 - (confidences[index] ?? 1)),
    })),
  );
  return rankByScore(substitutions).map(({ value }) => value);
}

export function isDigitConfusion(a: string, b: string): boolean {
  return listDigitSubstitutions(a).includes(b);
}
