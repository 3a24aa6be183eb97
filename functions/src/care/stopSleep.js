import { isDeepStrictEqual } from 'node:util';
import { HttpsError } from 'firebase-functions/v2/https';
import { assertArgument, assertDocumentId, assertInteger } from '../common/arguments.js';
import { defineCallable } from '../common/callable.js';
import { firestore, getFamilyRef, getSyncFields, toDocument } from '../common/firestore.js';
import { readFamilyAsMember } from '../common/membership.js';
import { RANGES } from '../domain/limits.js';
import { mergeSleepStop, SETTLE_DIFFICULTIES } from '../domain/sleepStop.js';

const INSTANT_RANGE = { min: 0, max: Number.MAX_SAFE_INTEGER };

function parseStop({ endAt, settleMin = null, difficulty = null }) {
  assertInteger('endAt', endAt, INSTANT_RANGE);
  if (settleMin !== null) {
    assertInteger('settleMin', settleMin, RANGES.settleMin);
  }
  assertArgument(
    difficulty === null || SETTLE_DIFFICULTIES.includes(difficulty),
    `difficulty must be null or one of ${SETTLE_DIFFICULTIES.join(', ')}.`,
  );
  return { endAt, settleMin, difficulty };
}

/**
 * Ends either parent's sleep record, and returns the resulting document. `updatedAt` is when the
 * parent stopped it, so that a stop that was queued offline does not override a later edit.
 */
export const stopSleep = defineCallable((uid, data) => {
  const { familyId, eventId, updatedAt = Date.now() } = data;
  assertDocumentId('eventId', eventId);
  assertInteger('updatedAt', updatedAt, INSTANT_RANGE);
  const stop = parseStop(data);

  return firestore.runTransaction(async (transaction) => {
    await readFamilyAsMember(transaction, familyId, uid);
    const eventRef = getFamilyRef(familyId).collection('careEvents').doc(eventId);
    const snapshot = await transaction.get(eventRef);
    if (!snapshot.exists) {
      throw new HttpsError('not-found', `No care event has the id ${eventId}.`);
    }
    const event = toDocument(snapshot);
    if (event.deleted) {
      return event;
    }
    assertArgument(event.type === 'sleep', `eventId ${eventId} must refer to a sleep.`);

    const changes = mergeSleepStop(event, stop);
    // A higher updatedAt without a change would make an offline edit lose a conflict.
    if (isDeepStrictEqual({ ...event, ...changes }, event)) {
      return event;
    }
    const syncFields = getSyncFields(event, Math.min(updatedAt, Date.now()));
    transaction.update(eventRef, { ...changes, ...syncFields });
    return { ...event, ...changes, updatedAt: syncFields.updatedAt };
  });
});
