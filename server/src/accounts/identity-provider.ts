import { type AuthOptions, emailField } from '@grade/domain/protocol/auth';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as z from 'zod';
import type { Clock } from '../clock';
import { Refusal } from '../refusal';
import type { ProviderSettings } from '../settings';
import type { Identity } from './account';
import { digest } from './digest';

const CLOCK_TOLERANCE_S = 60;

const discoverySchema = z.object({ authorization_endpoint: z.url(), token_endpoint: z.url(), jwks_uri: z.url() });
const claimsSchema = z.object({ sub: z.string().regex(/^[ -~]{1,255}$/), nonce: z.string(), exp: z.number() });

export interface VerifiedIdentity extends Identity {
  readonly email: string | null;
  /** When the ID token stops being accepted. */
  readonly expiresAt: number;
}

export interface OpenIdProvider {
  readonly name: string;
  describe(): Promise<AuthOptions['providers'][number]>;
  /** Checks the signature, issuer, audience, expiry and nonce. */
  verify(idToken: string, nonce: string): Promise<VerifiedIdentity>;
}

export const refusedIdToken = (): Refusal => new Refusal('invalid_credentials', 'The ID token was not accepted.');

const unreachable = (cause: unknown): Refusal =>
  Object.assign(new Refusal('unavailable', 'The sign-in provider cannot be reached.', 10_000), { cause });

/** A failure to fetch the keys is a network error, or one of these. It says nothing about the token. */
const isTokenFault = (error: unknown): boolean =>
  error instanceof errors.JOSEError &&
  !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'].includes(error.code);

/** Calls the provider only when first needed, so the server starts while the provider is down. */
export function createOpenIdProvider({ provider, issuer, clientIds }: ProviderSettings, clock: Clock): OpenIdProvider {
  async function fetchDiscovery() {
    const url = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
    const response = await fetch(url, { signal: AbortSignal.timeout(5000) });
    const document = discoverySchema.parse(await response.json());
    return { ...document, keys: createRemoteJWKSet(new URL(document.jwks_uri)) };
  }

  let discovery: ReturnType<typeof fetchDiscovery> | undefined;
  function discover() {
    discovery ??= fetchDiscovery().catch((error) => {
      discovery = undefined;
      throw unreachable(error);
    });
    return discovery;
  }

  return {
    name: provider,
    async describe() {
      const { authorization_endpoint: authorizationEndpoint, token_endpoint: tokenEndpoint } = await discover();
      return { provider, authorizationEndpoint, tokenEndpoint, clientIds };
    },
    async verify(idToken, nonce) {
      const { payload } = await jwtVerify(idToken, (await discover()).keys, {
        // Google documents its issuer both with and without the scheme.
        issuer: provider === 'google' ? [issuer, issuer.replace('https://', '')] : issuer,
        audience: Object.values(clientIds).filter((id) => id !== undefined),
        algorithms: ['RS256', 'ES256'],
        currentDate: new Date(clock()),
        clockTolerance: CLOCK_TOLERANCE_S,
      }).catch((error) => {
        throw isTokenFault(error) ? refusedIdToken() : unreachable(error);
      });
      const claims = claimsSchema.safeParse(payload).data;
      if (claims?.nonce !== digest(nonce)) throw refusedIdToken();
      // Apple sends the flag as a string.
      const email = String(payload.email_verified) === 'true' ? emailField.safeParse(payload.email).data : undefined;
      const expiresAt = Math.ceil(claims.exp + CLOCK_TOLERANCE_S) * 1000;
      return { issuer, subject: claims.sub, email: email ?? null, expiresAt };
    },
  };
}
