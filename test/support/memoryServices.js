import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand';
import { createFakePushService } from '../../dev/fakePushService';
import { createStorageFiles } from '../../dev/storageFiles';
import { createMemoryStorage } from './memoryStorage';

/** Calls `listener` with what `select` returns for `store`, now and after each change. */
function watchValue(store, select, listener) {
  Promise.resolve().then(() => listener(select(store.getState())));
  return store.subscribe(
    (state, previous) => !isEqual(select(state), select(previous)) && listener(select(state)),
  );
}

function selectMembership({ familyId, deletionScope = null, hasProfile = true }) {
  return { familyId, deletionScope, hasProfile };
}

/**
 * The app's services for screen tests. `environment.setState({ uid, familyId, isConnected })` simulates
 * the account, the server's `familyId` and the network; `deletionScope` and `hasProfile` simulate
 * the stages of a deletion.
 */
export function createMemoryServices({
  server,
  initialEnvironment,
  storage = createMemoryStorage(),
  push,
}) {
  const environment = createStore(() => initialEnvironment);
  const createProvider = (providerId) => ({
    providerId,
    requestCredential: jest.fn(async () => ({ idToken: 'token' })),
    revokeAccess: jest.fn(async () => true),
  });

  const services = {
    storage,
    files: createStorageFiles(storage),
    push: push ?? createFakePushService(),
    sharing: { sharePdf: jest.fn(), shareText: jest.fn(), clearExports: jest.fn() },
    network: {
      subscribe: (listener) => watchValue(environment, (state) => state.isConnected, listener),
    },
    signInProviders: [createProvider('apple.com'), createProvider('google.com')],
    DatePicker: 'DatePicker',
    backend: {
      signIn: jest.fn(async () => environment.setState({ uid: 'signed-in-user' })),
      signOut: jest.fn(async () => environment.setState({ uid: null })),
      getProviderId: () => 'apple.com',
      callFunction: jest.fn(async () => ({})),
      resetConnection: async () => {},
      subscribeToUid: (listener) => watchValue(environment, (state) => state.uid, listener),
      subscribeToMembership: (_uid, listener) =>
        watchValue(environment, selectMembership, listener),
      createRemote: () => server.remote,
    },
  };
  return { services, environment };
}
