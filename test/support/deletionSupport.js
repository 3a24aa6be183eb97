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

/** Returns the documents at any depth under `reference`, whichever collections exist. */
async function readDescendants(reference) {
  const documents = [];
  for (const collection of await reference.listCollections()) {
    // Unlike a query, listDocuments includes missing documents that have subcollections.
    for (const child of await collection.listDocuments()) {
      const [snapshot, descendants] = await Promise.all([child.get(), readDescendants(child)]);
      documents.push(...(snapshot.exists ? [snapshot] : []), ...descendants);
    }
  }
  return documents;
}

/** Returns `{ [path]: data }` for everything under a family. */
export async function readFamilyTree(familyId) {
  const snapshots = await readDescendants(adminFirestore.doc(`families/${familyId}`));
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

/**
 * Returns the paths of the documents whose path or data contains `text`, in all root collections
 * and under `familyIds`.
 */
export async function findPathsContaining(text, familyIds) {
  const documents = Object.assign({}, ...(await Promise.all(familyIds.map(readFamilyTree))));
  for (const collection of await adminFirestore.listCollections()) {
    const { docs } = await collection.get();
    docs.forEach((snapshot) => (documents[snapshot.ref.path] = snapshot.data()));
  }
  return Object.keys(documents).filter((path) =>
    JSON.stringify([path, documents[path]]).includes(text),
  );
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
