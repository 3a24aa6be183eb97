import { defineCallable } from '../common/callable.js';
import { firestore, getSyncFields, getUserRef } from '../common/firestore.js';
import { parseIsLastMember, removeMember } from '../family/removeMember.js';
import { runDeletionStep } from './deletionSteps.js';

/**
 * Removes the caller from their family, marks the account for deletion, and returns the result of
 * `runDeletionStep`. A repeated call continues the deletion.
 */
export const deleteAccount = defineCallable(async (uid, data) => {
  const isLastMember = parseIsLastMember(data);

  await firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(getUserRef(uid))).data();
    if (user?.isDeleting) {
      return;
    }
    const familyId = user?.familyId;
    const changes = familyId && (await removeMember(transaction, { uid, familyId, isLastMember }));
    // A user without a profile gets this document too, since it blocks a concurrent join.
    transaction.set(
      getUserRef(uid),
      { ...changes, isDeleting: true, deletionStartedAt: Date.now(), ...getSyncFields(user) },
      { merge: true },
    );
  });
  return runDeletionStep(uid);
});
