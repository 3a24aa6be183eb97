import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { MAX_LENGTHS } from '../../../../functions/src/domain/limits';
import { fakeEncoder } from '../../../../test/support/fakeImageManipulator';
import { MAX_PHOTO_BASE64_LENGTH } from '../../../constants/memories';
import { readJpegSize } from '../../../utils/jpeg';
import { registerServices } from '../../serviceRegistry';
import { pickPhoto } from '../photoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => require('../../../../test/support/fakeImageManipulator'));

const remove = jest.fn(async () => {});

function pickFromLibrary(uri) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  return pickPhoto('library');
}

beforeEach(() => {
  jest.clearAllMocks();
  registerServices({ files: { remove } });
  fakeEncoder.bytesPerPixel = 0.01;
});

test.each([
  ['4032x3024', { width: 1600, height: 1200 }],
  ['3024x4032', { width: 1200, height: 1600 }],
  ['640x480', { width: 640, height: 480 }],
])('an image of %s becomes %j', async (size, expected) => {
  expect(readJpegSize(await pickFromLibrary(`image:${size}`))).toEqual(expected);
});

test('a detailed image is scaled down until it has at most 500 KB', async () => {
  fakeEncoder.bytesPerPixel = 0.9;
  const { length } = Buffer.from(await pickFromLibrary('image:4032x3024'), 'base64');
  expect(length).toBeLessThanOrEqual(500_000);
  expect(length).toBeGreaterThan(400_000);
});

test('the size limit is within that of the rules', () => {
  expect(MAX_PHOTO_BASE64_LENGTH).toBeLessThanOrEqual(MAX_LENGTHS.photoBase64);
});

test('the picked copy, which still has its location, and the encoder’s file are removed', async () => {
  await pickFromLibrary('image:640x480');
  expect(remove.mock.calls).toEqual([['file:///cache/compressed.jpg'], ['image:640x480']]);
});

test('native images are released after a success and after a failure', async () => {
  await pickFromLibrary('image:4032x3024');
  await pickFromLibrary('file:///corrupt.heic').catch(() => {});
  expect(fakeEncoder.liveObjects.size).toBe(0);
});

test('cancelling resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto('library')).toBeNull();
});

test('a library item that cannot be exported is reported as unreadable', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('The asset is in iCloud.'));
  await expect(pickPhoto('library')).rejects.toMatchObject({
    details: { reason: 'photoUnreadable' },
  });
});

test('the camera returns a compressed photo once it is permitted', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'image:3200x2400' }] });
  expect(readJpegSize(await pickPhoto('camera')).width).toBe(1600);
});

test('a camera that does not start is reported as unavailable', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue(new Error('There is no camera.'));
  await expect(pickPhoto('camera')).rejects.toMatchObject({
    details: { reason: 'cameraUnavailable' },
  });
});
