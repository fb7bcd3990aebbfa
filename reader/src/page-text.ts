import type { ReadingPage } from '@cuadre/core';

/** In pixels of the upright page, from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** Top left, top right, bottom right, bottom left. Tilted paper gives a tilted rectangle. */
export type Corners = [Point, Point, Point, Point];

export type Rotation = ReadingPage['rotation'];

/** A run of words on one line. */
export interface TextSegment {
  text: string;
  /** The probability of each UTF-16 unit of `text`. All are 1 in a PDF's text layer. */
  characterConfidences: number[];
  corners: Corners;
}

export interface PageText {
  width: number;
  height: number;
  source: 'ocr' | 'textLayer';
  segments: TextSegment[];
}

export interface OrientedPageText extends PageText {
  /** Degrees clockwise that turn the photo (after EXIF) or the rendered PDF page upright. */
  rotation: Rotation;
}
