import { type AuthOptions, IDENTITY_PROVIDERS } from '@grade/domain/protocol/auth';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import type { PlatformProof } from '../../data/auth/auth-provider';
import { useAccounts } from '../../data/use-accounts';
import { useTranslation } from '../../i18n/use-translation';
import { AppleButton } from '../../platform/apple-button';
import { askProvider, clientIdOf, type IdentityOffer, takeReturnedProof } from '../../platform/identity';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useScheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { useServerCall } from '../../ui/use-server-call';

const NAMES = { apple: 'Apple', google: 'Google' };

const isKnown = (offer: AuthOptions['providers'][number]): offer is IdentityOffer =>
  IDENTITY_PROVIDERS.some((provider) => provider === offer.provider);

/** A button for each provider that the server has set up for this kind of device. */
export function PlatformButtons({ providers }: Pick<AuthOptions, 'providers'>): ReactElement {
  const { t } = useTranslation('account');
  const accounts = useAccounts();
  const call = useServerCall();
  const scheme = useScheme();

  const signIn = (ask: () => Promise<PlatformProof | 'failed' | null>): Promise<boolean> =>
    call.run(
      async () => {
        const proof = await ask();
        if (proof === 'failed') throw new Error('The provider gave no usable answer');
        if (proof) await accounts.signInWithPlatform(proof);
      },
      { invalid_credentials: 'platform', other: 'platform' },
    );

  const finishReturn = useEffectEvent(() => {
    const proof = takeReturnedProof();
    if (proof) void signIn(async () => proof);
  });
  useEffect(() => finishReturn(), []);

  return (
    <Stack gap="s">
      {call.error && <Notice kind="error" message={call.error} />}
      {providers
        .filter(isKnown)
        .filter(clientIdOf)
        .map((offer) => {
          const { provider } = offer;
          const onPress = (): void => void signIn(() => askProvider(offer));
          const plain = (
            <Button
              key={provider}
              label={t('continueWith', { provider: NAMES[provider] })}
              disabled={call.busy}
              onPress={onPress}
            />
          );
          if (provider !== 'apple') return plain;
          return (
            <AppleButton key={provider} scheme={scheme} height={48} radius={RADIUS} onPress={onPress} plain={plain} />
          );
        })}
    </Stack>
  );
}
