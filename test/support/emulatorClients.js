import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { connectToEmulators } from '../../dev/emulatorClient';
import { createTestCredential } from '../../dev/signIn/testAccounts';
import { createFirebaseBackend } from '../../src/services/firebase/firebaseBackend';

// Denied writes and outages are expected here, and the SDK logs each one.
setLogLevel('silent');

const openApps = new Set();

/** Returns a client of the emulators, signed in unless `accountId` is null. */
export async function createClient(accountId, { ports } = {}) {
  const firebase = connectToEmulators({
    ports,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  openApps.add(firebase.app);
  const backend = createFirebaseBackend(firebase);
  if (accountId) {
    await backend.signIn(createTestCredential(accountId));
  }
  return {
    ...firebase,
    backend,
    uid: firebase.auth.currentUser?.uid,
    call: backend.callFunction,
    close: () => openApps.delete(firebase.app) && deleteApp(firebase.app),
  };
}

export async function closeClients() {
  const apps = [...openApps];
  openApps.clear();
  await Promise.all(apps.map(deleteApp));
}
