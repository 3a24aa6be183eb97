import { useLocalStateStore } from '../../stores/localStateStore';
import { useSessionStore } from '../../stores/sessionStore';
import { selectRecords } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { getPhotoId } from '../../utils/memories';
import { logError } from '../errorService';
import { getServices } from '../serviceRegistry';
import { getSyncEngine } from '../session/familySession';
import { getFamilyFileDirectory } from '../session/familyStorage';

const selectMemories = (state) => selectRecords(state, 'memories');

/** The index of the cache directory. It is cleared together with the directory. */
const getCachedPhotoIds = () => useLocalStateStore.getState().cachedPhotoIds ?? [];

function getReferencedPhotoIds() {
  return new Set(selectMemories(useFamilyDataStore.getState()).map(getPhotoId));
}

/** Returns the path of a photo in the open family's 'cache' or 'queue' directory. */
export function getPhotoPath(area, photoId) {
  return `${getFamilyFileDirectory(useSessionStore.getState(), area)}/${photoId}.jpg`;
}

/** Stores a photo for display, unless no memory of the open family refers to it. */
export async function cachePhoto(photoId, base64) {
  if (getReferencedPhotoIds().has(photoId)) {
    useLocalStateStore.setState({
      cachedPhotoIds: [...new Set([...getCachedPhotoIds(), photoId])],
    });
    await getServices().files.writeBase64(getPhotoPath('cache', photoId), base64);
  }
}

/** Resolves to the base64 of a photo that is not cached, from the upload queue or the server. */
async function readUncachedPhoto(photoId) {
  const queuedBase64 = await getServices().files.readBase64(getPhotoPath('queue', photoId));
  if (queuedBase64 || useFamilyDataStore.getState().connection === 'offline') {
    return queuedBase64;
  }
  const photo = await getSyncEngine()?.fetchDocument('photos', photoId).catch(logError);
  return photo?.jpegBase64 ?? null;
}

/** Resolves to a photo's base64 without caching it, or to null when it cannot be read now. */
export async function readPhotoBase64(photoId) {
  const cachedBase64 = await getServices().files.readBase64(getPhotoPath('cache', photoId));
  return cachedBase64 ?? readUncachedPhoto(photoId);
}

/**
 * Resolves to the URI of a photo's cached file, which it fills from the upload queue or the server.
 * Resolves to null when the photo is not on this phone and cannot be downloaded now.
 */
export async function loadPhotoUri(photoId) {
  const { files } = getServices();
  const engine = getSyncEngine();
  const cachePath = getPhotoPath('cache', photoId);
  const cachedUri = await files.getUri(cachePath);
  if (cachedUri || !engine) {
    return cachedUri;
  }
  const base64 = await readUncachedPhoto(photoId);
  // After a sign-out during the download, a write would restore the cleared directory.
  if (base64 && getSyncEngine() === engine) {
    await cachePhoto(photoId, base64);
  }
  return files.getUri(cachePath);
}

function removeUnreferencedPhotos() {
  const referencedIds = getReferencedPhotoIds();
  const removedIds = getCachedPhotoIds().filter((id) => !referencedIds.has(id));
  if (removedIds.length > 0) {
    removedIds.forEach((id) =>
      getServices().files.remove(getPhotoPath('cache', id)).catch(logError),
    );
    useLocalStateStore.setState({
      cachedPhotoIds: getCachedPhotoIds().filter((id) => referencedIds.has(id)),
    });
  }
}

/** Removes the cached files of deleted and replaced photos, until the returned function is called. */
export function startPhotoCacheCleanup() {
  removeUnreferencedPhotos();
  return useFamilyDataStore.subscribe((state, previousState) => {
    if (state.isReady && selectMemories(state) !== selectMemories(previousState)) {
      removeUnreferencedPhotos();
    }
  });
}
