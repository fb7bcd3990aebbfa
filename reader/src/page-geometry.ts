import type { Point, Rotation } from './page-text.ts';

export interface Size {
  width: number;
  height: number;
}

const ROTATIONS = [0, 90, 180, 270] as const;

/** The rotation that levels text running at `textAngle` radians clockwise from the x axis. */
export function getLevelingRotation(textAngle: number): Rotation {
  const quarterTurnCount = Math.round(-textAngle / (Math.PI / 2));
  return ROTATIONS.at(quarterTurnCount % ROTATIONS.length) ?? 0;
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Maps a point of a page of `size` onto that page turned clockwise by `rotation`. */
export function rotatePoint({ x, y }: Point, size: Size, rotation: Rotation): Point {
  switch (rotation) {
    case 0:
      return { x, y };
    case 90:
      return { x: size.height - y, y: x };
    case 180:
      return { x: size.width - x, y: size.height - y };
    case 270:
      return { x: y, y: size.width - x };
  }
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
