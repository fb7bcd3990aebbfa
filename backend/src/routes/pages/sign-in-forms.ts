import type { AuthorizeQuery, Language } from '@cuadre/core';
import type { FastifyReply } from 'fastify';
import { prepareErrorReply } from '../plugins/error-handler.ts';
import { sendPage } from './send-page.ts';
import { formatRateLimitMessage, SIGN_IN_TEXTS } from './sign-in-texts.ts';

export const EMAIL_FORM_PATH = '/auth/authorize';
export const CODE_FORM_PATH = '/auth/authorize/code';

interface FormError {
  errorMessage: string;
  /** False when the failure has another cause than what the user typed. */
  isInputInvalid: boolean;
}

interface FormState extends Partial<FormError> {
  email: string;
  code?: string;
  isResent?: boolean;
}

export function buildUrl(baseUrl: string, parameters: Record<string, string>): string {
  return `${baseUrl}?${new URLSearchParams(parameters)}`;
}

/** Sets the status of `reply` and returns what the form says. `invalidInputMessage` is for a 400. */
export function prepareFormError(
  error: unknown,
  reply: FastifyReply,
  language: Language,
  invalidInputMessage: string,
): FormError {
  const { code, retryAfterSeconds = 0 } = prepareErrorReply(error, reply);
  switch (code) {
    case 'invalid_request':
      return { errorMessage: invalidInputMessage, isInputInvalid: true };
    case 'invalid_code':
      // Browsers reserve 401 for HTTP authentication.
      reply.code(400);
      return { errorMessage: SIGN_IN_TEXTS[language].invalidCode, isInputInvalid: true };
    case 'rate_limited':
      return {
        errorMessage: formatRateLimitMessage(retryAfterSeconds, language),
        isInputInvalid: false,
      };
    default:
      return { errorMessage: SIGN_IN_TEXTS[language].unavailable, isInputInvalid: false };
  }
}

export function sendEmailForm(
  reply: FastifyReply,
  query: AuthorizeQuery,
  formState: FormState,
): FastifyReply {
  const { language } = query;
  const texts = SIGN_IN_TEXTS[language];
  const otherLanguage = language === 'es' ? 'en' : 'es';
  return sendPage(reply, 'sign-in-email', {
    ...formState,
    language,
    texts,
    title: texts.emailTitle,
    emailFormUrl: buildUrl(EMAIL_FORM_PATH, query),
    otherLanguage,
    otherLanguageUrl: buildUrl(EMAIL_FORM_PATH, { ...query, language: otherLanguage }),
  });
}

export function sendCodeForm(
  reply: FastifyReply,
  query: AuthorizeQuery,
  formState: FormState,
): FastifyReply {
  const { language } = query;
  const texts = SIGN_IN_TEXTS[language];
  return sendPage(reply, 'sign-in-code', {
    ...formState,
    language,
    texts,
    title: texts.codeTitle,
    emailFormUrl: buildUrl(EMAIL_FORM_PATH, query),
    codeFormUrl: buildUrl(CODE_FORM_PATH, query),
  });
}

export function sendInvalidLinkPage(reply: FastifyReply, language: Language): FastifyReply {
  const texts = SIGN_IN_TEXTS[language];
  return sendPage(reply, 'sign-in-invalid-link', {
    language,
    texts,
    title: texts.invalidLinkTitle,
  });
}
