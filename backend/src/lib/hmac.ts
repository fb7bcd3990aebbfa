import { createHmac } from 'node:crypto';

/** Each part is prefixed with its length, so two different lists never share an input. */
export function computeHmac(secret: string, parts: readonly (string | Uint8Array)[]): string {
  const hmac = createHmac('sha256', secret);
  for (const part of parts) hmac.update(`${Buffer.byteLength(part)}:`).update(part);
  return hmac.digest('base64url');
}
