import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { compressPickedImage, removeTemporaryFile } from './photoCompression';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

function createPhotoError(reason, cause) {
  const error = new Error(`Picking a photo failed with ${reason}.`, { cause });
  return Object.assign(error, { details: { reason } });
}

const rejectWith = (reason) => (cause) => Promise.reject(createPhotoError(reason, cause));

const LAUNCHERS = {
  // The system's photo picker needs no permission.
  library: () => launchImageLibraryAsync(PICKER_OPTIONS).catch(rejectWith('photoUnreadable')),

  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) {
      throw createPhotoError('cameraDenied');
    }
    return launchCameraAsync(PICKER_OPTIONS).catch(rejectWith('cameraUnavailable'));
  },
};

/**
 * Resolves to a compressed base64 JPEG, or to null when the user cancels. `source` is 'library' or
 * 'camera'. A rejection's `details.reason` is a key of `errors`.
 */
export async function pickPhoto(source) {
  const { canceled, assets } = await LAUNCHERS[source]();
  if (canceled) {
    return null;
  }
  const [{ uri }] = assets;
  return compressPickedImage(uri)
    .catch(rejectWith('photoUnreadable'))
    .finally(() => removeTemporaryFile(uri));
}
