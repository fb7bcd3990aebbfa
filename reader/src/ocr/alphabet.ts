export interface CharacterClass {
  /** The index of the class in the recognizer's original output layer. */
  classIndex: number;
  /** One UTF-16 unit, or the empty string for the CTC blank. */
  character: string;
}

const LATIN_CHARACTER = /^[\u0020-\u007e\u00a1-\u00ff€]$/;

/** The recognizer's classes are the blank, the dictionary's lines and the space, in that order. */
export function selectLatinClasses(dictionary: string): CharacterClass[] {
  return ['', ...dictionary.split(/\r?\n/).filter(Boolean), ' ']
    .map((character, classIndex) => ({ classIndex, character: character.normalize('NFKC') }))
    .filter(({ character }) => character === '' || LATIN_CHARACTER.test(character));
}
