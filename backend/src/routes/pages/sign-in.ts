import { authorizeQuerySchema, emailSchema, languageSchema, signInCodeSchema } from '@cuadre/core';
import formBody from '@fastify/formbody';
import * as z from 'zod';
import { parseRequestData } from '../../lib/parse-request.ts';
import {
  getAllowedRedirectUris,
  issueAuthorizationCode,
} from '../../services/auth/authorization-codes.ts';
import { redeemSignInCode, sendSignInCode } from '../../services/auth/sign-in-codes.ts';
import { prepareErrorReply } from '../plugins/error-handler.ts';
import type { RoutePlugin } from '../route-plugin.ts';
import {
  buildUrl,
  CODE_FORM_PATH,
  EMAIL_FORM_PATH,
  prepareFormError,
  sendCodeForm,
  sendEmailForm,
  sendInvalidLinkPage,
} from './sign-in-forms.ts';
import { SIGN_IN_TEXTS } from './sign-in-texts.ts';

// The handlers validate what the user typed, so that a mistake is shown beside its field.
const emailFormSchema = z.object({ email: z.string(), isResent: z.stringbool().default(false) });
const codeFormSchema = z.object({ email: emailSchema, code: z.string() });
const codeFormQuerySchema = emailFormSchema.extend({ email: emailSchema });
const errorPageQuerySchema = z.object({ language: languageSchema.catch('es') });

export const registerSignInPageRoutes: RoutePlugin = async (app, { context }) => {
  const querystring = authorizeQuerySchema.extend({
    redirect_uri: z.enum(getAllowedRedirectUris(context.config)),
  });

  await app.register(formBody);
  app.setErrorHandler((error, request, reply) => {
    prepareErrorReply(error, reply);
    return sendInvalidLinkPage(reply, errorPageQuerySchema.parse(request.query).language);
  });

  app.get(
    EMAIL_FORM_PATH,
    { schema: { summary: 'Show the sign-in page', querystring } },
    ({ query }, reply) => sendEmailForm(reply, query, { email: '' }),
  );

  app.post(
    EMAIL_FORM_PATH,
    { schema: { summary: 'Submit the e-mail form', querystring, body: emailFormSchema } },
    async ({ query, body, ip }, reply) => {
      const { language, code_challenge: codeChallenge } = query;
      try {
        const email = parseRequestData(emailSchema, body.email);
        await sendSignInCode(context, { email, ipAddress: ip, codeChallenge }, language);
        // A phone may reload the page when the user returns from the mail app, so it must be a GET.
        const parameters = { ...query, email, isResent: String(body.isResent) };
        return reply.redirect(buildUrl(CODE_FORM_PATH, parameters), 303);
      } catch (error) {
        const { invalidEmail } = SIGN_IN_TEXTS[language];
        const formError = prepareFormError(error, reply, language, invalidEmail);
        const sendForm = body.isResent ? sendCodeForm : sendEmailForm;
        return sendForm(reply, query, { email: body.email, ...formError });
      }
    },
  );

  app.get(
    CODE_FORM_PATH,
    {
      schema: {
        summary: 'Show the code form',
        querystring: querystring.extend(codeFormQuerySchema.shape),
      },
    },
    ({ query: { email, isResent, ...query } }, reply) =>
      sendCodeForm(reply, query, { email, isResent }),
  );

  app.post(
    CODE_FORM_PATH,
    { schema: { summary: 'Submit the code form', querystring, body: codeFormSchema } },
    async ({ query, body, ip }, reply) => {
      const { language, state, code_challenge: codeChallenge, redirect_uri: redirectUri } = query;
      try {
        const signInCode = parseRequestData(signInCodeSchema, body.code.replace(/[\s-]/g, ''));
        const signInRequest = { email: body.email, ipAddress: ip, codeChallenge };
        const { id: userId } = await redeemSignInCode(context, signInRequest, signInCode);
        const code = await issueAuthorizationCode(context, { userId, codeChallenge, redirectUri });
        return reply.redirect(buildUrl(redirectUri, { code, state }), 303);
      } catch (error) {
        const { malformedCode } = SIGN_IN_TEXTS[language];
        const formError = prepareFormError(error, reply, language, malformedCode);
        return sendCodeForm(reply, query, { ...body, ...formError });
      }
    },
  );
};
