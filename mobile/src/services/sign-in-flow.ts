import type { Language, SessionRequest } from '@cuadre/core';
import type { Unsubscribe } from './device.ts';

/** The backend's sign-in page, which returns a code that is bound to a PKCE verifier. */
export interface SignInFlow {
  /** Resolves to null when the user cancels, or when a browser leaves for the sign-in page. */
  openSignInPage(language: Language): Promise<SessionRequest | null>;
  /** Returns, once, the result of a sign-in whose redirect `openSignInPage` did not receive. */
  consumeRedirect(): Promise<SessionRequest | null>;
  /** Reports such a redirect to a running app. Absent in a browser, where a redirect reloads it. */
  subscribe?(listener: () => void): Unsubscribe;
}
