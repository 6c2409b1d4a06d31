import { createHash, randomUUID } from 'node:crypto';
import { OAuth2Server } from 'oauth2-mock-server';

/** An OpenID provider on loopback, and the settings that make a server trust it as both Google and Apple. */
export async function startIdentityProvider() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = issuer;

  return {
    issuer,
    env: {
      GOOGLE_ISSUER: issuer,
      GOOGLE_CLIENT_ID_WEB: 'google-web',
      APPLE_ISSUER: issuer,
      APPLE_CLIENT_ID_IOS: 'apple-ios',
    },
    /** The body of POST /auth/platform, with an ID token that is right but for the claims given. */
    async signIn(claims: object = {}, provider = 'google') {
      const nonce = randomUUID();
      const usual = { sub: 'student', aud: 'google-web', nonce: createHash('sha256').update(nonce).digest('hex') };
      const idToken = await server.issuer.buildToken({
        scopesOrTransform: (_header, payload) => Object.assign(payload, usual, claims),
      });
      return { provider, idToken, nonce };
    },
    stop: () => server.stop(),
  };
}
