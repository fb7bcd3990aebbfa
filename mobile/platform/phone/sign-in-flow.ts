import { PHONE_REDIRECT_URI } from '@cuadre/core';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { SignInFlow } from '../../src/services/index.ts';
import {
  createSessionRequest,
  createSignInAttempt,
  SIGN_IN_ATTEMPT_KEY,
} from '../sign-in-attempt.ts';

const BROWSER_OPTIONS = {
  // Otherwise Android closes the page when the user leaves to read the code.
  showInRecents: true,
  // Otherwise iOS asks for consent to share Safari's cookies, which the page does not use.
  preferEphemeralSession: true,
};

export function createSignInFlow(serverUrl: string): SignInFlow {
  let isAuthSessionOpen = false;
  let lateRedirectUrl: string | null = null;

  return {
    async openSignInPage(language) {
      const attempt = await createSignInAttempt(serverUrl, PHONE_REDIRECT_URI, language);
      await SecureStore.setItemAsync(SIGN_IN_ATTEMPT_KEY, JSON.stringify(attempt));
      isAuthSessionOpen = true;
      const result = await openAuthSessionAsync(
        attempt.pageUrl,
        PHONE_REDIRECT_URI,
        BROWSER_OPTIONS,
      ).finally(() => {
        isAuthSessionOpen = false;
      });
      // Android reports a dismissal on any return to the app, while the page can still redirect.
      // The attempt therefore stays stored.
      if (result.type !== 'success') return null;
      await SecureStore.deleteItemAsync(SIGN_IN_ATTEMPT_KEY);
      return createSessionRequest(attempt, result.url);
    },

    async consumeRedirect() {
      // Android may kill the app while the user reads the code. The redirect then starts it again.
      const redirectUrl = lateRedirectUrl ?? (await Linking.getInitialURL());
      if (!redirectUrl?.startsWith(PHONE_REDIRECT_URI)) return null;
      const storedAttempt = await SecureStore.getItemAsync(SIGN_IN_ATTEMPT_KEY);
      if (storedAttempt === null) return null;
      await SecureStore.deleteItemAsync(SIGN_IN_ATTEMPT_KEY);
      return createSessionRequest(JSON.parse(storedAttempt), redirectUrl);
    },

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (isAuthSessionOpen) return;
        lateRedirectUrl = url;
        listener();
      });
      return () => subscription.remove();
    },
  };
}
