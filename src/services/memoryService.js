import { randomUUID } from 'expo-crypto';
import { selectRecord } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useSessionStore } from '../stores/sessionStore';
import { getPhotoId, toPhotoUri } from '../utils/memories';
import { logError } from './errorService';
import { cachePhoto, getPhotoPath } from './photos/photoFiles';
import { getServices } from './serviceRegistry';
import { getSyncEngine } from './session/familySession';

// In form values, `photo` is null, `{ id }` for a saved photo or `{ base64 }` for a new one.

const getUid = () => useSessionStore.getState().uid;
const findMemory = (id) => selectRecord(useFamilyDataStore.getState(), 'memories', id);

/** Writes the file before it queues the upload, so the operation survives a restart. */
async function queuePhoto(base64) {
  const id = randomUUID();
  const path = getPhotoPath('queue', id);
  try {
    await getServices().files.writeBase64(path, base64);
  } catch (cause) {
    const error = new Error(`Writing ${path} failed.`, { cause });
    throw Object.assign(error, { details: { reason: 'photoNotStored' } });
  }
  const attachment = { field: 'jpegBase64', path };
  getSyncEngine().createRecord('photos', { createdBy: getUid() }, { id, attachment });
  return id;
}

/** Queues a new photo, and calls `writeMemory` with the memory's `photoUri`. */
async function saveWithPhoto(photo, writeMemory) {
  const photoId = photo?.base64 ? await queuePhoto(photo.base64) : photo?.id;
  writeMemory(photoId ? toPhotoUri(photoId) : null);
  if (photo?.base64) {
    await cachePhoto(photoId, photo.base64).catch(logError);
  }
}

/** Runs `change`, and deletes the photo that the memory referred to only before it. */
function changeMemory(memoryId, change) {
  const previousPhotoId = getPhotoId(findMemory(memoryId) ?? {});
  change();
  if (previousPhotoId && previousPhotoId !== getPhotoId(findMemory(memoryId) ?? {})) {
    getSyncEngine().deleteRecord('photos', { id: previousPhotoId });
  }
}

/** `values` are `childId`, `kind`, `date`, `text` and `photo`. */
export function createMemory({ photo, ...values }) {
  return saveWithPhoto(photo, (photoUri) => {
    const fields = { ...values, photoUri, createdBy: getUid(), importId: null };
    getSyncEngine().createRecord('memories', fields);
  });
}

/** `memory` is the version that the form opened with. Rejects if it has been deleted since. */
export async function updateMemory(memory, { photo, ...values }) {
  getSyncEngine().assertNotDeleted('memories', memory.id);
  await saveWithPhoto(photo, (photoUri) =>
    changeMemory(memory.id, () =>
      getSyncEngine().updateRecord('memories', memory, { ...values, photoUri }),
    ),
  );
}

export function deleteMemory(memory) {
  changeMemory(memory.id, () => getSyncEngine().deleteRecord('memories', memory));
}
