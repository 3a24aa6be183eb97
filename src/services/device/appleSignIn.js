import { signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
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

  /** Resolves to false when the user cancels. A code lasts 5 minutes, so it requests a new one. */
  async revokeAccess(backend) {
    const credential = await appleSignIn.requestCredential();
    if (credential) {
      await backend.revokeAppleCode({
        authorizationCode: credential.authorizationCode,
        bundleId: Constants.expoConfig.ios.bundleIdentifier,
      });
    }
    return credential !== null;
  },
};
