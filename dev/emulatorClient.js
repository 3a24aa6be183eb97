import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { initializeFirebase } from '../src/config/firebase';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from './ports';

/** Returns Firebase handles that talk to the emulators. `ports` can point at a proxy. */
export function connectToEmulators({
  host = LOOPBACK_HOST,
  basePort,
  ports = getPorts(basePort),
  persistence,
  appName,
}) {
  const options = { projectId: PROJECT_ID, apiKey: 'emulator' };
  const firebase = initializeFirebase({ options, persistence, appName });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
