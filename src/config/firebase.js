import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../functions/src/domain/region';

/** Returns the SDK's handles. `appName` lets one process hold several clients. */
export function initializeFirebase({ options, persistence, appName }) {
  const app = initializeApp(options, appName);
  // The app has its own cache. By default the SDK would also keep photos and history in memory.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
