import { listLogAwards, sumDeltas } from './points.js';
import { createSubject } from './subjects.js';

// The ledger is append-only. The entries of one log have its id as `refId` and are ordered by
// `sequence`. A reversal cancels its user's earlier entries whose reason is in `reversedReasons`.

function isSameAward(first, second) {
  return ['userId', 'reason', 'subject'].every((name) => first[name] === second[name]);
}

function subtractAwards(awards, excludedAwards) {
  return awards.filter((award) => !excludedAwards.some((other) => isSameAward(award, other)));
}

function listUnreversedEntries(entries) {
  const reversals = entries.filter(({ reason }) => reason === 'reversal');
  const isReversed = (entry) =>
    reversals.some(
      ({ userId, sequence, reversedReasons }) =>
        userId === entry.userId &&
        sequence > entry.sequence &&
        reversedReasons.includes(entry.reason),
    );
  return entries.filter((entry) => entry.reason !== 'reversal' && !isReversed(entry));
}

export function listUserIds(entries) {
  return [...new Set(entries.map(({ userId }) => userId))];
}

function createReversals(obsoleteEntries, now) {
  return listUserIds(obsoleteEntries).map((userId) => {
    const entries = obsoleteEntries.filter((entry) => entry.userId === userId);
    return {
      userId,
      reason: 'reversal',
      delta: -sumDeltas(entries),
      subject: entries[0].subject,
      // A phone's clock can be ahead, and a reversal must not sort before what it cancels.
      at: Math.max(now, ...entries.map(({ at }) => at + 1)),
      reversedReasons: entries.map(({ reason }) => reason),
    };
  });
}

/** Returns whether two versions of a log earn different awards. Either can be undefined. */
export function haveAwardsChanged(previousLog, log) {
  const [previousAwards, awards] = [previousLog, log].map(listLogAwards);
  return (
    previousAwards.length !== awards.length || subtractAwards(awards, previousAwards).length > 0
  );
}

/**
 * Returns the entries to append so that the ledger matches `log`, a document of `collection` with
 * its `id`. `entries` are the existing ones whose `refId` is that id.
 */
export function listMissingEntries({ collection, log, entries, now }) {
  // Clients choose ids, so a care event and a chore log can have the same one.
  const idPrefix = `${collection}-${log.id}-`;
  const logEntries = entries.filter(({ id }) => id.startsWith(idPrefix));
  const currentEntries = listUnreversedEntries(logEntries);
  const awards = listLogAwards(log);
  const firstSequence = Math.max(0, ...logEntries.map(({ sequence }) => sequence + 1));

  return [
    ...createReversals(subtractAwards(currentEntries, awards), now),
    ...subtractAwards(awards, currentEntries),
  ].map((entry, index) => ({
    ...entry,
    id: idPrefix + (firstSequence + index),
    refId: log.id,
    sequence: firstSequence + index,
  }));
}

export function getRedemptionEntryId(redemptionId) {
  return `rewards-${redemptionId}`;
}

/** The entry keeps the reward's `title`, which its author can later change or delete. */
export function createRedemptionEntry({ redemptionId, userId, reward, at }) {
  return {
    id: getRedemptionEntryId(redemptionId),
    userId,
    reason: 'redeem',
    delta: -reward.cost,
    refId: reward.id,
    subject: createSubject('reward', reward.id),
    title: reward.title,
    at,
  };
}

/** Returns the fields of a `pointBalances` document that a new redemption entry sets. */
export function getRedemptionFields({ title, at }) {
  return { lastRedemption: { title, at } };
}
