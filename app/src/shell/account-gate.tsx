import type { ReactElement } from 'react';
import { type Accounts, createAccounts } from '../data/accounts';
import { AccountsContext, useAccountState } from '../data/use-accounts';
import { WorkspaceContext } from '../data/use-workspace';
import { ResetPasswordScreen } from '../features/account/reset-password-screen';
import { SignInScreen } from '../features/account/sign-in-screen';
import { leaveResetLink, useResetToken } from '../platform/reset-link';
import { device } from './device';
import { Navigator } from './navigator';
import { OpenFailedScreen } from './open-failed-screen';
import { OpeningScreen } from './start-screens';

// One for the life of the app: a second would open the same database and use the same refresh token.
let accounts: Accounts | undefined;

export function AccountGate(): ReactElement {
  accounts ??= createAccounts(device);
  return (
    <AccountsContext value={accounts}>
      <ScreenForPhase />
    </AccountsContext>
  );
}

function ScreenForPhase(): ReactElement {
  const state = useAccountState();
  const resetToken = useResetToken();
  if (resetToken !== null) return <ResetPasswordScreen key={resetToken} token={resetToken} onDone={leaveResetLink} />;
  switch (state.phase) {
    case 'signedOut':
      return <SignInScreen />;
    case 'opening':
      return <OpeningScreen />;
    case 'failed':
      return <OpenFailedScreen {...state} />;
    case 'ready':
      return (
        <WorkspaceContext key={state.user.id} value={state.workspace}>
          <Navigator />
        </WorkspaceContext>
      );
  }
}
