import type { AuthOptions, IdentityProvider, Session, User } from '@grade/domain/protocol/auth';

export interface Credentials {
  readonly email: string;
  readonly password: string;
}

export interface PlatformProof {
  readonly provider: IdentityProvider;
  readonly idToken: string;
  /** The value whose SHA-256 the ID token carries. */
  readonly nonce: string;
}

/** The sign-in service. Every call rejects with an `ApiError`. */
export interface AuthProvider {
  options(): Promise<AuthOptions>;
  register(credentials: Credentials): Promise<Session>;
  login(credentials: Credentials): Promise<Session>;
  loginWithPlatform(proof: PlatformProof): Promise<Session>;
  refresh(refreshToken: string): Promise<Session>;
  logout(refreshToken: string): Promise<void>;
  requestReset(email: string, language: 'ja' | 'en'): Promise<void>;
  confirmReset(token: string, password: string): Promise<Session>;
  changePassword(accessToken: string, currentPassword: string, password: string): Promise<Session>;
  profile(accessToken: string): Promise<User>;
  rename(accessToken: string, displayName: string): Promise<User>;
  deleteAccount(accessToken: string, password: string | undefined): Promise<void>;
}
