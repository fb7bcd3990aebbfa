import { BROWSER_REDIRECT_PATH } from '@cuadre/core';
import type { SignInFlow } from '../../src/services/index.ts';
import {
  createSessionRequest,
  createSignInAttempt,
  SIGN_IN_ATTEMPT_KEY,
} from '../sign-in-attempt.ts';

/** Removes the code from the address and the history, before the navigator reads them. */
function takeRedirectUrl(): string | null {
  const { href, pathname, search } = window.location;
  // Without a query, this is the address of the Sign-in screen itself.
  if (pathname !== BROWSER_REDIRECT_PATH || search === '') return null;
  window.history.replaceState(null, '', '/');
  return href;
}

export function createSignInFlow(serverUrl: string): SignInFlow {
  let pendingRedirectUrl = takeRedirectUrl();
  return {
    async openSignInPage(language) {
      const redirectUri = window.location.origin + BROWSER_REDIRECT_PATH;
      const attempt = await createSignInAttempt(serverUrl, redirectUri, language);
      sessionStorage.setItem(SIGN_IN_ATTEMPT_KEY, JSON.stringify(attempt));
      window.location.assign(attempt.pageUrl);
      return null;
    },
    async consumeRedirect() {
      const redirectUrl = pendingRedirectUrl;
      if (redirectUrl === null) return null;
      pendingRedirectUrl = null;
      const storedAttempt = sessionStorage.getItem(SIGN_IN_ATTEMPT_KEY);
      sessionStorage.removeItem(SIGN_IN_ATTEMPT_KEY);
      return createSessionRequest(JSON.parse(storedAttempt ?? 'null'), redirectUrl);
    },
  };
}
