import type { Size } from '../page-geometry.ts';
import { CHANNEL_COUNT, type Raster } from '../raster.ts';
import type { PlanarImage } from './network.ts';
import type { TextBox } from './text-box.ts';

/** Resamples `box` bilinearly into a level strip with values in -1..1. Edge pixels repeat. */
export function sampleStrip(raster: Raster, box: TextBox, { width, height }: Size): PlanarImage {
  const { pixels } = raster;
  const planeLength = width * height;
  const values = new Float32Array(CHANNEL_COUNT * planeLength);
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const maxX = raster.width - 1;
  const maxY = raster.height - 1;

  for (let row = 0; row < height; row++) {
    const boxY = ((row + 0.5) / height - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const boxX = ((column + 0.5) / width - 0.5) * box.width;
      const x = Math.min(Math.max(box.center.x + boxX * cos - boxY * sin - 0.5, 0), maxX);
      const y = Math.min(Math.max(box.center.y + boxX * sin + boxY * cos - 0.5, 0), maxY);
      const left = Math.floor(x);
      const top = Math.floor(y);
      const weightX = x - left;
      const weightY = y - top;
      const rightStep = left < maxX ? CHANNEL_COUNT : 0;
      const downStep = top < maxY ? raster.width * CHANNEL_COUNT : 0;

      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const upper = (top * raster.width + left) * CHANNEL_COUNT + channel;
        const lower = upper + downStep;
        const value = interpolate(
          interpolate(pixels[upper] ?? 0, pixels[upper + rightStep] ?? 0, weightX),
          interpolate(pixels[lower] ?? 0, pixels[lower + rightStep] ?? 0, weightX),
          weightY,
        );
        const planeIndex = CHANNEL_COUNT - 1 - channel;
        values[planeIndex * planeLength + row * width + column] = value / 127.5 - 1;
      }
    }
  }
  return { values, width, height };
}

function interpolate(from: number, to: number, weight: number): number {
  return from + (to - from) * weight;
}
