import type { Language, SessionRequest } from '@cuadre/core';

/** The backend's sign-in page, which returns a code that is bound to a PKCE verifier. */
export interface SignInFlow {
  /** Resolves to null when the user cancels, or when a browser leaves for the sign-in page. */
  openSignInPage(language: Language): Promise<SessionRequest | null>;
  /** Returns, once, the result of a sign-in whose redirect started this instance of the app. */
  consumeRedirect(): Promise<SessionRequest | null>;
}
