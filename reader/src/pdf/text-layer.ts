import { getLevelingRotation, rotatePoint, rotateSize, type Size } from '../page-geometry.ts';
import type { OrientedPageText, Point, Rotation } from '../page-text.ts';
import { groupGlyphs, type TextRun } from './group-glyphs.ts';
import type { Pdfium } from './pdfium.ts';

/** Several times what a page of the smallest legible print holds. */
const MAX_CHARACTER_COUNT = 50_000;
const MAX_TILT = Math.PI / 18;
const CONTROL_CHARACTER = /\p{Cc}/u;

interface Glyph {
  text: string;
  oppositeCorners: [Point, Point];
  /** The page rotation that makes this glyph upright. */
  rotation: Rotation;
  isDiagonal: boolean;
}

function readGlyphs(
  { api, getOutputPointer, getOutput }: Pdfium,
  page: number,
  size: Size,
): Glyph[] {
  const pageAngle = (api.FPDFPage_GetRotation(page) * Math.PI) / 2;
  const textPage = api.FPDFText_LoadPage(page);

  function convertToDevicePoint({ x, y }: Point): Point {
    const { width, height } = size;
    api.FPDF_PageToDevice(
      page,
      0,
      0,
      width,
      height,
      0,
      x,
      y,
      getOutputPointer(0),
      getOutputPointer(1),
    );
    return { x: getOutput(0, 'i32'), y: getOutput(1, 'i32') };
  }

  function readCharacter(index: number): string {
    // PDFium reports a hyphen at the end of a line as a control character.
    if (api.FPDFText_IsHyphen(textPage, index) === 1) return '-';
    const character = String.fromCharCode(api.FPDFText_GetUnicode(textPage, index));
    return character.normalize('NFKC').replace(CONTROL_CHARACTER, '\n');
  }

  /** In radians clockwise. FPDFText_GetCharAngle would report the slant of italics too. */
  function readBaselineAngle(index: number): number {
    api.FPDFText_GetMatrix(textPage, index, getOutputPointer(0));
    return -Math.atan2(getOutput(1, 'float'), getOutput(0, 'float'));
  }

  function readGlyph(index: number): Glyph {
    api.FPDFText_GetLooseCharBox(textPage, index, getOutputPointer(0));
    const topLeft = { x: getOutput(0, 'float'), y: getOutput(1, 'float') };
    const bottomRight = { x: getOutput(2, 'float'), y: getOutput(3, 'float') };
    const angle = pageAngle + readBaselineAngle(index);
    return {
      text: readCharacter(index),
      oppositeCorners: [convertToDevicePoint(topLeft), convertToDevicePoint(bottomRight)],
      rotation: getLevelingRotation(angle),
      isDiagonal: Math.abs(Math.sin(2 * angle)) > Math.sin(2 * MAX_TILT),
    };
  }

  try {
    const length = Math.min(api.FPDFText_CountChars(textPage), MAX_CHARACTER_COUNT);
    return Array.from({ length }, (_, index) => readGlyph(index));
  } finally {
    api.FPDFText_ClosePage(textPage);
  }
}

function getMostFrequentRotation(glyphs: Glyph[]): Rotation {
  const counts = { 0: 0, 90: 0, 180: 0, 270: 0 };
  let mostFrequent: Rotation = 0;
  for (const { text, rotation } of glyphs) {
    if (text.trim() !== '') counts[rotation]++;
    if (counts[rotation] > counts[mostFrequent]) mostFrequent = rotation;
  }
  return mostFrequent;
}

function convertToUprightRun({ text, oppositeCorners, rotation }: Glyph, size: Size): TextRun {
  const first = rotatePoint(oppositeCorners[0], size, rotation);
  const second = rotatePoint(oppositeCorners[1], size, rotation);
  return {
    text,
    left: Math.min(first.x, second.x),
    top: Math.min(first.y, second.y),
    right: Math.max(first.x, second.x),
    bottom: Math.max(first.y, second.y),
  };
}

/** Leaves out text that runs across the main direction, such as a watermark or a margin note. */
export function readTextLayer(
  pdfium: Pdfium,
  page: number,
  size: Size,
): OrientedPageText | undefined {
  const glyphs = readGlyphs(pdfium, page, size).filter(({ isDiagonal }) => !isDiagonal);
  const rotation = getMostFrequentRotation(glyphs);
  const segments = groupGlyphs(
    glyphs
      .filter((glyph) => glyph.rotation === rotation || glyph.text.trim() === '')
      .map((glyph) => convertToUprightRun(glyph, size)),
  );
  if (segments.length === 0) return undefined;
  return { ...rotateSize(size, rotation), source: 'textLayer', rotation, segments };
}
