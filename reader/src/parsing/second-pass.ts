import type { DocumentPage } from '../documents/index.ts';
import { CONFIDENCE, type FieldName } from '../fields/finding.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import type { CropName } from '../ocr/recognize-line.ts';
import type { OrientedPageText, TextSegment } from '../page-text.ts';
import {
  hasGarbledName,
  listUncertainFields,
  listUncertainSegments,
  mayHaveMissedLines,
} from './uncertain-fields.ts';
import { createPass, type Pass } from './first-pass.ts';
import { mergePasses } from './merge-passes.ts';

type PageReviser = (page: DocumentPage, text: OrientedPageText) => Promise<OrientedPageText>;

const CROP_NAMES: CropName[] = ['wide', 'tight', 'padded'];

async function revisePages(
  pages: DocumentPage[],
  { texts }: Pass,
  revisePage: PageReviser,
): Promise<OrientedPageText[]> {
  const revisedTexts: OrientedPageText[] = [];
  for (const [index, text] of texts.entries()) {
    const page = pages[index];
    revisedTexts.push(page && text.source === 'ocr' ? await revisePage(page, text) : text);
  }
  return revisedTexts;
}

function createRereader(uncertainSegments: TextSegment[], cropName: CropName): PageReviser {
  return async (page, text) => {
    const segments: TextSegment[] = [];
    for (const segment of text.segments) {
      const isUncertain = uncertainSegments.includes(segment);
      segments.push(isUncertain ? await page.rereadSegment(segment, cropName) : segment);
    }
    return { ...text, segments };
  };
}

/** Whether enough passes gave the same value that another one would not help. */
function isStable(name: FieldName, { findings }: Pass, laterPasses: Pass[]): boolean {
  const { value, confidence = 0 } = findings[name] ?? {};
  const requiredPassCount = confidence >= CONFIDENCE.ambiguous ? 1 : 2;
  const isUnanimous = laterPasses.every((pass) => pass.findings[name]?.value === value);
  return isUnanimous && laterPasses.length >= requiredPassCount;
}

/**
 * Reads the lines of uncertain fields again under other crops, until no field is uncertain. If a key
 * field is still missing, it looks for the lines that detection missed.
 */
export async function runSecondPass(
  pages: DocumentPage[],
  firstPass: Pass,
  options: ReadOptions,
): Promise<Pass> {
  if (!firstPass.texts.some(({ source }) => source === 'ocr')) return firstPass;
  const laterPasses: Pass[] = [];
  let result = firstPass;
  async function addPass(revisePage: PageReviser): Promise<void> {
    const texts = await revisePages(pages, firstPass, revisePage);
    laterPasses.push(createPass(texts, firstPass.qrLink, options));
    result = mergePasses(firstPass, laterPasses);
  }

  for (const cropName of CROP_NAMES) {
    const names = listUncertainFields(result, options).filter(
      (name) => !isStable(name, firstPass, laterPasses),
    );
    // No file carries the issuer's name, so it is worth one more reading at most.
    if (laterPasses.length === 0 && hasGarbledName(firstPass)) names.push('issuerName');
    const segments = listUncertainSegments(firstPass, names);
    if (segments.length > 0) await addPass(createRereader(segments, cropName));
  }
  if (mayHaveMissedLines(result, options)) {
    await addPass((page, text) => page.recognizeText('close', text.segments));
  }
  return result;
}
