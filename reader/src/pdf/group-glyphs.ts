import type { TextSegment } from '../page-text.ts';

/** One or more characters and their bounds on the upright page. */
export interface TextRun {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// All four are in line heights.
const MIN_WORD_GAP = 0.14;
const MAX_SEGMENT_GAP = 0.9;
const MAX_OVERLAP = 0.5;
const MAX_LINE_OFFSET = 0.35;

const MAX_HEIGHT_RATIO = 2;

/** The gap from `run` to `next` in line heights, or Infinity if `next` does not continue `run`. */
function getGap(run: TextRun, next: TextRun): number {
  const heights = [run.bottom - run.top, next.bottom - next.top];
  const lineHeight = Math.max(...heights);
  if (lineHeight > MAX_HEIGHT_RATIO * Math.min(...heights)) return Infinity;
  const lineOffset = Math.abs(next.top + next.bottom - run.top - run.bottom) / 2 / lineHeight;
  if (lineOffset > MAX_LINE_OFFSET || next.left < run.left) return Infinity;
  // The letters of a ligature share one box.
  if (next.right === run.right) return 0;
  const gap = (next.left - run.right) / lineHeight;
  return gap < -MAX_OVERLAP ? Infinity : gap;
}

function extendRun(run: TextRun, next: TextRun, separator: string): void {
  run.text += separator + next.text;
  run.top = Math.min(run.top, next.top);
  run.right = Math.max(run.right, next.right);
  run.bottom = Math.max(run.bottom, next.bottom);
}

/** A word keeps the space that follows it, since kerning can close the gap that shows it. */
function groupWords(glyphs: TextRun[]): TextRun[] {
  const words: TextRun[] = [];
  let word: TextRun | undefined;
  for (const glyph of glyphs) {
    if (glyph.text.trim() === '') {
      if (word && glyph.text === ' ') word.text += ' ';
      word = undefined;
    } else if (word && getGap(word, glyph) <= MAX_SEGMENT_GAP) {
      extendRun(word, glyph, '');
    } else {
      word = { ...glyph };
      words.push(word);
    }
  }
  return words;
}

function convertToSegment({ text, left, top, right, bottom }: TextRun): TextSegment {
  const normalizedText = text.normalize('NFKC').replace(/ +/g, ' ').trim();
  return {
    text: normalizedText,
    characterConfidences: new Array<number>(normalizedText.length).fill(1),
    corners: [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ],
  };
}

/** Joins words by position, since a PDF may draw them in any order, and splits at wide gaps. */
export function groupGlyphs(glyphs: TextRun[]): TextSegment[] {
  const runs: TextRun[] = [];
  for (const word of groupWords(glyphs).sort((a, b) => a.left - b.left)) {
    const run = runs.find((candidate) => getGap(candidate, word) <= MAX_SEGMENT_GAP);
    if (run) extendRun(run, word, getGap(run, word) >= MIN_WORD_GAP ? ' ' : '');
    else runs.push(word);
  }
  return runs.sort((a, b) => a.top - b.top).map(convertToSegment);
}
