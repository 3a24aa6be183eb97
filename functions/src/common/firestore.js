import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { getNextUpdatedAt } from '../domain/versions.js';

export const firestore = getFirestore(initializeApp());

export const getUserRef = (uid) => firestore.collection('users').doc(uid);
export const getFamilyRef = (familyId) => firestore.collection('families').doc(familyId);
export const getFamilyCodeRef = (code) => firestore.collection('familyCodes').doc(code);
export const getJoinAttemptsRef = (uid) => firestore.collection('joinAttempts').doc(uid);

/** Returns the data of `snapshot` with its id, and without `syncedAt`. */
export function toDocument(snapshot) {
  const { syncedAt: _syncedAt, ...fields } = snapshot.data();
  return { id: snapshot.id, ...fields };
}

/** Returns the fields that every write needs for clients to pick it up. */
export function getSyncFields(previousDocument, changedAt = Date.now()) {
  return {
    updatedAt: getNextUpdatedAt(changedAt, previousDocument),
    syncedAt: FieldValue.serverTimestamp(),
  };
}
