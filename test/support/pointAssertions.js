import assert from 'node:assert/strict';
import { readServerDocuments } from '../../dev/seed/admin';
import {
  getCreditedUserId,
  getLogPoints,
  LOG_COLLECTIONS,
  sumDeltas,
} from '../../functions/src/domain/points';
import { waitUntil } from './waitUntil';

async function readPoints(familyId, userId) {
  const [entries, balances, ...logLists] = await Promise.all(
    ['pointEntries', 'pointBalances', ...LOG_COLLECTIONS].map((collection) =>
      readServerDocuments(familyId, collection),
    ),
  );
  const ownEntries = entries.filter((entry) => entry.userId === userId);
  const earnedPoints = logLists
    .flat()
    .filter((log) => getCreditedUserId(log) === userId)
    .reduce((total, log) => total + getLogPoints(log), 0);
  return {
    balance: balances.find(({ id }) => id === userId)?.points ?? 0,
    ledger: sumDeltas(ownEntries),
    recomputed: earnedPoints + sumDeltas(ownEntries.filter(({ reason }) => reason === 'redeem')),
  };
}

/**
 * Waits until each parent's balance, ledger total, and points recomputed from the logs minus
 * redemptions all equal `expectedPoints`, which is in the order of `family.parentIds`.
 */
export function waitUntilPointsEqual(family, expectedPoints, timeoutMs = 50_000) {
  const expected = expectedPoints.map((points) => ({
    balance: points,
    ledger: points,
    recomputed: points,
  }));
  return waitUntil(async () => {
    const actual = await Promise.all(family.parentIds.map((uid) => readPoints(family.id, uid)));
    assert.deepEqual(actual, expected);
  }, timeoutMs);
}
