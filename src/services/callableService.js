import { useSessionStore } from '../stores/sessionStore';
import { getServices } from './serviceRegistry';

/** Calls a Cloud Function with the open family's id. Rejects at once without a network. */
export async function callFunction(name, data, options) {
  const { familyId, isNetworkConnected } = useSessionStore.getState();
  if (!isNetworkConnected) {
    const error = new Error(`The function ${name} needs a network connection.`);
    throw Object.assign(error, { code: 'unavailable' });
  }
  return getServices().backend.callFunction(name, { familyId, ...data }, options);
}
