import type { Size } from '../page-geometry.ts';
import { CHANNEL_COUNT, type Raster } from '../raster.ts';
import type { PlanarImage } from './network.ts';
import type { TextBox } from './text-box.ts';

const LEVEL_SCALE = 2 / 255;

/** Resamples `box` bilinearly into a level strip with values in -1..1. Edge pixels repeat. */
export function sampleStrip(raster: Raster, box: TextBox, { width, height }: Size): PlanarImage {
  const { pixels } = raster;
  const rowLength = raster.width * CHANNEL_COUNT;
  const [maxX, maxY] = [raster.width - 1, raster.height - 1];
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const columnWidth = box.width / width;
  const planeLength = width * height;
  const values = new Float32Array(CHANNEL_COUNT * planeLength);

  for (let row = 0; row < height; row++) {
    // The center of the row's first pixel: relative to the box, then in the raster.
    const boxX = (columnWidth - box.width) / 2;
    const boxY = ((row + 0.5) / height - 0.5) * box.height;
    const startX = box.center.x + boxX * cos - boxY * sin - 0.5;
    const startY = box.center.y + boxX * sin + boxY * cos - 0.5;

    for (let column = 0; column < width; column++) {
      const x = Math.min(Math.max(startX + column * columnWidth * cos, 0), maxX);
      const y = Math.min(Math.max(startY + column * columnWidth * sin, 0), maxY);
      const left = Math.floor(x);
      const top = Math.floor(y);
      const topLeft = top * rowLength + left * CHANNEL_COUNT;
      const bottomLeft = top < maxY ? topLeft + rowLength : topLeft;
      const rightOffset = left < maxX ? CHANNEL_COUNT : 0;
      const rightWeight = x - left;
      const leftWeight = 1 - rightWeight;

      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const upper =
          (pixels[topLeft + channel] ?? 0) * leftWeight +
          (pixels[topLeft + rightOffset + channel] ?? 0) * rightWeight;
        const lower =
          (pixels[bottomLeft + channel] ?? 0) * leftWeight +
          (pixels[bottomLeft + rightOffset + channel] ?? 0) * rightWeight;
        const level = upper + (lower - upper) * (y - top);
        const planeIndex = CHANNEL_COUNT - 1 - channel;
        values[planeIndex * planeLength + row * width + column] = level * LEVEL_SCALE - 1;
      }
    }
  }
  return { values, width, height };
}
