import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The provider sees only the hash, so an ID token that leaks is of no use without this device's secret. */
export async function newNonce(): Promise<{ nonce: string; hashed: string }> {
  const nonce = randomUUID();
  return { nonce, hashed: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
