import { runDeletionStep } from '../account/deletionSteps.js';
import { defineCallable } from '../common/callable.js';
import { firestore, getSyncFields, getUserRef } from '../common/firestore.js';
import { parseIsLastMember, removeMember } from './removeMember.js';

/**
 * Removes the caller from the family, and starts deleting it if nobody remains. Returns the result
 * of `runDeletionStep`. For a caller without a family, it only continues that deletion.
 */
export const leaveFamily = defineCallable(async (uid, data) => {
  const isLastMember = parseIsLastMember(data);

  await firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(getUserRef(uid))).data();
    if (user?.familyId) {
      const { familyId } = data;
      const changes = await removeMember(transaction, { uid, familyId, isLastMember });
      transaction.update(getUserRef(uid), { ...changes, ...getSyncFields(user) });
    }
  });
  return runDeletionStep(uid);
});
