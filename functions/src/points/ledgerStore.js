import { FieldValue } from 'firebase-admin/firestore';
import { getFamilyRef, getSyncFields, getUserRef } from '../common/firestore.js';
import { sumDeltas } from '../domain/points.js';

/** A replayed offline queue makes many transactions write one balance. The default is 5. */
export const LEDGER_TRANSACTION_OPTIONS = { maxAttempts: 15 };

export const getEntriesRef = (familyId) => getFamilyRef(familyId).collection('pointEntries');
export const getBalanceRef = (familyId, userId) =>
  getFamilyRef(familyId).collection('pointBalances').doc(userId);

const isWritable = (snapshot) => snapshot.exists && !snapshot.get('isDeleting');

/** Returns the `userIds` whose points can be written without outlasting a deletion in progress. */
export async function readWritableUserIds(transaction, familyId, userIds) {
  const [family, ...users] = await transaction.getAll(
    getFamilyRef(familyId),
    ...userIds.map(getUserRef),
  );
  return isWritable(family) ? users.filter(isWritable).map(({ id }) => id) : [];
}

/** Appends the `entries` of one user and adds them to that user's balance, with `balanceFields`. */
export function appendEntries(transaction, { familyId, userId, entries, balanceFields }) {
  const commonFields = { familyId, deleted: false, ...getSyncFields() };
  for (const { id, ...entry } of entries) {
    transaction.create(getEntriesRef(familyId).doc(id), { ...entry, ...commonFields });
  }
  // Reading the balance would make concurrent transactions abort each other, so both the points
  // and `updatedAt`, which clients only compare, are incremented without a read.
  const balance = {
    ...commonFields,
    ...balanceFields,
    userId,
    points: FieldValue.increment(sumDeltas(entries)),
    updatedAt: FieldValue.increment(1),
  };
  transaction.set(getBalanceRef(familyId, userId), balance, { merge: true });
}
