import type { AuthOptions } from '@grade/domain/protocol/auth';
import { useEffect, useState } from 'react';
import { useAccounts } from '../../data/use-accounts';
import { useIsOnline } from '../../platform/network';

/** What the server at this address offers. Undefined until it has answered; signing in does not wait for it. */
export function useAuthOptions(serverUrl: string): AuthOptions | undefined {
  const accounts = useAccounts();
  const online = useIsOnline();
  const [answer, setAnswer] = useState<{ serverUrl: string; options: AuthOptions }>();

  useEffect(() => {
    if (!online || serverUrl === '') return;
    let wanted = true;
    accounts.options().then(
      (options) => wanted && setAnswer({ serverUrl, options }),
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [accounts, online, serverUrl]);

  return answer?.serverUrl === serverUrl ? answer.options : undefined;
}
