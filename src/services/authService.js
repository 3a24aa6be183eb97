import { getServices } from './serviceRegistry';

/** Returns the ids of the sign-in providers that this phone offers, in display order. */
export function listSignInProviderIds() {
  return getServices().signInProviders.map(({ providerId }) => providerId);
}

/** Signs in with a provider. Resolves without signing in when the user cancels. */
export async function signIn(providerId) {
  const { backend, signInProviders } = getServices();
  const provider = signInProviders.find((item) => item.providerId === providerId);
  const credential = await provider.requestCredential();
  if (credential) {
    await backend.signIn({ ...credential, providerId });
  }
}

export function signOut() {
  return getServices().backend.signOut();
}
