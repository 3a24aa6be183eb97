import { getServices } from '../serviceRegistry';
import { QUEUE_KEY_PREFIX } from '../sync/operationQueue';
import { createPartitionStorage } from '../sync/partitionStorage';
import { createScopedStorage } from '../sync/scopedStorage';

// Storage keys are `futaba/<uid>/<familyId>/…`, and file paths are `<uid>/<familyId>/…`.

export function openAppStorage(scope = '') {
  return createScopedStorage(getServices().storage, `futaba/${scope}`);
}

export function openFamilyStorage({ uid, familyId }) {
  return openAppStorage(`${uid}/${familyId}/`);
}

/** `area` is 'cache' for files that can be downloaded again, or 'queue' for attachments. */
export function getFamilyFileDirectory({ uid, familyId }, area) {
  return `${uid}/${familyId}/${area}`;
}

/** Removes everything but the queue, which is sent when the same parent signs in again. */
export async function clearFamilyCache(session) {
  const storage = openFamilyStorage(session);
  await createPartitionStorage(storage).clear();
  const keys = await storage.listKeys();
  await storage.removeKeys(keys.filter((key) => !key.startsWith(QUEUE_KEY_PREFIX)));
  await getServices().files.remove(getFamilyFileDirectory(session, 'cache'));
}

/** Removes a user's data of all other families, and returns the count of unsent operations. */
export async function clearOtherFamilies({ uid, familyId }) {
  const storage = openAppStorage(`${uid}/`);
  const getFamilyId = (key) => key.split('/')[0];
  const keys = (await storage.listKeys()).filter((key) => getFamilyId(key) !== familyId);
  for (const otherFamilyId of new Set(keys.map(getFamilyId))) {
    await getServices().files.remove(`${uid}/${otherFamilyId}`);
  }
  await storage.removeKeys(keys);
  return keys.filter((key) => key.includes(`/${QUEUE_KEY_PREFIX}`)).length;
}
