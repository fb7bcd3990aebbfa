import { createHash } from 'node:crypto';
import { authorizeQuerySchema, PHONE_REDIRECT_URI, sessionRequestSchema } from '@cuadre/core';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { createSignInFlow } from './sign-in-flow.ts';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const CODE = 'authorization-code-0123456789';
const signInFlow = createSignInFlow('https://cuadre.test');

function parsePageQuery(pageUrl) {
  return authorizeQuerySchema.parse(Object.fromEntries(new URL(pageUrl).searchParams));
}

function createRedirectUrl(state) {
  return `${PHONE_REDIRECT_URI}?code=${CODE}&state=${state}`;
}

it("returns the code with the verifier of the page's challenge", async () => {
  openAuthSessionAsync.mockImplementation(async (pageUrl) => ({
    type: 'success',
    url: createRedirectUrl(parsePageQuery(pageUrl).state),
  }));
  const request = sessionRequestSchema.parse(await signInFlow.openSignInPage('es'));

  const challenge = createHash('sha256').update(request.codeVerifier).digest('base64url');
  expect(parsePageQuery(openAuthSessionAsync.mock.lastCall[0]).code_challenge).toBe(challenge);
  expect(request.code).toBe(CODE);
});

it('returns null when the user cancels', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await signInFlow.openSignInPage('es')).toBeNull();
});

it('rejects a redirect with another state', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: createRedirectUrl('other') });
  await expect(signInFlow.openSignInPage('es')).rejects.toMatchObject({ code: 'sign_in_failed' });
});

it('completes a sign-in whose redirect arrives after the user returned to the app', async () => {
  const flow = createSignInFlow('https://cuadre.test');
  const listener = jest.fn();
  flow.subscribe(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  await flow.openSignInPage('es');
  emitUrl({ url: createRedirectUrl(parsePageQuery(openAuthSessionAsync.mock.lastCall[0]).state) });

  expect(listener).toHaveBeenCalledTimes(1);
  expect(await flow.consumeRedirect()).toMatchObject({ code: CODE });
});

it('does not report the redirect that the open page receives', async () => {
  const listener = jest.fn();
  signInFlow.subscribe(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  openAuthSessionAsync.mockImplementation(async (pageUrl) => {
    const url = createRedirectUrl(parsePageQuery(pageUrl).state);
    emitUrl({ url });
    return { type: 'success', url };
  });
  await signInFlow.openSignInPage('es');

  expect(listener).not.toHaveBeenCalled();
});

it('completes, once, a sign-in whose redirect started the app again', async () => {
  const pageUrl = await new Promise((resolve) => {
    openAuthSessionAsync.mockImplementation((url) => new Promise(() => resolve(url)));
    signInFlow.openSignInPage('es');
  });
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(createRedirectUrl(parsePageQuery(pageUrl).state));

  expect(await signInFlow.consumeRedirect()).toMatchObject({ code: CODE });
  expect(await signInFlow.consumeRedirect()).toBeNull();
});
