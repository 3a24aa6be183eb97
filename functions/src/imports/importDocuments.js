import { assertDocumentId } from '../common/arguments.js';
import { createRefusal } from '../common/callable.js';
import { getFamilyRef, getSyncFields } from '../common/firestore.js';
import { readFamilyAsMember } from '../common/membership.js';

// An `imports` document has the status 'running', then 'complete', and 'undoing' until it is deleted.

export const getImportsRef = (familyId) => getFamilyRef(familyId).collection('imports');

/** Returns `{ family, importRef, importData }` to a member. `importData` can be undefined. */
export async function readImport(transaction, { familyId, importId, uid }) {
  assertDocumentId('importId', importId);
  const family = await readFamilyAsMember(transaction, familyId, uid);
  const importRef = getImportsRef(familyId).doc(importId);
  return { family, importRef, importData: (await transaction.get(importRef)).data() };
}

/** Like `readImport`, and refuses an import that is undone or belongs to another user. */
export async function readOwnImport(transaction, request) {
  const result = await readImport(transaction, request);
  const { importData } = result;
  if (!importData || importData.status === 'undoing') {
    throw createRefusal('not-found', 'importUndone', `Import ${request.importId} does not exist.`);
  }
  if (importData.createdBy !== request.uid) {
    throw createRefusal('permission-denied', 'notImporter', 'createdBy is not the caller.');
  }
  return result;
}

export function incrementCacheVersion(transaction, familyId, family) {
  transaction.update(getFamilyRef(familyId), {
    cacheVersion: family.cacheVersion + 1,
    ...getSyncFields(family),
  });
}

/** Returns the snapshots of a child's imports. */
export async function readChildImports(transaction, familyId, childId) {
  return (await transaction.get(getImportsRef(familyId).where('childId', '==', childId))).docs;
}

/** Returns whether `snapshot` is an interrupted import of the file that `summary` describes. */
export function isInterruptedImportOf(snapshot, summary) {
  return (
    snapshot.get('status') === 'running' &&
    ['source', 'firstDate', 'lastDate', 'recordCount'].every(
      (name) => snapshot.get(name) === summary[name],
    )
  );
}
