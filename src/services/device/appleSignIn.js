import { signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const appleSignIn = {
  providerId: 'apple.com',

  /** Resolves to `{ idToken, rawNonce, authorizationCode }`, or null when the user cancels. */
  async requestCredential() {
    const rawNonce = randomUUID();
    const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
    try {
      const { identityToken, authorizationCode } = await signInAsync({ nonce });
      return { idToken: identityToken, rawNonce, authorizationCode };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
};
