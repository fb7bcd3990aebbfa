import { readFile } from 'node:fs/promises';
import type { Sharp } from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { WASM_PATHS } from '../package-files.ts';
import { type Raster, toSharp } from '../raster.ts';
import type { QrEffort } from './document.ts';

const ENLARGED_SIDE = 3200;

export async function loadQrDecoder(): Promise<void> {
  const wasmBinary = new Uint8Array(await readFile(WASM_PATHS.zxing)).buffer;
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
}

async function decodeQrCodes(image: Sharp): Promise<string[]> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  // PGM takes a quarter of the memory of RGBA, the only raw format that zxing-wasm accepts.
  const pgm = Buffer.concat([Buffer.from(`P5 ${info.width} ${info.height} 255\n`), data]);
  const results = await readBarcodes(pgm, { formats: ['QRCode'], tryInvert: false });
  return results.map(({ text }) => text);
}

export function readQrCodes(raster: Raster, effort: QrEffort): Promise<string[]> {
  const image = toSharp(raster);
  if (effort === 'quick') return decodeQrCodes(image);
  return decodeQrCodes(image.resize(ENLARGED_SIDE, ENLARGED_SIDE, { fit: 'inside' }).sharpen());
}
