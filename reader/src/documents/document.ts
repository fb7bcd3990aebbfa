import type { CropName } from '../ocr/recognize-line.ts';
import type { OrientedPageText, TextSegment } from '../page-text.ts';

/** Nothing is computed until it is asked for. Await each call before making the next. */
export interface DocumentPage {
  /** A PDF page's embedded text. Undefined for a photo, and for a page that has none. */
  readTextLayer(): OrientedPageText | undefined;
  /** Whether the page has an image wide enough to hold a letterhead. True for a photo. */
  hasWideImage(): boolean;
  /**
   * A draft of every line. "close" detects at a higher resolution; both share one coordinate system.
   * Lines that legible `knownSegments` cover are not drafted again, and those segments are returned.
   */
  recognizeText(
    detail?: 'standard' | 'close',
    knownSegments?: TextSegment[],
  ): Promise<OrientedPageText>;
  /** Recognizes a rectangle, in the coordinates of `recognizeText`, under another crop. */
  rereadSegment(segment: Pick<TextSegment, 'corners'>, crop: CropName): Promise<TextSegment>;
  readQrCodes(): Promise<string[]>;
  /** The page before `rotation` is applied. */
  renderJpeg(): Promise<Buffer>;
}

export interface PagedDocument {
  kind: 'image' | 'pdf';
  pages: DocumentPage[];
  close(): void;
}

export type OpenedDocument = PagedDocument | { kind: 'xml' };

export interface DocumentOpener {
  /** Identifies the file by its content. Rejects with a `ReadError`, as a page's methods may. */
  openDocument(file: Uint8Array): Promise<OpenedDocument>;
}
