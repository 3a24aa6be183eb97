import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports';

// The Admin SDK finds the emulators only through these variables.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPorts().firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPorts().auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: PROJECT_ID }, 'admin');

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);

export function getAdminCollection(familyId, collection) {
  const isRoot = collection === 'families' || collection === 'users';
  return adminFirestore.collection(isRoot ? collection : `families/${familyId}/${collection}`);
}

/** Reads a family's collection, tombstones included, in the form that the app's cache holds. */
export async function readServerDocuments(familyId, collection) {
  const { docs } = await getAdminCollection(familyId, collection).get();
  return docs.map((snapshot) => {
    const { syncedAt: _syncedAt, ...fields } = snapshot.data();
    return { id: snapshot.id, ...fields };
  });
}
