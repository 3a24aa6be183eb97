import { readActiveUser } from '../account/activeUser.js';
import { assertArgument, parseText } from '../common/arguments.js';
import { createRefusal, defineCallable } from '../common/callable.js';
import {
  firestore,
  getFamilyCodeRef,
  getFamilyRef,
  getJoinAttemptsRef,
  getSyncFields,
  getUserRef,
} from '../common/firestore.js';
import { isFamilyCodeFormat, normalizeFamilyCode } from '../domain/familyCode.js';
import { MAX_FAILED_JOINS_PER_HOUR, MAX_LENGTHS, MAX_MEMBER_COUNT } from '../domain/limits.js';
import { findUnusedColour } from '../domain/parentColours.js';
import { createMemberProfile } from './memberProfile.js';

const RATE_LIMIT_WINDOW_MS = 60 * 60 * 1000;

async function readRecentFailureTimes(transaction, uid) {
  const attempts = (await transaction.get(getJoinAttemptsRef(uid))).data();
  return (attempts?.failedAt ?? []).filter((time) => time > Date.now() - RATE_LIMIT_WINDOW_MS);
}

async function readFamilyByCode(transaction, code) {
  const familyId = (await transaction.get(getFamilyCodeRef(code))).get('familyId');
  return familyId && { id: familyId, ...(await transaction.get(getFamilyRef(familyId))).data() };
}

function findRefusal(family, user) {
  if (user?.familyId) {
    return createRefusal('failed-precondition', 'alreadyInFamily', 'The caller has a family.');
  }
  if (!family || family.isDeleting) {
    return createRefusal('not-found', 'familyNotFound', 'No family has this code.');
  }
  if (family.memberIds.length >= MAX_MEMBER_COUNT) {
    return createRefusal('failed-precondition', 'familyFull', 'memberIds is at its maximum size.');
  }
  return null;
}

async function attemptJoin(transaction, { uid, code, displayName }) {
  const failureTimes = await readRecentFailureTimes(transaction, uid);
  if (failureTimes.length >= MAX_FAILED_JOINS_PER_HOUR) {
    throw createRefusal('resource-exhausted', 'tooManyAttempts', 'The join rate limit is reached.');
  }

  const previousUser = await readActiveUser(transaction, uid);
  const family = await readFamilyByCode(transaction, code);
  if (family?.memberIds.includes(uid)) {
    return { familyId: family.id };
  }

  const refusal = findRefusal(family, previousUser);
  if (refusal) {
    // The refusal is returned because throwing would roll back the failure count.
    transaction.set(getJoinAttemptsRef(uid), { failedAt: [...failureTimes, Date.now()] });
    return { refusal };
  }

  const members = await transaction.getAll(...family.memberIds.map(getUserRef));
  const colour = findUnusedColour(members.map((member) => member.get('colour')));
  transaction.update(getFamilyRef(family.id), {
    memberIds: [...family.memberIds, uid],
    ...getSyncFields(family),
  });
  transaction.set(
    getUserRef(uid),
    createMemberProfile({ uid, familyId: family.id, displayName, colour, previousUser }),
  );
  return { familyId: family.id };
}

/** Adds the caller to the family that has `code`. A repeated call succeeds without a change. */
export const joinFamily = defineCallable(async (uid, data) => {
  const displayName = parseText('displayName', data.displayName, MAX_LENGTHS.name);
  const code = normalizeFamilyCode(parseText('code', data.code, MAX_LENGTHS.name));
  assertArgument(isFamilyCodeFormat(code), 'code must be 6 letters or digits.');

  const { familyId, refusal } = await firestore.runTransaction((transaction) =>
    attemptJoin(transaction, { uid, code, displayName }),
  );
  if (refusal) {
    throw refusal;
  }
  return { familyId };
});
