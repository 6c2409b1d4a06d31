import { createHash } from 'node:crypto';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { createAccounts } from '../../data/accounts';
import { createTestDevice } from '../../data/testing/test-device';
import { AccountsContext } from '../../data/use-accounts';
import { speak } from '../../i18n/language';
import { SignInScreen } from './sign-in-screen';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-application', () => ({ applicationId: 'jp.example.grades' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (name, text, { encoding = 'hex' } = {}) =>
      crypto.createHash(name).update(text).digest(encoding),
  };
});

const offer = (provider) => ({
  provider,
  authorizationEndpoint: 'https://provider.invalid/authorize',
  tokenEndpoint: 'https://provider.invalid/token',
  clientIds: { ios: 'ios-client', android: 'android-client' },
});
const user = { id: 'student', email: null, displayName: '', hasPassword: false, createdAt: '' };
const sha256 = (text) => createHash('sha256').update(text).digest('hex');

async function press(name) {
  const button = await screen.findByRole('button', { name }, { timeout: 30_000 });
  await act(async () => fireEvent.press(button));
}

function open(serverUrl) {
  speak('en');
  const posted = [];
  const fetch = async (url, { body }) => {
    if (body) posted.push({ url, ...JSON.parse(body) });
    const answer = body
      ? { accessToken: 'a', refreshToken: 'r', user }
      : { mail: false, providers: ['apple', 'google'].map(offer) };
    return { status: 200, text: async () => JSON.stringify(answer) };
  };
  const device = createTestDevice({ serverUrl, fetch, authProvider: undefined });
  const accounts = createAccounts(device);
  render(
    <AccountsContext value={accounts}>
      <SignInScreen />
    </AccountsContext>,
  );
  const signedIn = () => waitFor(() => expect(accounts.state.getState().phase).toBe('ready'), { timeout: 30_000 });
  return { device, posted, signedIn };
}

test('a phone built without a server asks for its address, and remembers it', async () => {
  const { device, posted, signedIn } = open('');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'student@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await press('Sign in');
  expect(await screen.findByText(/^Enter an address such as/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Server address'), 'school.invalid/');
  await press('Sign in');
  await signedIn();
  expect(posted).toMatchObject([{ url: 'https://school.invalid/auth/login' }]);
  expect(createAccounts(device).serverUrl()).toBe('https://school.invalid');
});

test("Google's code is exchanged with PKCE, and the server gets the token with the nonce", async () => {
  let asked;
  jest.mocked(WebBrowser.openAuthSessionAsync).mockImplementation(async (url, redirect) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    return { type: 'success', url: `${redirect}?code=the-code&state=${asked.state}` };
  });
  const answer = { access_token: 'unused', id_token: 'from-google' };
  const exchange = jest.spyOn(globalThis, 'fetch').mockResolvedValue({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => answer,
  });
  const { posted, signedIn } = open('https://school.invalid');
  await press('Continue with Google');
  await signedIn();

  expect(asked).toMatchObject({ client_id: `${Platform.OS}-client`, redirect_uri: 'jp.example.grades:/oauthredirect' });
  const verifier = new URLSearchParams(exchange.mock.lastCall[1].body).get('code_verifier');
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(asked.code_challenge);
  expect(posted).toMatchObject([{ provider: 'google', idToken: 'from-google' }]);
  expect(sha256(posted[0].nonce)).toBe(asked.nonce);
});

if (Platform.OS === 'ios') {
  test("Apple's own button opens its sheet, which is given the nonce's hash", async () => {
    jest.mocked(Apple.signInAsync).mockResolvedValue({ identityToken: 'from-apple' });
    const { posted, signedIn } = open('https://school.invalid');
    await screen.findByRole('button', { name: 'Continue with Google' });
    await act(async () => fireEvent.press(screen.UNSAFE_getByType(Apple.AppleAuthenticationButton)));
    await signedIn();
    expect(posted).toMatchObject([{ provider: 'apple', idToken: 'from-apple' }]);
    expect(Apple.signInAsync).toHaveBeenCalledWith({ nonce: sha256(posted[0].nonce) });
  });
} else {
  test('Apple is not offered', async () => {
    open('https://school.invalid');
    await screen.findByRole('button', { name: 'Continue with Google' });
    expect(screen.UNSAFE_queryByType(Apple.AppleAuthenticationButton)).toBeNull();
  });
}
