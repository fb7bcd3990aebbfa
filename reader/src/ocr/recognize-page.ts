import type { OrientedPageText, TextSegment } from '../page-text.ts';
import type { OcrModels } from './load-models.ts';
import type { PageLayout } from './page-layout.ts';
import { getLineAxis } from './reading-direction.ts';
import { recognizeLines } from './recognize-lines.ts';
import { fitLineBox, isCovered, convertToTextBox } from './text-box.ts';
import { isGarbled } from './uncertain-draft.ts';

/** Several times the lines of a dense invoice. It bounds the time spent on a patterned image. */
const MAX_LINE_COUNT = 1500;

export async function recognizePage(
  models: OcrModels,
  { raster, rotation, regions }: PageLayout,
  knownSegments: TextSegment[],
): Promise<OrientedPageText> {
  const pageAngle = getLineAxis(regions);
  // A garbled segment may be two merged lines, or part of one.
  const knownBoxes = knownSegments
    .filter((segment) => !isGarbled(segment))
    .map(({ corners }) => convertToTextBox(corners));
  const boxes = regions
    .map((region) => fitLineBox(region, pageAngle))
    .filter((box) => !isCovered(box, knownBoxes))
    .sort((a, b) => a.center.y - b.center.y)
    .slice(0, MAX_LINE_COUNT);
  const newSegments = await recognizeLines(models, raster, boxes);
  const newBoxes = newSegments.map(({ corners }) => convertToTextBox(corners));
  const segments = knownSegments
    .filter(({ corners }) => !isCovered(convertToTextBox(corners), newBoxes))
    .concat(newSegments);
  return { width: raster.width, height: raster.height, source: 'ocr', rotation, segments };
}
