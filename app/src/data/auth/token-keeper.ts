import type { Session } from '@grade/domain/protocol/auth';
import { ApiError, hasCode } from '../api';
import { createSerialQueue } from '../serial-queue';
import type { AuthProvider } from './auth-provider';

type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

export interface TokenKeeper {
  /** Makes a call with the access token. After a 401 it refreshes, and tries once more. */
  call<T>(request: (accessToken: string) => Promise<T>): Promise<T>;
  /** Makes a call that ends this sign-in and answers with another. */
  replace(request: (accessToken: string) => Promise<Session>): Promise<void>;
  /** Refuses further calls, and gives up the refresh token. */
  release(): string;
  isReleased(): boolean;
}

interface Listeners {
  onRenewed(session: Session): void;
  onEnded(reason: 'refused' | 'accountDeleted'): void;
}

export function createTokenKeeper(auth: AuthProvider, first: Tokens, { onRenewed, onEnded }: Listeners): TokenKeeper {
  // One refresh at a time: using a token that another refresh has retired would end the sign-in.
  const enqueue = createSerialQueue();
  let tokens = first;
  let released = false;

  async function watch<T>(request: () => Promise<T>, isRefresh = false): Promise<T> {
    if (released) throw new ApiError('cancelled');
    try {
      return await request();
    } catch (error) {
      if (!released && hasCode(error, 'account_deleted')) onEnded('accountDeleted');
      else if (!released && isRefresh && hasCode(error, 'invalid_token')) onEnded('refused');
      throw error;
    }
  }

  function take(session: Session): void {
    if (released) return;
    tokens = session;
    onRenewed(session);
  }

  const refresh = async (): Promise<void> => take(await watch(() => auth.refresh(tokens.refreshToken), true));

  async function withRetry<T>(
    request: (accessToken: string) => Promise<T>,
    renew: (refused: Tokens) => Promise<void>,
  ): Promise<T> {
    const used = tokens;
    try {
      return await watch(() => request(used.accessToken));
    } catch (error) {
      if (!hasCode(error, 'invalid_token')) throw error;
      await renew(used);
      return watch(() => request(tokens.accessToken));
    }
  }

  return {
    call: (request) =>
      withRetry(request, (refused) =>
        enqueue(async () => {
          if (tokens === refused) await refresh();
        }),
      ),
    // It holds the queue, or a sync that met the ended sign-in meanwhile would sign the student out.
    replace: (request) => enqueue(async () => take(await withRetry(request, refresh))),
    release() {
      released = true;
      return tokens.refreshToken;
    },
    isReleased: () => released,
  };
}
