import { create } from 'zustand';
import { createTestCredential } from './testAccounts';

/** `choose(accountId or null)` is set while the picker is open. */
export const useAccountPickerStore = create(() => ({ choose: null }));

async function requestCredential() {
  const accountId = await new Promise((choose) => useAccountPickerStore.setState({ choose }));
  useAccountPickerStore.setState({ choose: null });
  return accountId && createTestCredential(accountId);
}

/** Opens the test account picker in place of Google's account chooser. */
export const testSignInProviders = [{ providerId: 'google.com', requestCredential }];
