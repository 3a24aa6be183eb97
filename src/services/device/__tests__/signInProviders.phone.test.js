import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { appleSignIn } from '../appleSignIn';
import { createGoogleSignIn } from '../googleSignIn';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.futaba' } } }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  isSuccessResponse: (response) => response.type === 'success',
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
    revokeAccess: jest.fn(),
  },
}));

beforeEach(() => jest.resetAllMocks());

describe('Apple', () => {
  const APPLE_CREDENTIAL = { identityToken: 'id-token', authorizationCode: 'code' };
  const rejectWithCode = (code) =>
    signInAsync.mockRejectedValue(Object.assign(new Error(code), { code }));

  test('gives Apple the hashed nonce and Firebase the raw one', async () => {
    signInAsync.mockResolvedValue(APPLE_CREDENTIAL);
    expect(await appleSignIn.requestCredential()).toMatchObject({
      idToken: 'id-token',
      rawNonce: 'raw-nonce',
    });
    expect(signInAsync).toHaveBeenCalledWith({ nonce: 'SHA-256(raw-nonce)' });
  });

  test('a canceled sign-in resolves to null', async () => {
    rejectWithCode('ERR_REQUEST_CANCELED');
    expect(await appleSignIn.requestCredential()).toBeNull();
  });

  test('any other failure rejects', async () => {
    rejectWithCode('ERR_REQUEST_FAILED');
    await expect(appleSignIn.requestCredential()).rejects.toThrow('ERR_REQUEST_FAILED');
  });

  test('revokeAccess sends a new authorization code with the bundle id', async () => {
    signInAsync.mockResolvedValue(APPLE_CREDENTIAL);
    const backend = { revokeAppleCode: jest.fn() };
    expect(await appleSignIn.revokeAccess(backend)).toBe(true);
    expect(backend.revokeAppleCode).toHaveBeenCalledWith({
      authorizationCode: 'code',
      bundleId: 'app.futaba',
    });
  });

  test('a canceled revokeAccess sends nothing and resolves to false', async () => {
    rejectWithCode('ERR_REQUEST_CANCELED');
    const backend = { revokeAppleCode: jest.fn() };
    expect(await appleSignIn.revokeAccess(backend)).toBe(false);
    expect(backend.revokeAppleCode).not.toHaveBeenCalled();
  });
});

describe('Google', () => {
  const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };

  test('configures the client ids and returns the ID token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
    expect(await createGoogleSignIn(CLIENT_IDS).requestCredential()).toEqual({
      idToken: 'id-token',
    });
    expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
  });

  test('signs the previous account out before showing the chooser', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    await createGoogleSignIn(CLIENT_IDS).requestCredential();
    expect(GoogleSignin.signOut.mock.invocationCallOrder[0]).toBeLessThan(
      GoogleSignin.signIn.mock.invocationCallOrder[0],
    );
  });

  test('a canceled sign-in resolves to null', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await createGoogleSignIn(CLIENT_IDS).requestCredential()).toBeNull();
  });

  test('revokeAccess disconnects the account', async () => {
    expect(await createGoogleSignIn(CLIENT_IDS).revokeAccess()).toBe(true);
    expect(GoogleSignin.revokeAccess).toHaveBeenCalled();
  });
});
