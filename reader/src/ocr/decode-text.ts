import type { TextSegment } from '../page-text.ts';
import type { CharacterClass } from './alphabet.ts';

export type RecognizedText = Omit<TextSegment, 'corners'>;

/** Consecutive time steps that have the same most probable class. */
interface Run {
  character: string;
  confidence: number;
  spaceProbability: number;
}

const BLANK = '';
/** Between words, the recognizer often ranks the space second to the blank. */
const WORD_BOUNDARIES = [
  { pattern: /^[\p{L}&,][\p{L}&]$/u, minSpaceProbability: 0.08 },
  { pattern: /^\p{Ll}\p{Lu}$/u, minSpaceProbability: 0.02 },
];

/** A separator that falls between two time steps can be decoded as both a comma and a point. */
const DOUBLED_SEPARATOR = /^\d[.,]{2}\d$/;

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if ((values[index] ?? 0) > (values[maxIndex] ?? 0)) maxIndex = index;
  }
  return maxIndex;
}

function findRuns(probabilities: Float32Array, classes: CharacterClass[]): Run[] {
  const runs: Run[] = [];
  for (let offset = 0; offset < probabilities.length; offset += classes.length) {
    const step = probabilities.subarray(offset, offset + classes.length);
    const classIndex = findMaxIndex(step);
    const confidence = step[classIndex] ?? 0;
    const character = classes[classIndex]?.character ?? BLANK;
    const spaceProbability = step.at(-1) ?? 0;
    const lastRun = runs.at(-1);
    if (lastRun?.character === character) {
      lastRun.confidence = Math.max(lastRun.confidence, confidence);
      lastRun.spaceProbability = Math.max(lastRun.spaceProbability, spaceProbability);
    } else {
      runs.push({ character, confidence, spaceProbability });
    }
  }
  return runs;
}

function restoreSpace(run: Run, index: number, runs: Run[]): Run {
  if (run.character !== BLANK) return run;
  const neighbors = [runs[index - 1]?.character, runs[index + 1]?.character].join('');
  const isWordBoundary = WORD_BOUNDARIES.some(
    ({ pattern, minSpaceProbability }) =>
      run.spaceProbability >= minSpaceProbability && pattern.test(neighbors),
  );
  return isWordBoundary ? { ...run, character: ' ' } : run;
}

function isSecondSeparator(runs: Run[], index: number): boolean {
  const neighborhood = [-2, -1, 0, 1].map((offset) => runs[index + offset]?.character);
  return DOUBLED_SEPARATOR.test(neighborhood.join(''));
}

/**
 * Greedy CTC decoding. `probabilities` has one row per time step and one column per class, and the
 * last class is the space.
 */
export function decodeText(probabilities: Float32Array, classes: CharacterClass[]): RecognizedText {
  const characters = findRuns(probabilities, classes)
    .map(restoreSpace)
    .filter(({ character }) => character !== BLANK)
    .filter((_, index, runs) => !isSecondSeparator(runs, index));
  const trimmed = characters.slice(
    characters.findIndex(({ character }) => character !== ' '),
    characters.findLastIndex(({ character }) => character !== ' ') + 1,
  );
  return {
    text: trimmed.map(({ character }) => character).join(''),
    characterConfidences: trimmed.map(({ confidence }) => confidence),
  };
}
