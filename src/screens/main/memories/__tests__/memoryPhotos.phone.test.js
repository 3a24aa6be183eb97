import { fireEvent, screen, within } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { buildMemory, buildPhoto } from '../../../../../test/support/memoryFactories';
import {
  advanceTime,
  applyChange,
  openRoute,
  press,
  renderApp,
} from '../../../../../test/support/renderApp';
import { readJpegSize } from '../../../../utils/jpeg';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () =>
  require('../../../../../test/support/fakeImageManipulator'),
);

const queryPhoto = () => screen.queryByLabelText('Photo');

/** Returns the stored files as `<area>/<name>`. */
function listFiles({ services }) {
  const keys = [...services.storage.values.keys()].filter((key) => key.startsWith('files/'));
  return keys.map((key) => key.split('/').slice(3).join('/'));
}

/** Renders the timeline with a memory `giggle` by `author`, whose photo is `old`. */
async function renderWithPhoto(author, { isUploaded = true, ...options } = {}) {
  const records = ({ [author]: createdBy }) => ({
    memories: [buildMemory({ id: 'giggle', createdBy, photoUri: 'photos/old' })],
    photos: isUploaded ? [buildPhoto({ id: 'old', createdBy })] : [],
  });
  const app = await renderApp({ records, ...options });
  await openRoute('Memories');
  return app;
}

async function openNewForm() {
  const app = await renderApp();
  await openRoute('Memories');
  await press('First smile');
  return app;
}

async function choosePhoto(uri = 'image:4032x3024') {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  await press('Choose photo');
}

async function openEditForm() {
  await press(/First giggle/);
  await press('Edit');
}

afterEach(() => jest.restoreAllMocks());

