import { readFile } from 'node:fs/promises';
import type { Region, Sharp } from 'sharp';
import {
  type Position,
  prepareZXingModule,
  readBarcodes,
  type ReadResult,
} from 'zxing-wasm/reader';
import { WASM_PATHS } from '../package-files.ts';
import { type Raster, convertToSharp, getBoundingRegion } from '../raster.ts';

/** Whether a blurred code decodes depends on how its modules fall on the pixel grid. */
const CLOSE_UP_SIDES = [400, 480, 560, 640, 760];
/** As a fraction of the code's side. */
const CLOSE_UP_MARGIN = 0.2;

export async function loadQrDecoder(): Promise<void> {
  const wasmBinary = new Uint8Array(await readFile(WASM_PATHS.zxing)).buffer;
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
}

/** Includes codes that were located but not decoded. */
async function scanImage(image: Sharp): Promise<ReadResult[]> {
  const { data, info } = await image
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  // PGM takes a quarter of the memory of RGBA, the only raw format that zxing-wasm accepts.
  const pgm = Buffer.concat([Buffer.from(`P5 ${info.width} ${info.height} 255\n`), data]);
  return readBarcodes(pgm, { formats: ['QRCodeModel2'], tryInvert: false, returnErrors: true });
}

function getDecodedTexts(results: ReadResult[]): string[] {
  return results.filter(({ isValid }) => isValid).map(({ text }) => text);
}

function getCloseUpRegion(raster: Raster, position: Position): Region {
  const corners = [position.topLeft, position.topRight, position.bottomRight, position.bottomLeft];
  return getBoundingRegion(raster, corners, CLOSE_UP_MARGIN);
}

async function decodeCloseUp(raster: Raster, region: Region): Promise<string[]> {
  if (region.width <= 0 || region.height <= 0) return [];
  for (const side of CLOSE_UP_SIDES) {
    const closeUp = convertToSharp(raster).extract(region).resize(side, side, { fit: 'inside' });
    const texts = getDecodedTexts(await scanImage(closeUp));
    if (texts.length > 0) return texts;
  }
  return [];
}

/** Scans the whole page, then a close-up of a code that it located but could not decode. */
export async function readQrCodes(raster: Raster): Promise<string[]> {
  const results = await scanImage(convertToSharp(raster));
  const texts = getDecodedTexts(results);
  const failure = results.find(({ isValid }) => !isValid);
  if (!failure) return texts;
  const region = getCloseUpRegion(raster, failure.position);
  return [...new Set([...texts, ...(await decodeCloseUp(raster, region))])];
}
