import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import {
  firestore,
  getFamilyRef,
  getJoinAttemptsRef,
  getSyncFields,
  getUserRef,
} from '../common/firestore.js';
import { FAMILY_COLLECTIONS } from '../domain/collections.js';
import { DELETION_BATCH_SIZE } from '../domain/deletion.js';
import { ignoreMissingAccount } from './activeUser.js';

/** Deletes up to `DELETION_BATCH_SIZE` results of `queries`, and returns their count. */
async function deleteBatch(queries) {
  const references = [];
  for (const query of queries) {
    const remainingCount = DELETION_BATCH_SIZE - references.length;
    if (remainingCount > 0) {
      const { docs } = await query.select().limit(remainingCount).get();
      references.push(...docs.map((snapshot) => snapshot.ref));
    }
  }
  // An atomic batch counts the deleted documents toward its 10 MiB limit, which photos exceed.
  const writer = firestore.bulkWriter();
  await Promise.all([...references.map((reference) => writer.delete(reference)), writer.close()]);
  return references.length;
}

/** The rewards that `uid` created are not matched, since `removeMember` has transferred them. */
function listOwnedQueries(uid, familyId) {
  return Object.entries(FAMILY_COLLECTIONS)
    .filter(([, { ownerField }]) => ownerField)
    .map(([collection, { ownerField }]) =>
      getFamilyRef(familyId).collection(collection).where(ownerField, '==', uid),
    );
}

/** Deletes the document of an emptied family, and every user's reference to it. */
async function deleteFamilyDocument(transaction, familyId) {
  const formerMembers = await transaction.get(
    firestore.collection('users').where('pastFamilyIds', 'array-contains', familyId),
  );
  for (const snapshot of formerMembers.docs) {
    const user = snapshot.data();
    const changes = { pastFamilyIds: FieldValue.arrayRemove(familyId), ...getSyncFields(user) };
    if (user.deletingFamilyId === familyId) {
      changes.deletingFamilyId = FieldValue.delete();
      changes.deletionStartedAt = user.isDeleting ? user.deletionStartedAt : FieldValue.delete();
    }
    transaction.update(snapshot.ref, changes);
  }
  transaction.delete(getFamilyRef(familyId));
}

/** Makes the family's phones rebuild their caches, and records that `uid` has no data left in it. */
async function detachPastFamily(transaction, uid, familyId) {
  const [user, family] = await transaction.getAll(getUserRef(uid), getFamilyRef(familyId));
  if (!user.get('pastFamilyIds')?.includes(familyId)) {
    return;
  }
  transaction.update(user.ref, {
    pastFamilyIds: FieldValue.arrayRemove(familyId),
    ...getSyncFields(user.data()),
  });
  if (family.exists) {
    transaction.update(family.ref, {
      cacheVersion: FieldValue.increment(1),
      ...getSyncFields(family.data()),
    });
  }
}

/** The user's document goes last, because a retry finds the unfinished deletion through it. */
async function deleteUser(uid) {
  await getJoinAttemptsRef(uid).delete();
  await getAuth().deleteUser(uid).catch(ignoreMissingAccount);
  await getUserRef(uid).delete();
}

/** Returns the remaining work as `{ queries, commit }`. `commit` runs once `queries` are empty. */
async function listDeletionTasks(uid, { deletingFamilyId, isDeleting, pastFamilyIds = [] }) {
  const tasks = [];
  if (deletingFamilyId) {
    tasks.push({
      queries: await getFamilyRef(deletingFamilyId).listCollections(),
      commit: (transaction) => deleteFamilyDocument(transaction, deletingFamilyId),
    });
  }
  if (isDeleting) {
    for (const familyId of pastFamilyIds.filter((id) => id !== deletingFamilyId)) {
      tasks.push({
        queries: listOwnedQueries(uid, familyId),
        commit: (transaction) => detachPastFamily(transaction, uid, familyId),
      });
    }
  }
  return tasks;
}

/**
 * Advances the deletion that the document of `uid` describes, and returns
 * `{ deletedCount, isComplete }`. Steps are idempotent and can run concurrently.
 */
export async function runDeletionStep(uid) {
  const user = (await getUserRef(uid).get()).data() ?? {};
  let deletedCount = 0;
  for (const { queries, commit } of await listDeletionTasks(uid, user)) {
    deletedCount += await deleteBatch(queries);
    if (deletedCount >= DELETION_BATCH_SIZE) {
      return { deletedCount, isComplete: false };
    }
    await firestore.runTransaction(commit);
  }
  if (user.isDeleting) {
    await deleteUser(uid);
  }
  return { deletedCount, isComplete: true };
}
