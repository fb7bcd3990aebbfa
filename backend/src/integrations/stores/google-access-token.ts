import axios from 'axios';
import { addSeconds } from 'date-fns/addSeconds';
import { createSigner } from 'fast-jwt';
import * as z from 'zod';
import { STORE_TIMEOUT_MS } from './purchase-verifier.ts';

const EXPIRY_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** A service account that Play Console allows to view financial data and manage orders. */
export interface GoogleCredentials {
  clientEmail: string;
  /** In PEM format. */
  privateKey: string;
}

/** Returns a function that resolves to an OAuth access token, cached until shortly before expiry. */
export function createAccessTokenProvider(
  { clientEmail, privateKey }: GoogleCredentials,
  tokenUrl: string,
): (now: Date) => Promise<string> {
  let cached: { accessToken: string; renewAt: Date } | undefined;

  return async (now) => {
    if (cached && now < cached.renewAt) return cached.accessToken;
    const signAssertion = createSigner({ key: privateKey, algorithm: 'RS256', expiresIn: '5m' });
    const assertion = signAssertion({
      iss: clientEmail,
      aud: tokenUrl,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
    const form = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const response = await axios.post(tokenUrl, form, { timeout: STORE_TIMEOUT_MS });
    const token = tokenResponseSchema.parse(response.data);
    cached = {
      accessToken: token.access_token,
      renewAt: addSeconds(now, token.expires_in - EXPIRY_MARGIN_SECONDS),
    };
    return cached.accessToken;
  };
}
