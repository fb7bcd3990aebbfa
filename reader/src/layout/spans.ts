import type { TextSegment } from '../page-text.ts';
import { countLetters } from './fold-text.ts';
import type { Glyph, Row } from './rows.ts';
import { getVerticalOffset } from './text-lines.ts';

/** The characters of `row` from `start` up to, but not including, `end`. */
export interface Span {
  row: Row;
  start: number;
  end: number;
}

export interface SpanMatch {
  span: Span;
  groups: Partial<Record<string, string>>;
}

/** Columns side by side interleave their rows, so a neighbor may be several rows away. */
const ROWS_PER_LINE_HEIGHT = 3;
const MAX_HEADING_DISTANCE = 3;

export function getText({ row, start, end }: Span): string {
  return row.text.slice(start, end);
}

export function getPrintedText({ row, start, end }: Span): string {
  return row.printedText.slice(start, end);
}

export function isRecognized({ row }: Span): boolean {
  return row.page.source === 'ocr';
}

/** `pattern` must be global. `text` is one of the strings of `row`. */
export function matchSpans(row: Row, pattern: RegExp, text = row.text): SpanMatch[] {
  return [...text.matchAll(pattern)].map((match) => ({
    span: { row, start: match.index, end: match.index + match[0].length },
    groups: match.groups ?? {},
  }));
}

export function listCells(row: Row): Span[] {
  const cells: Span[] = [];
  let start = 0;
  for (const { length } of row.text.split('\t')) {
    if (length > 0) cells.push({ row, start, end: start + length });
    start += length + 1;
  }
  return cells;
}

/** The confidence of each letter and digit. An uncertain separator does not change a value. */
export function listConfidences(span: Span): number[] {
  const text = span.row.numericText.slice(span.start, span.end);
  return span.row.glyphs
    .slice(span.start, span.end)
    .filter((_, index) => /[A-Z\d]/.test(text.charAt(index)))
    .map(({ confidence }) => confidence);
}

export function getLowestConfidence(span: Span): number {
  return Math.min(1, ...listConfidences(span));
}

export function listSegments({ row, start, end }: Span): TextSegment[] {
  return [...new Set(row.glyphs.slice(start, end).map(({ line }) => line.segment))];
}

function getGlyph(row: Row, index: number): Glyph {
  const glyph = row.glyphs[index];
  if (!glyph) throw new RangeError(`Row ${row.index} has no glyph at index ${index}.`);
  return glyph;
}

export function getLineHeight({ row, start }: Span): number {
  return getGlyph(row, start).line.height;
}

/** How far `to` lies below `from`, in line heights. */
export function getDistanceBelow(from: Span, to: Span): number {
  return getVerticalOffset(getGlyph(from.row, from.start).line, getGlyph(to.row, to.start).line);
}

export function isLeftOf(left: Span, right: Span): boolean {
  return getGlyph(left.row, left.end - 1).x < getGlyph(right.row, right.start).x;
}

/** The width that two spans share, in line heights of `a`. A gap between them is negative. */
export function getColumnOverlap(a: Span, b: Span): number {
  const left = Math.max(getGlyph(a.row, a.start).x, getGlyph(b.row, b.start).x);
  const right = Math.min(getGlyph(a.row, a.end - 1).x, getGlyph(b.row, b.end - 1).x);
  return (right - left) / getLineHeight(a);
}

export function getCell({ row, start, end }: Span): Span {
  const nextTabIndex = row.text.indexOf('\t', end);
  return {
    row,
    start: row.text.lastIndexOf('\t', start) + 1,
    end: nextTabIndex === -1 ? row.text.length : nextTabIndex,
  };
}

/** The cells in the column of `span` within `maxDistance` line heights, nearest first. */
export function listCellsInColumn(
  rows: Row[],
  span: Span,
  direction: 'above' | 'below',
  maxDistance = MAX_HEADING_DISTANCE,
): Span[] {
  const { index, pageIndex } = span.row;
  const rowCount = Math.ceil(maxDistance * ROWS_PER_LINE_HEIGHT);
  const nearbyRows =
    direction === 'above'
      ? rows.slice(Math.max(0, index - rowCount), index).reverse()
      : rows.slice(index + 1, index + 1 + rowCount);
  return nearbyRows
    .filter((row) => row.pageIndex === pageIndex)
    .flatMap((row) =>
      listCells(row)
        .filter((cell) => getColumnOverlap(span, cell) > -1)
        .sort((a, b) => getColumnOverlap(span, b) - getColumnOverlap(span, a)),
    )
    .filter((cell) => Math.abs(getDistanceBelow(cell, span)) <= maxDistance);
}

/** The words directly above `span`. OCR may join the headings of several columns in one cell. */
export function findHeading(rows: Row[], span: Span): Span | undefined {
  const [cell] = listCellsInColumn(rows, span, 'above');
  if (!cell) return undefined;
  const words = matchSpans(cell.row, /\S+/g)
    .map((match) => match.span)
    .filter(({ start, end }) => start >= cell.start && end <= cell.end)
    .filter((word) => getColumnOverlap(span, word) > -1);
  const [firstWord, lastWord] = [words[0], words.at(-1)];
  return firstWord && lastWord && { ...firstWord, end: lastWord.end };
}

/** The nearest words to the left of `span`, back to the start of their cell or a long number. */
export function getLeadingText({ row, start }: Span): string {
  const textAfterNumber =
    row.text
      .slice(0, start)
      .split(/\d[\d/.-]{5,}/)
      .at(-1) ?? '';
  return textAfterNumber.split('\t').findLast((cell) => countLetters(cell) > 0) ?? '';
}

export function getHeadingText(rows: Row[], span: Span): string {
  const heading = findHeading(rows, span);
  // A cell that holds a value of its own is no heading.
  return heading && !/\d{2}/.test(getText(getCell(heading))) ? getText(heading) : '';
}

/** The text that introduces a value: on its left or, failing that, above it. */
export function getLabelText(rows: Row[], span: Span): string {
  return getLeadingText(span) || getHeadingText(rows, span);
}
