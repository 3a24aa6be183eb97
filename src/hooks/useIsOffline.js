import { useFamilyDataStore } from '../stores/familyDataStore';

/** True while the server is out of reach. It is false during the first connection attempt. */
export function useIsOffline() {
  return useFamilyDataStore((state) => state.connection === 'offline');
}
