import { convertToDigits } from '../layout/fold-text.ts';

/** The digits that follow an NCF's series letter. */
export interface NcfNumber {
  digits: string;
  /** How many characters of the text the number takes, with its padding. */
  textLength: number;
  /** Whether a digit was added, dropped or guessed. */
  isRepaired: boolean;
}

const TYPE_LENGTH = 2;
const PADDED_DIGIT_COUNT = 18;
const MAX_MISCOUNTED_ZERO_COUNT = 2;
const MIN_REAL_DIGIT_COUNT = 4;
/** A separator, or a word that OCR joined to the number. */
const NUMBER_END = /(?<=[^\s.:-])(?:[\s.:-]|$)|(?<=\d)(?=[A-Z]+(?![A-Z\d]))/g;
/** A letter that resembles several digits, or a gap in the sequence, where a digit may be lost. */
const UNCERTAIN_TEXT = /[^\dOQDIL\s.-]|^\W*(\w|\w{2}\W*\w+)[ .:]\w/;

/** Each way to end the number that starts `text`. A slash after `text` shows a joined date. */
function listNumberTexts(text: string, followingText: string): string[] {
  const numberTexts = [...text.matchAll(NUMBER_END)].map(({ index }) => text.slice(0, index));
  const allTexts = followingText.startsWith('/')
    ? [...numberTexts, text.slice(0, -2)]
    : numberTexts;
  return allTexts.filter((number) => number.replace(/\D/g, '').length >= MIN_REAL_DIGIT_COUNT);
}

function readDigits(text: string): string {
  return convertToDigits(text.replaceAll(':', '1')).replace(/\D/g, '');
}

/** Fiscal printers pad an NCF with zeros to 19 characters. */
function readWholeNumber(text: string, digitCount: number): NcfNumber | undefined {
  const digits = readDigits(text);
  const padding = digits.slice(digitCount);
  if (digits.length < digitCount || !/^(0{3}\d*|\d{1,3}0{4,})?$/.test(padding)) return undefined;
  // Padding of the wrong length may hide a lost digit.
  const isMispadded = padding !== '' && digits.length !== PADDED_DIGIT_COUNT;
  const isRepaired =
    isMispadded || UNCERTAIN_TEXT.test(text.slice(0, text.length - padding.length));
  return { digits: digits.slice(0, digitCount), textLength: text.length, isRepaired };
}

/** OCR miscounts the zeros that start a sequence. */
function resizeZeroRun(text: string, digitCount: number): NcfNumber | undefined {
  const readNumber = readDigits(text);
  const [type, sequence] = [readNumber.slice(0, TYPE_LENGTH), readNumber.slice(TYPE_LENGTH)];
  const digits = type + sequence.replace(/^0+/, '').padStart(digitCount - TYPE_LENGTH, '0');
  const isExplained =
    sequence.startsWith('0') &&
    digits.length === digitCount &&
    Math.abs(readNumber.length - digitCount) <= MAX_MISCOUNTED_ZERO_COUNT;
  return isExplained ? { digits, textLength: text.length, isRepaired: true } : undefined;
}

/** Reads `digitCount` digits from the start of `text`, which `followingText` continues. */
export function readNcfNumber(
  text: string,
  followingText: string,
  digitCount: number,
): NcfNumber | undefined {
  const numberTexts = listNumberTexts(text, followingText);
  return (
    numberTexts.map((number) => readWholeNumber(number, digitCount)).find(Boolean) ??
    numberTexts.map((number) => resizeZeroRun(number, digitCount)).find(Boolean)
  );
}
