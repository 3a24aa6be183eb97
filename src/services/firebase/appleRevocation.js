const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/**
 * Revokes the user's Sign in with Apple tokens. The SDK's `revokeAccessToken` sends only access
 * tokens and iOS provides only an authorization code, so this calls the same REST method with
 * `tokenType: 'CODE'`, as Firebase's iOS SDK does.
 */
export async function revokeAppleCode(auth, { authorizationCode, bundleId }) {
  const response = await fetch(`${REVOKE_TOKEN_URL}?key=${auth.config.apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await auth.currentUser.getIdToken(),
    }),
  });
  if (!response.ok) {
    throw new Error(`accounts:revokeToken failed with status ${response.status}.`);
  }
}
