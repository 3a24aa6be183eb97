import { randomUUID } from 'expo-crypto';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { useLocalStateStore } from '../../stores/localStateStore';
import { getServices } from '../serviceRegistry';
import { persistStore } from '../storePersistence';
import { createSyncEngine } from '../sync/syncEngine';
import { openFamilyStorage } from './familyStorage';

let openSession = null;

/** Returns the open family's sync engine, or undefined while no family is open. */
export function getSyncEngine() {
  return openSession?.engine;
}

/** Fills the stores from this phone's data for a user and family. */
export async function openFamilySession({ uid, familyId }) {
  const { backend, files } = getServices();
  const storage = openFamilyStorage({ uid, familyId });
  const engine = createSyncEngine({
    familyId,
    remote: backend.createRemote(familyId),
    storage,
    files,
    store: useFamilyDataStore,
    createId: randomUUID,
    getNow: () => Date.now(),
  });
  // If opening fails, no subscription may remain that stores the next user's state under this uid.
  await engine.open();
  const stopPersisting = await persistStore(useLocalStateStore, storage, 'localState');
  openSession = { engine, stopPersisting };
}

export function closeFamilySession() {
  openSession?.stopPersisting();
  openSession?.engine.close();
  openSession = null;
  useFamilyDataStore.setState(useFamilyDataStore.getInitialState(), true);
  useLocalStateStore.setState({}, true);
}
