import type { ErrorCode, Reading } from '@cuadre/core';
import { FakeApiError } from './fake-account.ts';

/** The values that the fake reader finds in a file, or the error that it reports for it. */
export type FakeInvoice = Partial<Record<keyof Reading['fields'], string>> & {
  errorCode?: ErrorCode;
};

const PDF_HEADER = '%PDF-1.7\n';

export function encodeFakeInvoice(
  invoice: FakeInvoice,
  format: 'photo' | 'pdf' = 'photo',
): Uint8Array {
  return Uint8Array.from(
    Buffer.from((format === 'pdf' ? PDF_HEADER : '') + JSON.stringify(invoice)),
  );
}

export function readFakeInvoice(files: Uint8Array[]): Reading {
  const texts = files.map((file) => Buffer.from(file).toString());
  const parts = texts.map((text) => JSON.parse(text.replace(PDF_HEADER, '')));
  const { errorCode, ...values }: FakeInvoice = Object.assign({}, ...parts);
  if (errorCode) throw new FakeApiError(errorCode);
  const fields = Object.entries(values).map(([name, value]) => [
    name,
    { value, confidence: 1, needsReview: false },
  ]);
  const pages = texts.map((text) =>
    text.startsWith(PDF_HEADER) ? { rotation: 0, image: btoa('page image') } : { rotation: 90 },
  );
  return { fields: Object.fromEntries(fields), confidence: 1, notices: [], pages };
}
