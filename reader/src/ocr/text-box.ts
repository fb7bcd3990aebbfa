import type { Corners, Point } from '../page-text.ts';

/** A rectangle whose `width` runs at `angle` radians clockwise from the x axis. */
export interface TextBox {
  center: Point;
  width: number;
  height: number;
  angle: number;
}

/** The detector marks a shrunken core of each line; this ratio restores the line's size. */
const UNCLIP_RATIO = 1.6;
/** Below this aspect ratio, a box's shape says little about the direction of its text. */
const MIN_ELONGATED_RATIO = 3;

function getHalfHull(sortedPoints: Point[]): Point[] {
  const hull: Point[] = [];
  for (const point of sortedPoints) {
    while (isConcave(hull.at(-2), hull.at(-1), point)) hull.pop();
    hull.push(point);
  }
  return hull.slice(0, -1);
}

function isConcave(first: Point | undefined, second: Point | undefined, third: Point): boolean {
  if (!first || !second) return false;
  return (second.x - first.x) * (third.y - first.y) <= (second.y - first.y) * (third.x - first.x);
}

/** Andrew's monotone chain. */
export function getConvexHull(points: Point[]): Point[] {
  const sortedPoints = points.toSorted((a, b) => a.x - b.x || a.y - b.y);
  return [...getHalfHull(sortedPoints), ...getHalfHull(sortedPoints.toReversed())];
}

function fitBoxAtAngle(hull: Point[], angle: number): TextBox {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const xs = hull.map(({ x, y }) => x * cos + y * sin);
  const ys = hull.map(({ x, y }) => y * cos - x * sin);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
  return {
    center: { x: centerX * cos - centerY * sin, y: centerX * sin + centerY * cos },
    width: right - left,
    height: bottom - top,
    angle,
  };
}

/** The minimum-area rectangle around a convex hull, with its longer side as `width`. */
export function fitSmallestBox(hull: Point[]): TextBox {
  let smallest = fitBoxAtAngle(hull, 0);
  hull.forEach((point, index) => {
    const previous = hull.at(index - 1) ?? point;
    const box = fitBoxAtAngle(hull, Math.atan2(point.y - previous.y, point.x - previous.x));
    if (box.width * box.height < smallest.width * smallest.height) smallest = box;
  });
  return smallest.width >= smallest.height
    ? smallest
    : fitBoxAtAngle(hull, smallest.angle + Math.PI / 2);
}

export function isElongated(box: TextBox): boolean {
  return box.width >= MIN_ELONGATED_RATIO * box.height;
}

/** The box of a line on a page whose text runs at `pageAngle`, in reading direction. */
export function fitLineBox(hull: Point[], pageAngle: number): TextBox {
  const smallest = fitSmallestBox(hull);
  const halfTurnCount = Math.round((pageAngle - smallest.angle) / Math.PI);
  const angle = isElongated(smallest) ? smallest.angle + halfTurnCount * Math.PI : pageAngle;
  const core = fitBoxAtAngle(hull, angle);
  const growth = (UNCLIP_RATIO * core.width * core.height) / (core.width + core.height);
  return { ...core, width: core.width + growth, height: core.height + growth };
}

export function getCorners({ center, width, height, angle }: TextBox): Corners {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const getCorner = (x: number, y: number): Point => ({
    x: center.x + x * cos - y * sin,
    y: center.y + x * sin + y * cos,
  });
  return [
    getCorner(-width / 2, -height / 2),
    getCorner(width / 2, -height / 2),
    getCorner(width / 2, height / 2),
    getCorner(-width / 2, height / 2),
  ];
}

export function convertToTextBox(corners: Corners): TextBox {
  const [topLeft, topRight] = corners;
  return fitBoxAtAngle(corners, Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x));
}

function containsPoint({ center, width, height, angle }: TextBox, point: Point): boolean {
  const [x, y] = [point.x - center.x, point.y - center.y];
  return (
    Math.abs(x * Math.cos(angle) + y * Math.sin(angle)) <= width / 2 &&
    Math.abs(y * Math.cos(angle) - x * Math.sin(angle)) <= height / 2
  );
}

/** Whether the first, middle and last character of `box` each lie inside one of `others`. */
export function isCovered(box: TextBox, others: TextBox[]): boolean {
  const endOffset = Math.max(0, box.width - box.height) / 2;
  return [-endOffset, 0, endOffset].every((offset) => {
    const x = box.center.x + offset * Math.cos(box.angle);
    const y = box.center.y + offset * Math.sin(box.angle);
    return others.some((other) => containsPoint(other, { x, y }));
  });
}
