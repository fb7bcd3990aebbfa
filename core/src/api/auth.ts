import * as z from 'zod';
import { userSchema } from '../records/user.ts';
import { createTextSchema, languageSchema } from '../values/text.ts';
import { COLLECTIONS } from './collections.ts';

export const APP_SCHEME = 'app.cuadre.mobile';
export const PHONE_REDIRECT_URI = `${APP_SCHEME}://sesion`;
/** The browser app's redirect URI is its origin followed by this path. */
export const BROWSER_REDIRECT_PATH = '/sesion';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const signInCodeSchema = z.string().regex(/^\d{6}$/);
const redirectUriSchema = createTextSchema(500);

/** `POST /auth/code` */
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('es'),
});

/** `GET /auth/authorize`, the sign-in page. The parameter names are those of RFC 7636. */
export const authorizeQuerySchema = z.object({
  redirect_uri: redirectUriSchema,
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z.string().regex(/^[\w.~-]{1,128}$/),
  language: languageSchema.default('es'),
});
export type AuthorizeQuery = z.infer<typeof authorizeQuerySchema>;

/** `POST /auth/session`: the mailed code, or the sign-in page's code with its PKCE verifier. */
export const sessionRequestSchema = z.union([
  z.object({ email: emailSchema, code: signInCodeSchema }),
  z.object({
    code: z.string().regex(/^[\w-]{20,128}$/),
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
    redirectUri: redirectUriSchema,
  }),
]);
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

/** The answer of `POST /auth/session` and of `POST /auth/refresh`. */
export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `GET /me` */
export const accountSchema = z.object({
  user: userSchema,
  businesses: z.array(COLLECTIONS.businesses.resource),
});
