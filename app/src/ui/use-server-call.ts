import { useRef, useState } from 'react';
import type { ja } from '../i18n/account';
import { useTranslation } from '../i18n/use-translation';

type Wording = keyof typeof ja.error;

const WORDINGS: Partial<Record<string, Wording>> = {
  offline: 'offline',
  unreachable: 'unreachable',
  timeout: 'unreachable',
  unavailable: 'unreachable',
  bad_response: 'bad_response',
  not_found: 'bad_response',
  invalid_credentials: 'invalid_credentials',
  email_taken: 'email_taken',
  wrong_password: 'wrong_password',
  invalid_reset_link: 'invalid_reset_link',
  too_many_attempts: 'too_many_attempts',
};

export interface ServerCall {
  readonly busy: boolean;
  /** Why the last call failed, in words. */
  readonly error: string | undefined;
  /** The error's code, for a form that shows one of them at a field. */
  readonly code: string | undefined;
  /** Answers whether it worked. `wordings` overrides the usual ones by code, and under `other` for the rest. */
  run(call: () => Promise<unknown>, wordings?: Partial<Record<string, Wording>>): Promise<boolean>;
  clear(): void;
}

/** The state of a form that has to reach the server. A second tap while it is under way does nothing. */
export function useServerCall(): ServerCall {
  const { t } = useTranslation('account');
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ code: string; wording: Wording }>();

  return {
    busy,
    error: failure && t(`error.${failure.wording}`),
    code: failure?.code,
    clear: () => setFailure(undefined),
    async run(call, wordings = {}) {
      if (underWay.current) return false;
      underWay.current = true;
      setBusy(true);
      setFailure(undefined);
      try {
        await call();
        return true;
      } catch (error) {
        const code = String(Object(error).code);
        setFailure({ code, wording: wordings[code] ?? WORDINGS[code] ?? wordings.other ?? 'other' });
        return false;
      } finally {
        underWay.current = false;
        setBusy(false);
      }
    },
  };
}
