import { defineCallable } from '../common/callable.js';
import { firestore } from '../common/firestore.js';
import { readFamilyAsMember } from '../common/membership.js';
import { replaceFamilyCode } from './familyCodes.js';

/** Replaces the family's code, and returns the new one. */
export const rotateFamilyCode = defineCallable((uid, { familyId }) =>
  firestore.runTransaction(async (transaction) => {
    const family = await readFamilyAsMember(transaction, familyId, uid);
    return { code: await replaceFamilyCode(transaction, { familyId, family }) };
  }),
);
