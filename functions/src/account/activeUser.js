import { getAuth } from 'firebase-admin/auth';
import { createRefusal } from '../common/callable.js';
import { getUserRef } from '../common/firestore.js';
import { getDeletionScope } from '../domain/deletion.js';

export function ignoreMissingAccount(error) {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
}

/**
 * Reads the user's data in `transaction`, or undefined for a new account. Refuses a user with an
 * unfinished deletion, and a deleted account, whose ID token stays valid for up to an hour.
 */
export async function readActiveUser(transaction, uid) {
  const user = (await transaction.get(getUserRef(uid))).data();
  if (getDeletionScope(user)) {
    throw createRefusal('failed-precondition', 'deletionPending', `${uid} has a pending deletion.`);
  }
  if (!user && !(await getAuth().getUser(uid).catch(ignoreMissingAccount))) {
    throw createRefusal('unauthenticated', 'accountDeleted', `The account ${uid} is deleted.`);
  }
  return user;
}
