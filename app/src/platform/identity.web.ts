import type { PlatformProof } from '../data/auth/auth-provider';
import type { IdentityOffer } from './identity';
import { newNonce } from './identity-nonce';
import { newId } from './new-id';

// The whole page goes to the provider and comes back. A pop-up is often blocked, and would be a second tab of the app.

const PENDING = 'identity.pending';

type Pending = Omit<PlatformProof, 'idToken'> & { readonly state: string };

// Both providers want a client secret for a code from the web, so the ID token is asked for directly. Apple puts it
// in the fragment only when no scope is asked for.
const QUERIES = {
  google: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
  apple: { response_type: 'code id_token', response_mode: 'fragment' },
};

export const clientIdOf = ({ clientIds }: IdentityOffer): string | undefined => clientIds.web ?? undefined;

export async function askProvider(offer: IdentityOffer): Promise<PlatformProof | null> {
  const { nonce, hashed } = await newNonce();
  const pending: Pending = { provider: offer.provider, nonce, state: newId() };
  sessionStorage.setItem(PENDING, JSON.stringify(pending));
  const query = new URLSearchParams({
    ...QUERIES[offer.provider],
    client_id: clientIdOf(offer) ?? '',
    redirect_uri: `${location.origin}/`,
    state: pending.state,
    nonce: hashed,
  });
  // Apple reads a plus as itself.
  location.assign(`${offer.authorizationEndpoint}?${String(query).replaceAll('+', '%20')}`);
  return null;
}

/** The provider's answer in this page's address, once. An answer that this tab did not ask for is not taken. */
export function takeReturnedProof(): PlatformProof | 'failed' | null {
  const answer = new URLSearchParams(location.hash.slice(1));
  if (!answer.has('state')) return null;
  const pending: Pending | null = JSON.parse(sessionStorage.getItem(PENDING) ?? 'null');
  sessionStorage.removeItem(PENDING);
  history.replaceState(null, '', '/');

  if (['access_denied', 'user_cancelled_authorize'].includes(answer.get('error') ?? '')) return null;
  const idToken = answer.get('id_token');
  if (!idToken || pending?.state !== answer.get('state')) return 'failed';
  return { provider: pending.provider, nonce: pending.nonce, idToken };
}
