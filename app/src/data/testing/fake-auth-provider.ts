import { normalEmail, registerRequestSchema, type Session, type User } from '@grade/domain/protocol/auth';
import { ApiError } from '../api';
import type { AuthProvider } from '../auth/auth-provider';

interface Account {
  user: User;
  password: string;
  deleted: boolean;
}

interface Grant {
  readonly account: Account;
  readonly family: { revoked: boolean };
  readonly parent?: Grant;
  usedSuccessor?: Grant;
}

export interface FakeAuthProvider extends AuthProvider {
  /** The token of the last reset link made for an address. */
  resetTokenOf(email: string): string | undefined;
}

/** Accounts in memory, held to the server's behaviour by the contract suite. It offers no platform sign-in. */
export function createFakeAuthProvider(): FakeAuthProvider {
  const accounts = new Map<string, Account>();
  const grants = new Map<string, Grant>();
  const resetTokens = new Map<string, string>();
  let serial = 0;

  function issue(account: Account, parent?: Grant): Session {
    const grant = { account, parent, family: parent?.family ?? { revoked: false } };
    const session = { accessToken: `access-${++serial}`, refreshToken: `refresh-${serial}`, user: account.user };
    grants.set(session.accessToken, grant).set(session.refreshToken, grant);
    return session;
  }

  function grantOf(token: string, kind: 'access' | 'refresh'): Grant {
    const grant = token.startsWith(kind) ? grants.get(token) : undefined;
    if (grant?.account.deleted) throw new ApiError('account_deleted', 401);
    if (!grant || grant.family.revoked) throw new ApiError('invalid_token', 401);
    return grant;
  }

  function confirmed(accessToken: string, password: string | undefined): Account {
    const { account } = grantOf(accessToken, 'access');
    if (account.password !== password) throw new ApiError('wrong_password', 403);
    return account;
  }

  function setPassword(account: Account, password: string): Session {
    account.password = password;
    for (const grant of grants.values()) if (grant.account === account) grant.family.revoked = true;
    return issue(account);
  }

  const provider: FakeAuthProvider = {
    resetTokenOf: (email) => resetTokens.get(email),
    options: async () => ({ mail: true, providers: [] }),
    async register(credentials) {
      const { data } = registerRequestSchema.safeParse(credentials);
      if (!data) throw new ApiError('invalid_request', 400);
      const { email, password } = data;
      if (accounts.has(email)) throw new ApiError('email_taken', 409);
      const user = { id: `user-${++serial}`, email, displayName: '', hasPassword: true };
      accounts.set(email, { user: { ...user, createdAt: new Date().toISOString() }, password, deleted: false });
      return provider.login(credentials);
    },
    async login({ email, password }) {
      const account = accounts.get(normalEmail(email));
      if (account?.password !== password) throw new ApiError('invalid_credentials', 401);
      return issue(account);
    },
    loginWithPlatform: () => Promise.reject(new ApiError('invalid_credentials', 401)),
    async refresh(refreshToken) {
      const grant = grantOf(refreshToken, 'refresh');
      if (grant.usedSuccessor) grant.family.revoked = true;
      if (grant.parent) grant.parent.usedSuccessor ??= grant;
      if (grant.family.revoked || (grant.parent && grant.parent.usedSuccessor !== grant)) {
        throw new ApiError('invalid_token', 401);
      }
      return issue(grant.account, grant);
    },
    async logout(refreshToken) {
      const grant = grants.get(refreshToken);
      if (grant) grant.family.revoked = true;
    },
    async requestReset(email) {
      if (accounts.has(normalEmail(email))) resetTokens.set(normalEmail(email), `reset-${++serial}`);
    },
    async confirmReset(token, password) {
      const email = [...resetTokens].find(([, each]) => each === token)?.[0] ?? '';
      const account = accounts.get(email);
      if (!account) throw new ApiError('invalid_reset_link', 400);
      resetTokens.delete(email);
      return setPassword(account, password);
    },
    changePassword: async (accessToken, current, password) => setPassword(confirmed(accessToken, current), password),
    profile: async (accessToken) => grantOf(accessToken, 'access').account.user,
    async rename(accessToken, displayName) {
      const { account } = grantOf(accessToken, 'access');
      account.user = { ...account.user, displayName };
      return account.user;
    },
    async deleteAccount(accessToken, password) {
      const account = confirmed(accessToken, password);
      account.deleted = true;
      accounts.delete(account.user.email ?? '');
    },
  };
  return provider;
}
