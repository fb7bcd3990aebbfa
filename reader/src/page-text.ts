/** In pixels of the upright page, from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** A run of words on one line. */
export interface TextSegment {
  text: string;
  /** The probability of each UTF-16 unit of `text`. All are 1 in a PDF's text layer. */
  characterConfidences: number[];
  /** Top left, top right, bottom right, bottom left. Tilted paper gives a tilted rectangle. */
  corners: [Point, Point, Point, Point];
}

export interface PageText {
  width: number;
  height: number;
  source: 'ocr' | 'textLayer';
  segments: TextSegment[];
}
