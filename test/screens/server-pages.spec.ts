import { createLogger, DEFAULT_RATE_LIMITS } from '@cuadre/backend';
import { getLegalPageUrl, LEGAL_PAGE_PATHS } from '@cuadre/core';
import { startDevServer } from '@cuadre/dev';
import { SIGN_IN_TEXTS } from '../../backend/src/routes/pages/sign-in-texts.ts';
import { getButton, getTextbox } from '../browser/support/actions.ts';
import { LONG_EMAIL } from './support/accounts.ts';
import { expect, test as base } from './support/fixtures.ts';

const test = base.extend({
  texts: ({ language }, use) => use(SIGN_IN_TEXTS[language]),
});

async function openEmailForm(page, server, language) {
  const query = new URLSearchParams({
    redirect_uri: `${server.url}/sesion`,
    code_challenge: 'a'.repeat(43),
    code_challenge_method: 'S256',
    state: 'state',
    language,
  });
  await page.goto(`${server.url}/auth/authorize?${query}`);
}

async function submitField(page, label, text) {
  await getTextbox(page, label).fill(text);
  await getTextbox(page, label).press('Enter');
}

test('the e-mail form', async ({ page, server, language, texts, captureStateWithText }) => {
  await openEmailForm(page, server, language);
  await captureStateWithText('email', texts.emailIntroduction);

  await submitField(page, texts.emailLabel, 'colmado@');
  await captureStateWithText('email-invalid', texts.invalidEmail);
});

test('the code form', async ({ page, server, language, texts, captureStateWithText }) => {
  await openEmailForm(page, server, language);
  await submitField(page, texts.emailLabel, LONG_EMAIL);
  const replacedCode = await server.mailCatcher.waitForCode(LONG_EMAIL);
  await captureStateWithText('code', texts.codeHint);

  await getButton(page, texts.resend).click();
  await captureStateWithText('code-resent', texts.resent);

  await submitField(page, texts.codeLabel, '123');
  await captureStateWithText('code-malformed', texts.malformedCode);

  await submitField(page, texts.codeLabel, replacedCode);
  await captureStateWithText('code-invalid', texts.invalidCode);
  await expect(getTextbox(page, texts.codeLabel)).toHaveValue(replacedCode);
});

test('both forms past the rate limit', async ({ page, language, texts, captureStateWithText }) => {
  const codeBurstPerEmailAndCaller = { maxRequests: 1, windowMinutes: 15 };
  const server = await startDevServer({
    rateLimits: { ...DEFAULT_RATE_LIMITS, codeBurstPerEmailAndCaller },
  });
  try {
    await openEmailForm(page, server, language);
    await submitField(page, texts.emailLabel, LONG_EMAIL);
    await getButton(page, texts.resend).click();
    await captureStateWithText('code-rate-limited', texts.rateLimited);

    await page.getByRole('link', { name: texts.changeEmail }).click();
    await submitField(page, texts.emailLabel, LONG_EMAIL);
    await captureStateWithText('email-rate-limited', texts.rateLimited);
  } finally {
    await server.close();
  }
});

test('the e-mail form when mail cannot be sent', async ({
  page,
  language,
  texts,
  captureStateWithText,
}) => {
  const mailer = { sendMail: () => Promise.reject(new Error('The SMTP server is down')) };
  const server = await startDevServer({ dependencies: { mailer, logger: createLogger('silent') } });
  try {
    await openEmailForm(page, server, language);
    await submitField(page, texts.emailLabel, LONG_EMAIL);
    await captureStateWithText('email-unavailable', texts.unavailable);
    await expect(getTextbox(page, texts.emailLabel)).not.toHaveAttribute('aria-invalid');
  } finally {
    await server.close();
  }
});

test('an invalid sign-in link', async ({ page, server, language, texts, captureStateWithText }) => {
  await page.goto(`${server.url}/auth/authorize?language=${language}`);

  await captureStateWithText('invalid-link', texts.invalidLink);
});

test('the code mail', async ({ page, server, language, texts, captureStateWithText }) => {
  await openEmailForm(page, server, language);
  await submitField(page, texts.emailLabel, LONG_EMAIL);
  await getTextbox(page, texts.codeLabel).waitFor();
  const [{ html, code }] = server.mailCatcher.messages;
  await page.goto('about:blank');
  await page.setContent(html);

  await captureStateWithText('code-mail', code);
});

for (const legalPage of Object.keys(LEGAL_PAGE_PATHS)) {
  test(`the legal page ${legalPage}`, async ({ page, server, language, captureState }) => {
    await page.goto(server.url + getLegalPageUrl(legalPage, language));

    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await captureState(`legal-${legalPage}`);
  });
}
