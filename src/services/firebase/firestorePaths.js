import { collection as getCollection, doc } from 'firebase/firestore';

const ROOT_COLLECTIONS = ['families', 'users'];

export function getCollectionRef(firestore, familyId, collection) {
  return ROOT_COLLECTIONS.includes(collection)
    ? getCollection(firestore, collection)
    : getCollection(firestore, 'families', familyId, collection);
}

export function getDocumentRef(firestore, familyId, collection, id) {
  return doc(getCollectionRef(firestore, familyId, collection), id);
}

/** Converts a snapshot to the app's form: with `id`, and without `syncedAt`. Null if missing. */
export function toDocument(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  const { syncedAt: _syncedAt, ...fields } = snapshot.data();
  return { id: snapshot.id, ...fields };
}
