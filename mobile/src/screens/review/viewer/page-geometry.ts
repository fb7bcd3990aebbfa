import type { Box } from '@cuadre/core';

export interface Size {
  width: number;
  height: number;
}

/** The page is scaled about its center, then translated. */
interface Transform {
  scale: number;
  translateX: number;
  translateY: number;
}

export const MAX_SCALE = 8;

const LEGIBLE_LINE_HEIGHT = 22;
const MAX_BOX_WIDTH_FRACTION = 0.85;

/** Returns the scale at which `box` is legible and still fits in the viewport. */
export function getLegibleScale(box: Box, page: Size, viewport: Size): number {
  const legibleScale = LEGIBLE_LINE_HEIGHT / (box.height * page.height);
  const fittingScale = (viewport.width * MAX_BOX_WIDTH_FRACTION) / (box.width * page.width);
  return Math.max(1, Math.min(legibleScale, fittingScale, MAX_SCALE));
}

/**
 * Returns the transform that shows `box` at mid-height. Horizontally it stays as near the page's
 * center as `box` allows, which keeps the value's label in view.
 */
export function getBoxTransform(box: Box, page: Size, viewport: Size, scale: number): Transform {
  const centeringOffset = (0.5 - box.x - box.width / 2) * page.width * scale;
  const freeWidth = viewport.width * MAX_BOX_WIDTH_FRACTION - box.width * page.width * scale;
  const requiredOffset = Math.max(0, Math.abs(centeringOffset) - Math.max(0, freeWidth) / 2);
  return {
    scale,
    translateX: Math.sign(centeringOffset) * requiredOffset,
    translateY: (0.5 - box.y - box.height / 2) * page.height * scale,
  };
}

/** Multiplies the scale by `factor`, and keeps the point at the viewport's center in place. */
export function scaleTransform(transform: Transform, factor: number): Transform {
  const scale = Math.max(1, Math.min(transform.scale * factor, MAX_SCALE));
  const ratio = scale / transform.scale;
  return {
    scale,
    translateX: transform.translateX * ratio,
    translateY: transform.translateY * ratio,
  };
}

export function rotateSize(size: Size, degrees: number): Size {
  return degrees % 180 === 0 ? size : { width: size.height, height: size.width };
}
