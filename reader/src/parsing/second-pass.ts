import type { DocumentPage } from '../documents/index.ts';
import { CONFIDENCE, type FieldName } from '../fields/finding.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import type { CropName } from '../ocr/recognize-line.ts';
import type { OrientedPageText } from '../page-text.ts';
import { correctDrafts } from './correct-drafts.ts';
import {
  hasGarbledName,
  listUncertainFields,
  listUncertainSegments,
  mayHaveMissedLines,
} from './uncertain-fields.ts';
import { mergePasses } from './merge-passes.ts';
import { createRereader, revisePass, type Pass } from './pass.ts';

const CROP_NAMES: CropName[] = ['wide', 'tight', 'padded'];

function recognizeMissedLines(
  page: DocumentPage,
  { segments }: OrientedPageText,
): Promise<OrientedPageText> {
  return page.recognizeText('close', segments);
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
  function addPass(pass: Pass): void {
    laterPasses.push(pass);
    result = mergePasses(firstPass, laterPasses);
  }

  for (const cropName of CROP_NAMES) {
    const names = listUncertainFields(result, options).filter(
      (name) => !isStable(name, firstPass, laterPasses),
    );
    // No file carries the issuer's name, so it is worth one more reading at most.
    if (laterPasses.length === 0 && hasGarbledName(firstPass)) names.push('issuerName');
    const segments = listUncertainSegments(firstPass, names);
    if (segments.length === 0) continue;
    addPass(await revisePass(pages, firstPass, createRereader(segments, cropName), options));
  }
  if (mayHaveMissedLines(result, options)) {
    const closePass = await revisePass(pages, firstPass, recognizeMissedLines, options);
    addPass(await correctDrafts(pages, closePass, options, firstPass));
  }
  return result;
}
