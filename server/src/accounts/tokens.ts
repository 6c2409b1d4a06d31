import { createHmac, randomUUID, subtle } from 'node:crypto';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { type Clock, MINUTE_MS } from '../clock';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

export interface SignInIds {
  readonly accountId: string;
  readonly signInId: string;
}

interface Claims extends SignInIds {
  /** Of a refresh token: how many refreshes lie between it and the sign-in. */
  readonly generation: number;
  readonly expiresAt: number;
}

export interface Tokens {
  signAccess(ids: SignInIds): Promise<string>;
  /** Its life is its row's. The signature lets a retired token, or one of a deleted account, be told from a forgery. */
  signRefresh(ids: SignInIds, generation: number): Promise<string>;
  readAccess(token: string): Promise<SignInIds | null>;
  readRefresh(token: string): Promise<Claims | null>;
  /** A stand-in for an address that cannot be turned back without the key. */
  pseudonym(text: string): string;
}

export async function createTokens(secret: string, clock: Clock): Promise<Tokens> {
  const key = await subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // An open app shows the same token every ten seconds, and checking its signature is most of an empty poll.
  const verified = new LRUCache<string, Claims>({ max: 20_000 });

  const sign = (typ: string, { accountId, signInId }: SignInIds, claims: JWTPayload) =>
    new SignJWT({ sub: accountId, sid: signInId, jti: randomUUID(), iat: Math.floor(clock() / 1000), ...claims })
      .setProtectedHeader({ alg: 'HS256', typ })
      .sign(key);

  async function read(typ: string, token: string): Promise<Claims | null> {
    const options = { typ, algorithms: ['HS256'], currentDate: new Date(clock()) };
    const jwt = await jwtVerify<{ sub: string; sid: string; gen?: number }>(token, key, options).catch(() => null);
    if (!jwt) return null;
    const { sub, sid, gen = 0, exp = Infinity } = jwt.payload;
    return { accountId: sub, signInId: sid, generation: gen, expiresAt: exp * 1000 };
  }

  return {
    signAccess: (ids) => sign('at+jwt', ids, { exp: Math.floor((clock() + ACCESS_TOKEN_MS) / 1000) }),
    signRefresh: (ids, generation) => sign('refresh+jwt', ids, { gen: generation }),
    async readAccess(token) {
      const known = verified.get(token);
      if (known) return clock() < known.expiresAt ? known : null;
      const claims = await read('at+jwt', token);
      if (claims) verified.set(token, claims);
      return claims;
    },
    readRefresh: (token) => read('refresh+jwt', token),
    pseudonym: (text) => createHmac('sha256', secret).update(`pseudonym ${text}`).digest('base64url'),
  };
}
