import { authOptionsSchema, type Session, sessionSchema, userSchema } from '@grade/domain/protocol/auth';
import { checkedAnswer, type Send } from '../api';
import type { AuthProvider } from './auth-provider';

export function createRemoteAuthProvider(send: Send): AuthProvider {
  const session = async (path: string, body: unknown, accessToken?: string): Promise<Session> =>
    checkedAnswer(sessionSchema, await send(path, { body, accessToken }));

  return {
    options: async () => checkedAnswer(authOptionsSchema, await send('/auth/options')),
    register: (credentials) => session('/auth/register', credentials),
    login: (credentials) => session('/auth/login', credentials),
    loginWithPlatform: (proof) => session('/auth/platform', proof),
    refresh: (refreshToken) => session('/auth/refresh', { refreshToken }),
    async logout(refreshToken) {
      await send('/auth/logout', { body: { refreshToken } });
    },
    async requestReset(email, language) {
      await send('/auth/reset/request', { body: { email, language } });
    },
    confirmReset: (token, password) => session('/auth/reset/confirm', { token, password }),
    changePassword: (accessToken, currentPassword, password) =>
      session('/account/password', { currentPassword, password }, accessToken),
    profile: async (accessToken) => checkedAnswer(userSchema, await send('/account', { accessToken })),
    rename: async (accessToken, displayName) =>
      checkedAnswer(userSchema, await send('/account', { method: 'PATCH', body: { displayName }, accessToken })),
    async deleteAccount(accessToken, password) {
      await send('/account', { method: 'DELETE', body: { password }, accessToken });
    },
  };
}
