import { codeRequestSchema, sessionRequestSchema, sessionSchema } from '@cuadre/core';
import * as z from 'zod';
import { redeemAuthorizationCode } from '../services/auth/authorization-codes.ts';
import { createSession } from '../services/auth/sessions.ts';
import { redeemSignInCode, sendSignInCode } from '../services/auth/sign-in-codes.ts';
import type { RoutePlugin } from './route-plugin.ts';

export const registerSignInRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/auth/code',
    {
      schema: {
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: { 202: z.object({}) },
      },
    },
    async ({ body, ip }, reply) => {
      await sendSignInCode(context, { email: body.email, ipAddress: ip }, body.language);
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/session',
    {
      schema: {
        summary: 'Exchange a mailed code or an authorization code for a session',
        body: sessionRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body, ip }) => {
      const user =
        'email' in body
          ? await redeemSignInCode(context, { email: body.email, ipAddress: ip }, body.code)
          : await redeemAuthorizationCode(context, body);
      return createSession(context, user);
    },
  );
};
