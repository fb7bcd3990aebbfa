import type { PageText } from '../page-text.ts';
import { foldText, repairNumbers } from './fold-text.ts';
import { getHorizontalGap, getVerticalOffset, measureLines, type TextLine } from './text-lines.ts';

export interface Glyph {
  /** Estimated, as if all the characters of `line` were equally wide. */
  x: number;
  confidence: number;
  line: TextLine;
}

/** The text on one printed line. Its three strings and `glyphs` share their indexes. */
export interface Row {
  /** The position among the rows of all pages. */
  index: number;
  pageIndex: number;
  page: PageText;
  printedText: string;
  /** In upper case without accents. A tab separates cells. */
  text: string;
  /** `text` with the misread letters inside numbers turned into digits. */
  numericText: string;
  glyphs: Glyph[];
}

// In line heights.
const MAX_NEIGHBOR_OFFSET = 0.55;
const MAX_ROW_OFFSET = 0.8;
const MAX_OVERLAP = 1;
const MIN_CELL_GAP = 0.7;
const MIN_SHARED_CHARACTER_OVERLAP = 0.25;

const COST_PER_GAP = 0.01;

function listNeighborPairs(lines: TextLine[]): { a: TextLine; b: TextLine; cost: number }[] {
  const pairs = lines.flatMap((a) =>
    lines
      .filter((b) => b.x > a.x && Math.abs(getVerticalOffset(a, b)) <= MAX_NEIGHBOR_OFFSET)
      .map((b) => {
        const cost = Math.abs(getVerticalOffset(a, b)) + COST_PER_GAP * getHorizontalGap(a, b);
        return { a, b, cost };
      }),
  );
  return pairs.sort((first, second) => first.cost - second.cost);
}

function canShareRow(a: TextLine, b: TextLine): boolean {
  return (
    getHorizontalGap(a, b) > -MAX_OVERLAP && Math.abs(getVerticalOffset(a, b)) < MAX_ROW_OFFSET
  );
}

/** Merges the best aligned neighbors first, so that an uncertain line cannot displace a clear one. */
function groupLines(lines: TextLine[]): TextLine[][] {
  const groupByLine = new Map(lines.map((line) => [line, [line]]));
  for (const { a, b } of listNeighborPairs(lines)) {
    const [groupA = [], groupB = []] = [groupByLine.get(a), groupByLine.get(b)];
    if (groupA === groupB) continue;
    if (!groupA.every((line) => groupB.every((other) => canShareRow(line, other)))) continue;
    groupA.push(...groupB);
    groupB.forEach((line) => groupByLine.set(line, groupA));
  }
  return [...new Set(groupByLine.values())].map((group) => group.sort((a, b) => a.x - b.x));
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function sortTopToBottom(groups: TextLine[][]): TextLine[][] {
  const centerX = getMean(groups.flat().map(({ x }) => x));
  const getY = (group: TextLine[]): number =>
    getMean(group.map(({ x, y, slope }) => y + slope * (centerX - x)));
  return groups.toSorted((a, b) => getY(a) - getY(b));
}

function listGlyphs(line: TextLine): Glyph[] {
  const { text, characterConfidences } = line.segment;
  return Array.from({ length: text.length }, (_, index) => ({
    x: line.x + line.width * ((index + 0.5) / text.length - 0.5),
    confidence: characterConfidences[index] ?? 0,
    line,
  }));
}

/** Where detection splits an amount, both halves hold the character between them: "62.9", "99". */
function repeatsLastCharacter(previous: TextLine, line: TextLine): boolean {
  const lastCharacter = /\d\.\d?$/.exec(previous.segment.text)?.[0].at(-1);
  const isOverlapping = getHorizontalGap(previous, line) < -MIN_SHARED_CHARACTER_OVERLAP;
  return isOverlapping && line.segment.text.charAt(0) === lastCharacter;
}

function joinLines(lines: TextLine[]): Pick<Row, 'printedText' | 'text' | 'glyphs'> {
  let printedText = '';
  let text = '';
  const glyphs: Glyph[] = [];
  for (const line of lines) {
    const lastGlyph = glyphs.at(-1);
    const start = lastGlyph && repeatsLastCharacter(lastGlyph.line, line) ? 1 : 0;
    if (lastGlyph && start === 0) {
      printedText += ' ';
      text += getHorizontalGap(lastGlyph.line, line) < MIN_CELL_GAP ? ' ' : '\t';
      glyphs.push({ ...lastGlyph, confidence: 1 });
    }
    printedText += line.segment.text.slice(start);
    text += foldText(line.segment.text.slice(start));
    glyphs.push(...listGlyphs(line).slice(start));
  }
  return { printedText, text, glyphs };
}

/** Groups the segments of `pages` into printed rows, in reading order. */
export function buildRows(pages: PageText[]): Row[] {
  return pages
    .flatMap((page, pageIndex) =>
      sortTopToBottom(groupLines(measureLines(page.segments))).map((lines) => ({
        page,
        pageIndex,
        ...joinLines(lines),
      })),
    )
    .map((row, index) => ({
      ...row,
      index,
      numericText: row.page.source === 'ocr' ? repairNumbers(row.text) : row.text,
    }));
}
