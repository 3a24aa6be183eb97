import { Timestamp } from 'firebase-admin/firestore';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { adminAuth, adminFirestore, getAdminCollection } from './admin';

const BATCH_SIZE = 500;
const PHOTO_BATCH_SIZE = 5;

/** Writes documents as if each had been synced at its `updatedAt`. */
export async function writeDocuments(familyId, collection, documents) {
  const batchSize = collection === 'photos' ? PHOTO_BATCH_SIZE : BATCH_SIZE;
  for (let index = 0; index < documents.length; index += batchSize) {
    const batch = adminFirestore.batch();
    for (const { id, ...fields } of documents.slice(index, index + batchSize)) {
      const syncedAt = Timestamp.fromMillis(Math.min(fields.updatedAt, Date.now()));
      batch.set(getAdminCollection(familyId, collection).doc(id), { ...fields, syncedAt });
    }
    await batch.commit();
  }
}

/** Creates accounts whose uids equal their test account ids. */
function createAccounts(uids) {
  return adminAuth.importUsers(
    uids.map((uid) => ({ uid, providerData: [{ providerId: 'google.com', uid }] })),
  );
}

/** Writes the result of `buildFamily` to the emulators, with its parents' accounts. */
export async function writeFamily({ id, code, parentIds, documents }) {
  await createAccounts(parentIds);
  await adminFirestore.doc(`familyCodes/${code}`).set({ familyId: id });
  for (const [collection, items] of Object.entries(documents)) {
    await writeDocuments(id, collection, items);
  }
}

async function setTriggersEnabled(isEnabled) {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  const url = `http://${LOOPBACK_HOST}:${getPorts().hub}/functions/${action}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) {
    throw new Error(`${action} failed with status ${response.status}.`);
  }
}

/** Runs `task` with every Firestore trigger off, for all users of the emulators. */
export async function runWithoutTriggers(task) {
  await setTriggersEnabled(false);
  try {
    return await task();
  } finally {
    await setTriggersEnabled(true);
  }
}

/** Writes a generated family, which already holds the points that triggers would compute. */
export function writeFamilyWithoutTriggers(family) {
  return runWithoutTriggers(() => writeFamily(family));
}
