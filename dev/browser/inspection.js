import { inMemoryPersistence } from 'firebase/auth';
import * as firestoreSdk from 'firebase/firestore';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createFirebaseBackend } from '../../src/services/firebase/firebaseBackend';
import { getSyncEngine } from '../../src/services/session/familySession';
import { useFamilyDataStore } from '../../src/stores/familyDataStore';
import { connectToEmulators } from '../emulatorClient';
import { createListenerMonitor } from '../listenerMonitor';
import { createTestCredential } from '../signIn/testAccounts';

/** Returns a signed-in Firestore handle without the sync engine, as a benchmark's baseline. */
async function connectBareClient(accountId) {
  const basePort = Number(window.location.port);
  const firebase = connectToEmulators({
    basePort,
    persistence: inMemoryPersistence,
    appName: 'bare',
  });
  await createFirebaseBackend(firebase).signIn(createTestCredential(accountId));
  return firebase.firestore;
}

/** Puts `window.futaba` in reach of the console, end-to-end tests, screenshots and benchmarks. */
export function exposeForInspection(services) {
  const { isListening, wrapRemote } = createListenerMonitor();
  const { createRemote } = services.backend;
  services.backend.createRemote = (familyId) => wrapRemote(createRemote(familyId));

  window.futaba = {
    services,
    firestoreSdk,
    connectBareClient,
    navigation: navigationRef,
    familyDataStore: useFamilyDataStore,
    getSyncEngine,
    isListening,
  };
}
