import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { FUNCTIONS_REGION } from '../domain/region.js';

/** Defines a callable for signed-in users. `handler` receives `(uid, data)`. */
export function defineCallable(handler, options = {}) {
  return onCall({ region: FUNCTIONS_REGION, ...options }, ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'The request has no authenticated user.');
    }
    return handler(auth.uid, data ?? {});
  });
}

/** Creates an error that the app explains with the translation `errors.<reason>`. */
export function createRefusal(code, reason, message) {
  return new HttpsError(code, message, { reason });
}