describe('adding a photo', () => {
  test('uploads it in its own document, and keeps only the cached file', async () => {
    const app = await openNewForm();
    const fetchDocument = jest.spyOn(app.server.remote, 'fetchDocument');
    await choosePhoto();
    await press('Save');

    const [photo] = app.server.list('photos');
    expect(photo.createdBy).toBe(app.family.mioId);
    expect(readJpegSize(photo.jpegBase64)).toEqual({ width: 1600, height: 1200 });
    expect(app.server.list('memories')).toMatchObject([{ photoUri: `photos/${photo.id}` }]);
    expect(listFiles(app)).toEqual([`cache/${photo.id}.jpg`]);
    expect(fetchDocument).not.toHaveBeenCalled();
  });

  test('an unsent photo shows after a sign-out and sign-in, and is then uploaded', async () => {
    const app = await openNewForm();
    app.server.onOperation = () => new Promise(() => {});
    await choosePhoto();
    await press('Save');
    await app.setEnvironment({ uid: null });
    expect(listFiles(app)).toEqual([expect.stringMatching(/^queue\//)]);

    await app.setEnvironment({ uid: app.family.mioId });
    await advanceTime();
    await openRoute('Memories');
    expect(queryPhoto()).toBeOnTheScreen();

    app.server.onOperation = () => {};
    await app.restartApp();
    expect(app.server.list('photos')).toHaveLength(1);
  });

  test('Save is disabled while the photo is being prepared', async () => {
    await openNewForm();
    launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
    await press('Choose photo');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a denied camera permission gets a message with a link, and keeps the text', async () => {
    await openNewForm();
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await press('Take photo');
    await press('Settings');

    expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
    expect(screen.getByLabelText('Description').props.value).toBe('First smile');
  });

  test('an unreadable image gets a message, and keeps the text and the earlier photo', async () => {
    const { server } = await openNewForm();
    await choosePhoto();
    await choosePhoto('file:///corrupt.heic');
    expect(screen.getByText('That image couldn’t be read. Try another one.')).toBeOnTheScreen();

    await press('Save');
    expect(server.list('memories')).toMatchObject([{ text: 'First smile' }]);
    expect(server.list('photos')).toHaveLength(1);
  });

  test('a full disk gets a message, and queues nothing', async () => {
    const { server, services } = await openNewForm();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await choosePhoto();
    services.storage.isFull = true;
    await press('Save');

    expect(screen.getByText(/can’t store the photo/)).toBeOnTheScreen();
    expect([...server.list('memories'), ...server.list('photos')]).toEqual([]);
  });
});

describe('changing a photo', () => {
  test('a text edit keeps it', async () => {
    const app = await renderWithPhoto('mioId');
    await openEditForm();
    await press('Word', 'radio');
    await press('Save');
    expect(app.server.list('photos')).toMatchObject([{ id: 'old', deleted: false }]);
    expect(listFiles(app)).toEqual(['cache/old.jpg']);
  });

  test('replacing it deletes the old document and file', async () => {
    const app = await renderWithPhoto('mioId');
    await openEditForm();
    await choosePhoto();
    await press('Save');

    const [oldPhoto, newPhoto] = app.server.list('photos');
    expect(oldPhoto.deleted).toBe(true);
    expect(app.server.find('memories', 'giggle').photoUri).toBe(`photos/${newPhoto.id}`);
    expect(listFiles(app)).toEqual([`cache/${newPhoto.id}.jpg`]);
  });

  test('removing it keeps the memory', async () => {
    const app = await renderWithPhoto('mioId');
    await openEditForm();
    await press('Remove photo');
    await press('Save');

    expect(app.server.list('memories')).toMatchObject([{ deleted: false, photoUri: null }]);
    expect(app.server.find('photos', 'old').deleted).toBe(true);
  });

  test('deleting the memory deletes the photo’s data and file', async () => {
    const app = await renderWithPhoto('mioId');
    await openEditForm();
    await press('Delete');
    fireEvent.press(within(screen.getByLabelText('Delete this memory?')).getByText('Delete'));
    await advanceTime();

    expect(app.server.find('photos', 'old')).not.toHaveProperty('jpegBase64');
    expect(listFiles(app)).toEqual([]);
  });
});

describe('the partner’s photo', () => {
  test('appears when its upload arrives after the memory', async () => {
    const { server, family } = await renderWithPhoto('kenId', { isUploaded: false });
    expect(screen.getByText('This photo hasn’t arrived yet.')).toBeOnTheScreen();

    server.put('photos', buildPhoto({ id: 'old', createdBy: family.kenId }));
    await advanceTime(2000);
    expect(queryPhoto()).toBeOnTheScreen();
  });

  test('is reported as missing offline, and downloads after a reconnect', async () => {
    const { server, family, setEnvironment } = await renderWithPhoto('kenId', {
      isUploaded: false,
    });
    await setEnvironment({ isConnected: false });
    server.put('photos', buildPhoto({ id: 'old', createdBy: family.kenId }));
    expect(screen.getByText(/This photo isn’t on this phone/)).toBeOnTheScreen();

    await setEnvironment({ isConnected: true });
    expect(queryPhoto()).toBeOnTheScreen();
  });

  test('shows offline after a restart once it is cached', async () => {
    const { setEnvironment, restartApp } = await renderWithPhoto('kenId');
    await setEnvironment({ isConnected: false });
    await restartApp();
    await openRoute('Memories');
    expect(queryPhoto()).toBeOnTheScreen();
  });

  test('gets a message when it cannot be decoded', async () => {
    await renderWithPhoto('kenId');
    fireEvent(queryPhoto(), 'error');
    expect(screen.getByText('This photo can’t be shown.')).toBeOnTheScreen();
  });

  test.each([
    ['deletes the memory', { deleted: true }],
    ['replaces the photo', { photoUri: 'photos/new' }],
  ])('leaves the cache when the partner %s, with Memories closed', async (_name, fields) => {
    const app = await renderWithPhoto('kenId');
    await app.restartApp();
    expect(listFiles(app)).toEqual(['cache/old.jpg']);

    await applyChange(() => app.server.update('memories', 'giggle', fields));
    expect(listFiles(app)).toEqual([]);
  });

  test.each([
    ['a sign-out', (app) => app.setEnvironment({ uid: null })],
    [
      'the memory’s deletion',
      (app) => applyChange(() => app.server.update('memories', 'giggle', { deleted: true })),
    ],
  ])('is not written when its download ends after %s', async (_name, interrupt) => {
    let finishDownload;
    const prepare = ({ server }) => {
      server.remote.fetchDocument = () => new Promise((resolve) => (finishDownload = resolve));
    };
    const app = await renderWithPhoto('kenId', { prepare });
    await interrupt(app);
    await applyChange(() => finishDownload(app.server.find('photos', 'old')));
    expect(listFiles(app)).toEqual([]);
  });
});
