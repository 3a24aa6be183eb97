import { adminAuth, adminFirestore } from '../../dev/seed/admin';
import { FAMILY_COLLECTIONS } from '../../functions/src/domain/collections';

/**
 * Returns `records` for `buildTestFamily`: in every collection one document, or one for each parent
 * (Mio's first) where it has an owner. They are tombstones in the time series, so that they earn no points.
 */
export function buildRecordsInEveryCollection({ mioId, kenId }) {
  const buildRecords = ({ ownerField, timeField }) => {
    const fields = timeField ? { [timeField]: Date.now(), deleted: true } : {};
    return ownerField ? [mioId, kenId].map((uid) => ({ [ownerField]: uid, ...fields })) : [fields];
  };
  return Object.fromEntries(
    Object.entries(FAMILY_COLLECTIONS).map(([name, schema]) => [name, buildRecords(schema)]),
  );
}

/** Returns `{ [path]: data }` for every collection that exists directly under `parent`. */
async function readCollections(parent) {
  const results = await Promise.all((await parent.listCollections()).map((item) => item.get()));
  return Object.fromEntries(
    results.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.ref.path, snapshot.data()])),
  );
}

/** Also finds the collections of a family whose own document is deleted. */
export function readFamilyTree(familyId) {
  return readCollections(adminFirestore.doc(`families/${familyId}`));
}

/**
 * Returns the paths of the documents whose path or data contains `text`, in all root collections
 * and under `familyIds`.
 */
export async function findPathsContaining(text, familyIds) {
  const trees = await Promise.all([
    readCollections(adminFirestore),
    ...familyIds.map(readFamilyTree),
  ]);
  return trees
    .flatMap(Object.entries)
    .filter((entry) => JSON.stringify(entry).includes(text))
    .map(([path]) => path);
}

export async function readAdminDocument(path) {
  return (await adminFirestore.doc(path).get()).data();
}

export async function hasAuthAccount(uid) {
  return (await adminAuth.getUsers([{ uid }])).users.length > 0;
}

/** Calls a callable that starts a deletion, then `continueDeletion` until it is complete. */
export async function runDeletion(client, functionName, data) {
  let step = await client.call(functionName, data);
  let { deletedCount } = step;
  while (!step.isComplete) {
    step = await client.call('continueDeletion');
    deletedCount += step.deletedCount;
  }
  return deletedCount;
}
