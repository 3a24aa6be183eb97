import { FieldValue } from 'firebase-admin/firestore';
import { assertArgument } from '../common/arguments.js';
import { createRefusal } from '../common/callable.js';
import { getFamilyCodeRef, getFamilyRef, getSyncFields } from '../common/firestore.js';
import { readFamilyAsMember } from '../common/membership.js';
import { replaceFamilyCode } from './familyCodes.js';

export function parseIsLastMember({ isLastMember = false }) {
  assertArgument(typeof isLastMember === 'boolean', 'isLastMember must be a boolean.');
  return isLastMember;
}

async function transferFamily(transaction, { familyId, family, uid, partnerId }) {
  const rewards = await transaction.get(
    getFamilyRef(familyId).collection('rewards').where('createdBy', '==', uid),
  );
  await replaceFamilyCode(transaction, { familyId, family, changes: { memberIds: [partnerId] } });
  for (const reward of rewards.docs) {
    transaction.update(reward.ref, { createdBy: partnerId, ...getSyncFields(reward.data()) });
  }
}

/** Without members and a code, no client can read, write or join the partly deleted family. */
function startFamilyDeletion(transaction, { familyId, family }) {
  transaction.delete(getFamilyCodeRef(family.code));
  transaction.update(getFamilyRef(familyId), {
    isDeleting: true,
    memberIds: [],
    code: null,
    ...getSyncFields(family),
  });
}

/**
 * Removes `uid` from a family in `transaction`, and returns the changes that the caller must write
 * to the user's document. `isLastMember` is the case that the user confirmed: when both parents
 * leave at once, the second request is refused instead of deleting the family unconfirmed.
 */
export async function removeMember(transaction, { uid, familyId, isLastMember }) {
  const family = await readFamilyAsMember(transaction, familyId, uid);
  const partnerId = family.memberIds.find((memberId) => memberId !== uid);
  if (isLastMember !== (partnerId === undefined)) {
    throw createRefusal(
      'failed-precondition',
      'membersChanged',
      `isLastMember is ${isLastMember}, and memberIds has ${family.memberIds.length} entries.`,
    );
  }

  const userChanges = { familyId: null, pastFamilyIds: FieldValue.arrayUnion(familyId) };
  if (partnerId) {
    await transferFamily(transaction, { familyId, family, uid, partnerId });
    return userChanges;
  }
  startFamilyDeletion(transaction, { familyId, family });
  return { ...userChanges, deletingFamilyId: familyId, deletionStartedAt: Date.now() };
}
