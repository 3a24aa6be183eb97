import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { applyChange, NOW, openRoute, press, renderApp } from '../../../../test/support/renderApp';
import { useFamilyDataStore } from '../../../stores/familyDataStore';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { useSessionStore } from '../../../stores/sessionStore';
import { getFamilyFileDirectory } from '../familyStorage';

const listUserKeys = ({ services, family }) =>
  [...services.storage.values.keys()].filter((key) => key.includes(family.mioId));

/** Renders Home with an unsent diaper, a cached file and a scheduled reminder. */
async function renderWithLocalData(options) {
  const app = await renderApp(options);
  const { server, services } = app;
  server.onOperation = () => new Promise(() => {});
  services.backend.callFunction.mockResolvedValue({ deletedCount: 0, isComplete: true });
  await press(/^Log diaper/);
  const directory = getFamilyFileDirectory(useSessionStore.getState(), 'cache');
  await services.files.writeBase64(`${directory}/photo.jpg`, 'AAAA');
  await services.push.schedule({ id: 'reminder', at: NOW });
  return app;
}

describe.each([
  ['signing out', { uid: null }],
  ['leaving', { familyId: null }],
  ['an account deletion', { familyId: null, deletionScope: 'account' }],
])('%s', (_name, change) => {
  test('empties the stores, cancels reminders and removes exports', async () => {
    const { services, setEnvironment } = await renderWithLocalData();
    await setEnvironment(change);
    expect(useFamilyDataStore.getState()).toEqual(useFamilyDataStore.getInitialState());
    expect(services.push).toMatchObject({ scheduled: [], dismissCount: 1 });
    expect(services.sharing.clearExports).toHaveBeenCalled();
  });
});

describe('after signing out', () => {
  test('only the queue remains in storage', async () => {
    const app = await renderWithLocalData();
    await app.setEnvironment({ uid: null });
    expect(listUserKeys(app)).toEqual([expect.stringContaining('/queue/')]);
  });

  test('the same parent’s next sign-in sends the queue', async () => {
    const { server, family, setEnvironment } = await renderWithLocalData();
    await setEnvironment({ uid: null });
    server.onOperation = () => {};
    await setEnvironment({ uid: family.mioId });
    expect(server.list('careEvents')).toMatchObject([{ type: 'diaper', loggerId: family.mioId }]);
  });

  test('another person neither sees nor sends the queue', async () => {
    const { server, family, setEnvironment } = await renderWithLocalData();
    await setEnvironment({ uid: null });
    server.onOperation = () => {};
    await setEnvironment({ uid: family.kenId });
    expect(screen.getByText('No records today — tap a button to start.')).toBeOnTheScreen();
    expect(server.list('careEvents')).toEqual([]);
  });

  test('a partly cleared cache is downloaded again at the next sign-in', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { server, services, family, setEnvironment } = await renderApp();
    const { multiRemove } = services.storage;
    services.storage.multiRemove = async (keys) => {
      const childKeys = keys.filter((key) => key.includes('/children/'));
      await multiRemove(childKeys.length > 0 ? childKeys : keys);
      if (childKeys.length > 0) {
        throw new Error('multiRemove was interrupted.');
      }
    };
    await setEnvironment({ uid: null });
    services.storage.multiRemove = multiRemove;
    const fetchDocuments = jest.spyOn(server.remote, 'fetchDocuments');
    await setEnvironment({ uid: family.mioId });
    expect(fetchDocuments).toHaveBeenCalledWith('children', null);
    warn.mockRestore();
  });

  test('a restart opens Sign-in', async () => {
    const { setEnvironment, restartApp } = await renderApp();
    await setEnvironment({ uid: null });
    await restartApp();
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  test('the phone’s preferences remain in storage', async () => {
    const storage = createMemoryStorage();
    const { setEnvironment } = await renderApp({ storage });
    await applyChange(() => usePreferencesStore.setState({ theme: 'dark' }));
    await setEnvironment({ uid: null });
    expect(JSON.parse(storage.values.get('futaba/preferences')).theme).toBe('dark');
  });

  test('the loading screen counts the queue before another sign-out', async () => {
    const { family, setEnvironment } = await renderWithLocalData();
    await setEnvironment({ uid: null, isConnected: false });
    await setEnvironment({ uid: family.mioId });
    await press('Sign out');
    expect(screen.getByText(/^1 record hasn’t been sent/)).toBeOnTheScreen();
  });
});

describe('after leaving', () => {
  test('storage keeps nothing, and a toast counts the dropped records', async () => {
    const app = await renderWithLocalData();
    await app.setEnvironment({ familyId: null });
    expect(listUserKeys(app)).toEqual([]);
    expect(screen.getByText(/^1 unsent change was removed/)).toBeOnTheScreen();
  });

  test('an open dialog closes', async () => {
    const { setEnvironment } = await renderApp();
    await openRoute('Settings');
    await press(/^Replace family ID/);
    await setEnvironment({ familyId: null });
    expect(screen.queryByText('Replace the family ID?')).not.toBeOnTheScreen();
  });

  test('a failed clean-up does not keep the next family from opening', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { services, setEnvironment } = await renderApp();
    services.sharing.clearExports.mockRejectedValue(new Error('The directory is locked.'));
    await setEnvironment({ familyId: 'next-family' });
    expect(useSessionStore.getState()).toMatchObject({
      status: 'inFamily',
      familyId: 'next-family',
    });
    warn.mockRestore();
  });
});

test('a phone that missed the account’s deletion clears everything and signs out', async () => {
  const app = await renderWithLocalData();
  await app.setEnvironment({ familyId: null, hasProfile: false });
  expect(listUserKeys(app)).toEqual([]);
  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('a new account without a profile opens Family Setup', async () => {
  await renderApp({ environment: { familyId: null, hasProfile: false } });
  expect(screen.getByRole('heading', { name: 'Set up your family' })).toBeOnTheScreen();
});

test('a cold start opens Home from the cache before Firebase answers', async () => {
  const { services, restartApp } = await renderApp();
  services.backend.subscribeToUid = () => () => {};
  await restartApp();
  expect(screen.getByRole('button', { name: 'Hana, switch child' })).toBeOnTheScreen();
});
