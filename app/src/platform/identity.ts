import type { AuthOptions, IdentityProvider } from '@grade/domain/protocol/auth';
import * as Apple from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';
import type { PlatformProof } from '../data/auth/auth-provider';
import { newNonce } from './identity-nonce';

export type IdentityOffer = AuthOptions['providers'][number] & { readonly provider: IdentityProvider };

/** Undefined where this provider cannot sign anyone in on this kind of device. */
export function clientIdOf({ provider, clientIds }: IdentityOffer): string | undefined {
  if (Platform.OS === 'ios') return clientIds.ios ?? undefined;
  return provider === 'google' ? (clientIds.android ?? undefined) : undefined;
}

async function askApple(nonce: string): Promise<string | null> {
  try {
    // No name and no address are asked for: the account is known by Apple's subject alone.
    return (await Apple.signInAsync({ nonce })).identityToken;
  } catch (error) {
    if (Object(error).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function askInBrowser(offer: IdentityOffer, nonce: string): Promise<string | null> {
  // Google sends an installed app back only to a scheme named after its identifier.
  const client = { clientId: clientIdOf(offer) ?? '', redirectUri: `${applicationId}:/oauthredirect` };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    extraParams: { nonce, prompt: 'select_account' },
  });
  const result = await request.promptAsync(offer);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken } = await exchangeCodeAsync({ ...client, code: result.params.code ?? '', extraParams }, offer);
  if (!idToken) throw new Error('The provider sent no ID token');
  return idToken;
}

/** Null when the student backs out. */
export async function askProvider(offer: IdentityOffer): Promise<PlatformProof | null> {
  const { nonce, hashed } = await newNonce();
  const idToken = await (offer.provider === 'apple' ? askApple(hashed) : askInBrowser(offer, hashed));
  return idToken === null ? null : { provider: offer.provider, idToken, nonce };
}

/** A phone never leaves the app to sign in, so it never comes back with an answer. */
export function takeReturnedProof(): PlatformProof | 'failed' | null {
  return null;
}
