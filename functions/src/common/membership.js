import { assertDocumentId } from './arguments.js';
import { createRefusal } from './callable.js';
import { getFamilyRef } from './firestore.js';

/** Reads the family's data in `transaction`, and refuses a `uid` that is not a current member. */
export async function readFamilyAsMember(transaction, familyId, uid) {
  assertDocumentId('familyId', familyId);
  const family = (await transaction.get(getFamilyRef(familyId))).data();
  if (!family?.memberIds.includes(uid)) {
    throw createRefusal('permission-denied', 'notMember', `The caller is not in ${familyId}.`);
  }
  return family;
}
