import { SettingsError, type Settings } from '../../settings.ts';
import { createAppleVerifier } from './apple-verifier.ts';
import { createGoogleVerifier } from './google-verifier.ts';
import type { PurchaseVerifier, PurchaseVerifiers } from './purchase-verifier.ts';

function configureApple(settings: Settings): PurchaseVerifier | undefined {
  const {
    APPLE_ISSUER_ID: issuerId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = settings;
  if (issuerId && keyId && privateKey) return createAppleVerifier({ issuerId, keyId, privateKey });
  if (!issuerId && !keyId && !privateKey) return undefined;
  throw new SettingsError('Set all or none of APPLE_ISSUER_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY');
}

function configureGoogle(settings: Settings): PurchaseVerifier | undefined {
  const { GOOGLE_CLIENT_EMAIL: clientEmail, GOOGLE_PRIVATE_KEY: privateKey } = settings;
  if (clientEmail && privateKey) return createGoogleVerifier({ clientEmail, privateKey });
  if (!clientEmail && !privateKey) return undefined;
  throw new SettingsError('Set both or neither of GOOGLE_CLIENT_EMAIL and GOOGLE_PRIVATE_KEY');
}

/** Throws when a store's keys are incomplete, which would otherwise refuse paid purchases. */
export function createPurchaseVerifiers(settings: Settings): PurchaseVerifiers {
  return { apple: configureApple(settings), google: configureGoogle(settings) };
}
