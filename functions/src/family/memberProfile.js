import { getSyncFields } from '../common/firestore.js';

/** Returns the `users` document of a member. `previousUser` is undefined for a new account. */
export function createMemberProfile({ uid, familyId, displayName, colour, previousUser }) {
  const now = Date.now();
  return {
    authSubject: uid,
    pushToken: null,
    createdAt: now,
    ...previousUser,
    displayName,
    colour,
    familyId,
    pastFamilyIds: previousUser?.pastFamilyIds.filter((id) => id !== familyId) ?? [],
    joinedAt: now,
    ...getSyncFields(previousUser),
  };
}
