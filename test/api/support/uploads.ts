import { randomUUID } from 'node:crypto';
import type { ApiClient } from './api-client.ts';

type Uploader = { client: ApiClient; businessId: string };

export function buildUploadForm(file: Uint8Array | string, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([Buffer.from(file)]), 'invoice');
  return form;
}

export function extractFile(
  { client, businessId }: Uploader,
  file: Uint8Array | string,
  receiptId: string = randomUUID(),
) {
  return client.post('/extract', buildUploadForm(file, { businessId, receiptId }));
}

export async function uploadMedia({ client }: Uploader, file: Uint8Array | string) {
  return (await client.post('/media', buildUploadForm(file))).body.id;
}

export function extractMedia({ client, businessId }: Uploader, mediaIds: string[]) {
  return client.post('/extract', { businessId, receiptId: randomUUID(), mediaIds });
}
