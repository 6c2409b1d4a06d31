import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { IDENTITY_PROVIDERS, type IdentityProvider } from '@grade/domain/protocol/auth';
import * as z from 'zod';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().min(min, error).max(max, error));
};
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = address(/^https?$/, 'https://scores.example.jp');
const origin = webAddress.transform((url) => new URL(url).origin);
const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const path = z.string().transform((given) => resolve(given));
const optionalText = z.string().optional();
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], {
  error: 'must list addresses or ranges of proxies, such as loopback or 10.0.0.0/8',
});

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: path.prefault('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/database')
      .optional(),
    DATABASE_CONNECTIONS: wholeNumber(2, 200).default(10),
    WEB_DIR: path.default(fileURLToPath(new URL('../web', import.meta.url))),
    OCR_MODELS_DIR: path.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    PUBLIC_URL: origin.optional(),
    CORS_ORIGINS: commaList.pipe(z.array(origin)).default([]),
    TRUST_PROXY: commaList.pipe(z.array(proxy)).optional(),
    SIGNING_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
    SIGN_INS_PER_MINUTE: wholeNumber(1, 1_000_000).default(3000),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.jp').optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    APPLE_ISSUER: webAddress.default('https://appleid.apple.com'),
    APPLE_CLIENT_ID_WEB: optionalText,
    APPLE_CLIENT_ID_IOS: optionalText,
    APPLE_CLIENT_ID_ANDROID: optionalText,
    GOOGLE_ISSUER: webAddress.default('https://accounts.google.com'),
    GOOGLE_CLIENT_ID_WEB: optionalText,
    GOOGLE_CLIENT_ID_IOS: optionalText,
    GOOGLE_CLIENT_ID_ANDROID: optionalText,
  })
  .superRefine((settings, context) => {
    for (const name of ['MAIL_FROM', 'PUBLIC_URL'] as const) {
      if (settings.SMTP_URL && !settings[name]) {
        context.addIssue({ code: 'custom', path: [name], message: 'is needed when SMTP_URL is set' });
      }
    }
  });

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Readonly<Record<string, string | undefined>>;

/** Throws one error that names every wrong setting. Values are never quoted, since some are secrets. */
export function readSettings(environment: Environment): Settings {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'));
}

export interface ProviderSettings {
  readonly provider: IdentityProvider;
  readonly issuer: string;
  readonly clientIds: Readonly<Record<'web' | 'ios' | 'android', string | undefined>>;
}

/** A provider is on once it has a client id. */
export function configuredProviders(settings: Settings): ProviderSettings[] {
  return IDENTITY_PROVIDERS.map((provider) => {
    const prefix = provider.toUpperCase() as Uppercase<IdentityProvider>;
    const clientIds = {
      web: settings[`${prefix}_CLIENT_ID_WEB`],
      ios: settings[`${prefix}_CLIENT_ID_IOS`],
      android: settings[`${prefix}_CLIENT_ID_ANDROID`],
    };
    return { provider, issuer: settings[`${prefix}_ISSUER`], clientIds };
  }).filter(({ clientIds }) => Object.values(clientIds).some(Boolean));
}

export function localAddress(host: string, port: number): string {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
