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

export function createSignInFlow(serverUrl: string): SignInFlow {
  return {
    async openSignInPage(language) {
      const attempt = await createSignInAttempt(serverUrl, PHONE_REDIRECT_URI, language);
      await SecureStore.setItemAsync(SIGN_IN_ATTEMPT_KEY, JSON.stringify(attempt));
      // Without `showInRecents`, Android closes the page when the user leaves to read the code.
      const result = await openAuthSessionAsync(attempt.pageUrl, PHONE_REDIRECT_URI, {
        showInRecents: true,
      });
      await SecureStore.deleteItemAsync(SIGN_IN_ATTEMPT_KEY);
      return result.type === 'success' ? createSessionRequest(attempt, result.url) : null;
    },

    // Android may kill the app while the user reads the code. The redirect then starts it again.
    async consumeRedirect() {
      const initialUrl = await Linking.getInitialURL();
      if (!initialUrl?.startsWith(PHONE_REDIRECT_URI)) return null;
      const storedAttempt = await SecureStore.getItemAsync(SIGN_IN_ATTEMPT_KEY);
      if (storedAttempt === null) return null;
      await SecureStore.deleteItemAsync(SIGN_IN_ATTEMPT_KEY);
      return createSessionRequest(JSON.parse(storedAttempt), initialUrl);
    },
  };
}
