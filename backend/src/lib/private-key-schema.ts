import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';

/** A PEM private key, whose line breaks may be written as \n, as in Google's JSON key files. */
export const privateKeySchema = z.string().transform((pem, context) => {
  try {
    const privateKey = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  } catch {
    context.addIssue('Expected a private key in PEM format');
    return z.NEVER;
  }
});
