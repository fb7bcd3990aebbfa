import * as z from 'zod';
import { privateKeySchema } from './lib/private-key-schema.ts';

const commaSeparatedListSchema = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()));

const originSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => new URL(url).pathname === '/', 'Expected an origin with no path')
  .transform((url) => new URL(url).origin);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or a CIDR range',
});

/** The environment variables of `npm start`. `.env.example` describes each. */
const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  JWT_SECRET: z.string().min(32),
  PUBLIC_URL: originSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),

  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  TRUSTED_PROXIES: commaSeparatedListSchema.pipe(z.array(proxyAddressSchema)).default([]),
  READER_PROCESSES: z.coerce.number().int().min(1).max(64).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  RATES_URL: z.url({ protocol: /^https?$/ }).optional(),
  BUGSNAG_API_KEY: z.string().optional(),
  OPERATOR_NAME: z.string().default('Cuadre'),
  SUPPORT_EMAIL: z.email().optional(),

  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_CLIENT_EMAIL: z.email().optional(),
  GOOGLE_PRIVATE_KEY: privateKeySchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The message names each invalid variable, and quotes no value. */
export class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

/** An empty variable counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new SettingsError(['Invalid settings (see .env.example):', ...lines].join('\n'));
}
