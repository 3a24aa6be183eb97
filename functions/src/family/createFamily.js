import { readActiveUser } from '../account/activeUser.js';
import { parseText } from '../common/arguments.js';
import { defineCallable } from '../common/callable.js';
import { firestore, getFamilyCodeRef, getSyncFields, getUserRef } from '../common/firestore.js';
import { createPresetChoreTypes } from '../domain/chorePresets.js';
import { DEFAULT_HOURLY_RATE_JPY, MAX_LENGTHS } from '../domain/limits.js';
import { findUnusedColour } from '../domain/parentColours.js';
import { findUnusedCode } from './familyCodes.js';
import { createMemberProfile } from './memberProfile.js';

/** Creates a family for the caller. A repeated call returns the existing family. */
export const createFamily = defineCallable((uid, data) => {
  const displayName = parseText('displayName', data.displayName, MAX_LENGTHS.name);

  return firestore.runTransaction(async (transaction) => {
    const previousUser = await readActiveUser(transaction, uid);
    if (previousUser?.familyId) {
      return { familyId: previousUser.familyId };
    }

    const code = await findUnusedCode(transaction);
    const familyRef = firestore.collection('families').doc();
    const familyId = familyRef.id;
    const createdAt = Date.now();
    transaction.create(familyRef, {
      code,
      memberIds: [uid],
      hourlyRateJpy: DEFAULT_HOURLY_RATE_JPY,
      cacheVersion: 1,
      createdAt,
      ...getSyncFields(),
    });
    transaction.create(getFamilyCodeRef(code), { familyId });
    transaction.set(
      getUserRef(uid),
      createMemberProfile({
        uid,
        familyId,
        displayName,
        colour: findUnusedColour([]),
        previousUser,
      }),
    );
    for (const { id, ...choreType } of createPresetChoreTypes(createdAt)) {
      transaction.create(familyRef.collection('choreTypes').doc(id), {
        ...choreType,
        familyId,
        deleted: false,
        ...getSyncFields(),
      });
    }
    return { familyId };
  });
});
