import * as z from 'zod/mini';

export const PASSWORD_MIN = 8;
export const PASSWORD_MAX = 200;
export const DISPLAY_NAME_MAX = 40;

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

/** Width and case do not count, so an address typed on a Japanese keyboard is the same address. */
export const normalEmail = (typed: string): string => typed.normalize('NFKC').trim().toLowerCase();

export const emailField = z.string().check(z.overwrite(normalEmail), z.maxLength(254), z.regex(z.regexes.html5Email));
const newPasswordField = z.string().check(z.minLength(PASSWORD_MIN), z.maxLength(PASSWORD_MAX));
const passwordField = z.string().check(z.maxLength(PASSWORD_MAX));
const tokenField = z.string().check(z.maxLength(8192));

/** POST /auth/register */
export const registerRequestSchema = z.object({ email: emailField, password: newPasswordField });
/** POST /auth/login */
export const loginRequestSchema = z.object({ email: emailField, password: passwordField });
/** POST /auth/refresh, and POST /auth/logout (204) */
export const refreshRequestSchema = z.object({ refreshToken: tokenField });
/** POST /auth/platform. The ID token's nonce claim is the SHA-256 of `nonce`, in hex. */
export const platformRequestSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  idToken: tokenField,
  nonce: z.string().check(z.minLength(16), z.maxLength(200)),
});
/** POST /auth/reset/request (204 for any address). The mailed link is /reset-password#token=… */
export const resetRequestSchema = z.object({ email: emailField, language: z.optional(z.enum(['ja', 'en'])) });
/** POST /auth/reset/confirm, which answers with a session */
export const resetConfirmSchema = z.object({ token: tokenField, password: newPasswordField });
/** POST /account/password, which ends other sign-ins and answers with a new session */
export const changePasswordSchema = z.object({ currentPassword: passwordField, password: newPasswordField });
/** PATCH /account, which like GET /account answers with the user */
export const updateProfileSchema = z.object({ displayName: z.string().check(z.maxLength(DISPLAY_NAME_MAX)) });
/** DELETE /account */
export const deleteAccountSchema = z.object({ password: z.optional(passwordField) });

export const userSchema = z.object({
  id: z.string(),
  email: z.nullable(z.string()),
  /** In place of an address that the provider did not give. Every account of one person there has the same. */
  pseudonym: z.optional(z.string()),
  displayName: z.string(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** GET /auth/options: what this server has been set up for */
export const authOptionsSchema = z.object({
  mail: z.boolean(),
  providers: z.array(
    z.object({
      provider: z.string(),
      authorizationEndpoint: z.string(),
      tokenEndpoint: z.string(),
      clientIds: z.object({ web: z.nullish(z.string()), ios: z.nullish(z.string()), android: z.nullish(z.string()) }),
    }),
  ),
});
export type AuthOptions = z.infer<typeof authOptionsSchema>;
