import { createStore } from 'zustand';
import { createFakePushService } from '../../dev/fakePushService';
import { createStorageFiles } from '../../dev/storageFiles';
import { createMemoryStorage } from './memoryStorage';

/** Calls `listener` with one value of `store`, now and after each change. */
function watchValue(store, name, listener) {
  Promise.resolve().then(() => listener(store.getState()[name]));
  return store.subscribe(
    (state, previous) => state[name] !== previous[name] && listener(state[name]),
  );
}

/**
 * The app's services for screen tests. `world.setState({ uid, familyId, isConnected })` simulates
 * the account, the server's `familyId` and the network.
 */
export function createMemoryServices({
  server,
  initialWorld,
  storage = createMemoryStorage(),
  push,
}) {
  const world = createStore(() => initialWorld);
  const createProvider = (providerId) => ({
    providerId,
    requestCredential: jest.fn(async () => ({ idToken: 'token' })),
  });

  const services = {
    storage,
    files: createStorageFiles(storage),
    push: push ?? createFakePushService(),
    sharing: { sharePdf: jest.fn(), shareText: jest.fn(), clearExports: jest.fn() },
    network: { subscribe: (listener) => watchValue(world, 'isConnected', listener) },
    signInProviders: [createProvider('apple.com'), createProvider('google.com')],
    DatePicker: 'DatePicker',
    backend: {
      signIn: jest.fn(async () => world.setState({ uid: 'signed-in-user' })),
      signOut: jest.fn(async () => world.setState({ uid: null })),
      callFunction: jest.fn(async () => ({})),
      resetConnection: async () => {},
      subscribeToUid: (listener) => watchValue(world, 'uid', listener),
      subscribeToFamilyId: (_uid, listener) => watchValue(world, 'familyId', listener),
      createRemote: () => server.remote,
    },
  };
  return { services, world };
}
