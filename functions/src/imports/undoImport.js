import { createRefusal, defineCallable } from '../common/callable.js';
import { firestore, getFamilyRef, getSyncFields } from '../common/firestore.js';
import {
  canUndoImport,
  IMPORT_COLLECTIONS,
  UNDO_TIMEOUT_SECONDS,
} from '../domain/importRecords.js';
import { getImportsRef, incrementCacheVersion, readImport } from './importDocuments.js';

const PAGE_SIZE = 250;

/** Stops further chunks of the import. Resolves to false when it has already been undone. */
function markAsUndoing(request) {
  return firestore.runTransaction(async (transaction) => {
    const { family, importRef, importData } = await readImport(transaction, request);
    if (!importData) {
      return false;
    }
    if (!canUndoImport(importData, { uid: request.uid, memberIds: family.memberIds })) {
      throw createRefusal('permission-denied', 'notImporter', 'createdBy is another member.');
    }
    transaction.update(importRef, { status: 'undoing', ...getSyncFields(importData) });
    return true;
  });
}

async function deleteRecords(familyRef, collection, importId) {
  const pageQuery = familyRef
    .collection(collection)
    .where('importId', '==', importId)
    .select('photoUri')
    .limit(PAGE_SIZE);

  for (let page = await pageQuery.get(); !page.empty;) {
    // A photo that was added to an imported memory has no importId, so it must go before the memory.
    const photoUris = page.docs.flatMap((snapshot) => snapshot.get('photoUri') ?? []);
    await Promise.all(photoUris.map((uri) => firestore.doc(`${familyRef.path}/${uri}`).delete()));
    const batch = firestore.batch();
    page.docs.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/** Deletes every record of an import for good. A repeated call finishes an interrupted one. */
export const undoImport = defineCallable(
  async (uid, { familyId, importId }) => {
    if (!(await markAsUndoing({ familyId, importId, uid }))) {
      return {};
    }
    const familyRef = getFamilyRef(familyId);
    for (const collection of IMPORT_COLLECTIONS) {
      await deleteRecords(familyRef, collection, importId);
    }
    await firestore.runTransaction(async (transaction) => {
      const family = (await transaction.get(familyRef)).data();
      transaction.delete(getImportsRef(familyId).doc(importId));
      incrementCacheVersion(transaction, familyId, family);
    });
    return {};
  },
  { timeoutSeconds: UNDO_TIMEOUT_SECONDS },
);
