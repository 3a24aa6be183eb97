import { getSyncFields } from '../common/firestore.js';

/** Returns the `users` document of a member. `previousUser` is undefined for a new account. */
export function createMemberProfile({ uid, familyId, displayName, colour, previousUser }) {
  const now = Date.now();
  return {
    authSubject: uid,
    pushToken: null,
    pastFamilyIds: [],
    createdAt: now,
    ...previousUser,
    displayName,
    colour,
    familyId,
    joinedAt: now,
    ...getSyncFields(previousUser),
  };
}
