import i18next from 'i18next';
import { selectUnsentCount } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { requestConfirmation } from './dialogService';
import { logError, showErrorToast } from './errorService';
import { getServices } from './serviceRegistry';

function findProvider(providerId) {
  return getServices().signInProviders.find((provider) => provider.providerId === providerId);
}

/** Returns the ids of the sign-in providers that this phone offers, in display order. */
export function listSignInProviderIds() {
  return getServices().signInProviders.map(({ providerId }) => providerId);
}

/** Signs in with a provider. Resolves without signing in when the user cancels. */
export async function signIn(providerId) {
  const credential = await findProvider(providerId).requestCredential();
  if (credential) {
    await getServices().backend.signIn({ ...credential, providerId });
  }
}

export function signOut() {
  return getServices().backend.signOut().catch(showErrorToast);
}

/** Signs out after a dialog that counts the unsent records. */
export async function requestSignOut() {
  const count = selectUnsentCount(useFamilyDataStore.getState());
  const isConfirmed = await requestConfirmation({
    title: i18next.t('account.signOut.title'),
    message: i18next.t(count > 0 ? 'account.signOut.unsent' : 'account.signOut.message', { count }),
    confirmLabel: i18next.t('common.signOut'),
    isDestructive: count > 0,
  });
  if (isConfirmed) {
    await signOut();
  }
}

/**
 * Disconnects the app from the user's Apple or Google account, and resolves to false when the user
 * cancels. A failure resolves to true, because it must not prevent the deletion of their data.
 */
export async function revokeProviderAccess() {
  const { backend } = getServices();
  try {
    return (await findProvider(backend.getProviderId())?.revokeAccess?.(backend)) ?? true;
  } catch (error) {
    logError(error);
    return true;
  }
}
