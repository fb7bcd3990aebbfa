import type { Day, ErrorCode, Reading, ReceiptForm } from '@cuadre/core';

export interface ReadOptions {
  /** The form that the user chose. "609" selects the rules for foreign invoices. */
  form?: ReceiptForm;
  /** The filer's own RNC or cédula, which helps to tell the issuer from the buyer. */
  filerTaxId?: string;
  /** Makes a later date an unlikely issue date. */
  today?: Day;
  /** Whether `Reading.pages` carries a picture of each PDF page. */
  includePageImages?: boolean;
}

export interface InvoiceReader {
  /**
   * Reads one invoice from one PDF, one XML file, or photos in order. Rejects with a `ReadError`.
   * Aborting `signal` drops the job.
   */
  readInvoice(files: Uint8Array[], options?: ReadOptions, signal?: AbortSignal): Promise<Reading>;
  close(): Promise<void>;
}

export type ReadErrorCode = Extract<
  ErrorCode,
  | 'file_too_large'
  | 'image_too_large'
  | 'too_many_pages'
  | 'unsupported_file'
  | 'unreadable_file'
  | 'password_protected'
  | 'not_an_invoice'
  | 'extraction_failed'
  | 'reader_busy'
>;

/** `message` never quotes the file's content, so it is safe to log. */
export class ReadError extends Error {
  override readonly name = 'ReadError';
  readonly code: ReadErrorCode;

  constructor(code: ReadErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
