import type { Language, SessionRequest } from '@cuadre/core';
import { AuthRequest } from 'expo-auth-session';
import { AppError } from '../src/services/index.ts';

export const SIGN_IN_ATTEMPT_KEY = 'cuadre.signInAttempt';

/** Stored while the sign-in page is open, because the app may restart before the redirect. */
export interface SignInAttempt {
  pageUrl: string;
  redirectUri: string;
  state: string;
  codeVerifier: string;
}

export async function createSignInAttempt(
  serverUrl: string,
  redirectUri: string,
  language: Language,
): Promise<SignInAttempt> {
  const request = new AuthRequest({ clientId: 'cuadre', redirectUri, extraParams: { language } });
  const pageUrl = await request.makeAuthUrlAsync({
    authorizationEndpoint: `${serverUrl}/auth/authorize`,
  });
  const { state, codeVerifier } = request;
  if (!codeVerifier) throw new AppError('sign_in_failed', 'The request has no PKCE verifier');
  return { pageUrl, redirectUri, state, codeVerifier };
}

/** Rejects a redirect that `attempt` did not cause. */
export function createSessionRequest(
  attempt: SignInAttempt | null,
  redirectUrl: string,
): SessionRequest {
  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  if (!attempt || !code || searchParams.get('state') !== attempt.state) {
    throw new AppError('sign_in_failed', 'The redirect has no code, or its state does not match');
  }
  return { code, codeVerifier: attempt.codeVerifier, redirectUri: attempt.redirectUri };
}
