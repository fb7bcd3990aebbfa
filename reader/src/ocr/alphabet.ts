import type { TextSegment } from '../page-text.ts';

export interface CharacterClass {
  /** The index of the class in the recognizer's original output layer. */
  classIndex: number;
  /** One UTF-16 unit, or the empty string for the CTC blank. */
  character: string;
}

export type RecognizedText = Omit<TextSegment, 'corners'>;

const LATIN_CHARACTER = /^[\u0020-\u007e\u00a1-\u00ff€]$/;

/** The recognizer's classes are the blank, the dictionary's lines and the space, in that order. */
export function selectLatinClasses(dictionary: string): CharacterClass[] {
  return ['', ...dictionary.split(/\r?\n/).filter(Boolean), ' ']
    .map((character, classIndex) => ({ classIndex, character: character.normalize('NFKC') }))
    .filter(({ character }) => character === '' || LATIN_CHARACTER.test(character));
}

/** Greedy CTC decoding. `probabilities` has one row per time step and one column per class. */
export function decodeText(probabilities: Float32Array, classes: CharacterClass[]): RecognizedText {
  const runs: { character: string; confidence: number }[] = [];
  for (let offset = 0; offset < probabilities.length; offset += classes.length) {
    const step = probabilities.subarray(offset, offset + classes.length);
    const confidence = step.reduce((highest, probability) => Math.max(highest, probability));
    const character = classes[step.indexOf(confidence)]?.character ?? '';
    const lastRun = runs.at(-1);
    if (lastRun?.character === character) {
      lastRun.confidence = Math.max(lastRun.confidence, confidence);
    } else {
      runs.push({ character, confidence });
    }
  }
  const characters = runs.filter(({ character }) => character !== '');
  const trimmed = characters.slice(
    characters.findIndex(({ character }) => character !== ' '),
    characters.findLastIndex(({ character }) => character !== ' ') + 1,
  );
  return {
    text: trimmed.map(({ character }) => character).join(''),
    characterConfidences: trimmed.map(({ confidence }) => confidence),
  };
}
