import { expect, test } from 'vitest';
import { rasterizePdf } from '../../../test/fixtures/rasterize-pdf.ts';
import { createPdf } from '../../../test/reader/files.ts';
import { convertToRaster } from '../raster.ts';
import { loadOcrModels } from './load-models.ts';
import { CROPS, DRAFT_CROP, recognizeLine } from './recognize-line.ts';

const TEXT = 'NCF:B0100004271';
const BOX = { center: { x: 128, y: 34 }, width: 232, height: 32, angle: 0 };

const models = await loadOcrModels();
const pdf = await createPdf((page) => page.text(TEXT), { size: [140, 50], margin: 10 });
const raster = await convertToRaster(await rasterizePdf(pdf, 2));

test.each([
  ['full', CROPS.standard],
  ['draft', DRAFT_CROP],
])('the %s recognizer reads a clean line with confidence', async (_name, crop) => {
  const { text, characterConfidences } = await recognizeLine(models, raster, BOX, crop);
  expect(text).toBe(TEXT);
  expect(Math.min(...characterConfidences)).toBeGreaterThan(0.8);
});
