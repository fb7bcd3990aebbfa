import { getDistance } from '../page-geometry.ts';
import type { Point, TextSegment } from '../page-text.ts';

/** A segment on the deskewed page, where rows are level and columns are vertical. */
export interface TextLine extends Point {
  segment: TextSegment;
  width: number;
  height: number;
  /** The slope of the text around this line. It is zero unless the paper is curved. */
  slope: number;
}

/** The angle of a shorter segment is unreliable. */
const MIN_ASPECT_RATIO = 3.5;
const MAX_WEIGHTED_ASPECT_RATIO = 12;
/** In line heights. Paper bends along its length, so the neighborhood is wide and low. */
const NEIGHBORHOOD = { width: 7, height: 3 };

function measureSegment(segment: TextSegment): TextLine {
  const [topLeft, topRight, bottomRight] = segment.corners;
  return {
    segment,
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    width: Math.max(1, getDistance(topLeft, topRight)),
    height: Math.max(1, getDistance(topRight, bottomRight)),
    slope: (topRight.y - topLeft.y) / Math.max(1, topRight.x - topLeft.x),
  };
}

function hasReliableSlope({ width, height, slope }: TextLine): boolean {
  return width / height >= MIN_ASPECT_RATIO && Math.abs(slope) < 1;
}

function deskewLine(line: TextLine, pageAngle: number): TextLine {
  const [cosine, sine] = [Math.cos(pageAngle), Math.sin(pageAngle)];
  return {
    ...line,
    x: line.x * cosine + line.y * sine,
    y: line.y * cosine - line.x * sine,
    slope: Math.tan(Math.atan(line.slope) - pageAngle),
  };
}

function getLocalSlope(line: TextLine, references: TextLine[]): number {
  let weightSum = 0;
  let slopeSum = 0;
  for (const reference of references) {
    const distanceX = (reference.x - line.x) / (line.height * NEIGHBORHOOD.width);
    const distanceY = (reference.y - line.y) / (line.height * NEIGHBORHOOD.height);
    const aspectRatio = Math.min(reference.width / reference.height, MAX_WEIGHTED_ASPECT_RATIO);
    const weight = (aspectRatio / (1 + distanceX ** 2 + distanceY ** 2)) ** 2;
    weightSum += weight;
    slopeSum += weight * reference.slope;
  }
  return weightSum === 0 ? 0 : slopeSum / weightSum;
}

export function measureLines(segments: TextSegment[]): TextLine[] {
  const lines = segments.filter(({ text }) => text.trim() !== '').map(measureSegment);
  if (lines.every(({ slope }) => slope === 0)) return lines;

  const slopes = lines.filter(hasReliableSlope).map(({ slope }) => slope);
  const medianSlope = slopes.toSorted((a, b) => a - b)[Math.floor(slopes.length / 2)] ?? 0;
  const deskewedLines = lines.map((line) => deskewLine(line, Math.atan(medianSlope)));
  const references = deskewedLines.filter(hasReliableSlope);
  return deskewedLines.map((line) => ({ ...line, slope: getLocalSlope(line, references) }));
}

/** How far `to` lies below the continuation of `from`, in line heights. */
export function getVerticalOffset(from: TextLine, to: TextLine): number {
  const expectedY = from.y + ((from.slope + to.slope) / 2) * (to.x - from.x);
  return (to.y - expectedY) / ((from.height + to.height) / 2);
}

/** The blank space between two lines, in line heights. It is negative when they overlap. */
export function getHorizontalGap(a: TextLine, b: TextLine): number {
  return (Math.abs(a.x - b.x) - (a.width + b.width) / 2) / ((a.height + b.height) / 2);
}
