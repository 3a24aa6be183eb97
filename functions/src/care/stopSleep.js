import { isDeepStrictEqual } from 'node:util';
import { HttpsError } from 'firebase-functions/v2/https';
import { assertArgument, assertDocumentId, assertInteger } from '../common/arguments.js';
import { defineCallable } from '../common/callable.js';
import { firestore, getFamilyRef, getSyncFields } from '../common/firestore.js';
import { readFamilyAsMember } from '../common/membership.js';
import { RANGES } from '../domain/limits.js';
import { mergeSleepStop, SETTLE_DIFFICULTIES } from '../domain/sleepStop.js';

function parseStop({ endAt, settleMin = null, difficulty = null }) {
  assertInteger('endAt', endAt, { min: 0, max: Number.MAX_SAFE_INTEGER });
  if (settleMin !== null) {
    assertInteger('settleMin', settleMin, RANGES.settleMin);
  }
  assertArgument(
    difficulty === null || SETTLE_DIFFICULTIES.includes(difficulty),
    `difficulty must be null or one of ${SETTLE_DIFFICULTIES.join(', ')}.`,
  );
  return { endAt, settleMin, difficulty };
}

/** Ends either parent's sleep record, and returns the resulting document. */
export const stopSleep = defineCallable((uid, { familyId, eventId, ...data }) => {
  assertDocumentId('eventId', eventId);
  const stop = parseStop(data);

  return firestore.runTransaction(async (transaction) => {
    await readFamilyAsMember(transaction, familyId, uid);
    const eventRef = getFamilyRef(familyId).collection('careEvents').doc(eventId);
    const snapshot = await transaction.get(eventRef);
    if (!snapshot.exists) {
      throw new HttpsError('not-found', `No care event has the id ${eventId}.`);
    }
    const { syncedAt: _syncedAt, ...event } = snapshot.data();
    if (event.deleted) {
      return { id: eventId, ...event };
    }
    assertArgument(event.type === 'sleep', `eventId ${eventId} must refer to a sleep.`);

    const changes = mergeSleepStop(event, stop);
    // A higher updatedAt without a change would make an offline edit lose a conflict.
    if (isDeepStrictEqual({ ...event, ...changes }, event)) {
      return { id: eventId, ...event };
    }
    const syncFields = getSyncFields(event);
    transaction.update(eventRef, { ...changes, ...syncFields });
    return { id: eventId, ...event, ...changes, updatedAt: syncFields.updatedAt };
  });
});
