import { assertArgument, assertDocumentId, assertInteger } from '../common/arguments.js';
import { createRefusal, defineCallable } from '../common/callable.js';
import { firestore, getFamilyRef } from '../common/firestore.js';
import { readFamilyAsMember } from '../common/membership.js';
import {
  createRedemptionEntry,
  getRedemptionEntryId,
  getRedemptionFields,
} from '../domain/ledger.js';
import { RANGES } from '../domain/limits.js';
import {
  appendEntries,
  getBalanceRef,
  getEntriesRef,
  LEDGER_TRANSACTION_OPTIONS,
  readWritableUserIds,
} from './ledgerStore.js';

function assertRedeemable({ reward, expectedCost, points }) {
  if (!reward || reward.deleted) {
    throw createRefusal('not-found', 'rewardNotFound', 'No reward has the id rewardId.');
  }
  if (reward.cost !== expectedCost) {
    const message = `The cost is ${reward.cost}, and expectedCost is ${expectedCost}.`;
    throw createRefusal('failed-precondition', 'rewardCostChanged', message);
  }
  if (points < reward.cost) {
    const message = `The balance ${points} is below the cost ${reward.cost}.`;
    throw createRefusal('failed-precondition', 'notEnoughPoints', message);
  }
}

async function applyRedemption(transaction, uid, request) {
  const { familyId, rewardId, redemptionId, expectedCost } = request;
  await readFamilyAsMember(transaction, familyId, uid);
  if ((await readWritableUserIds(transaction, familyId, [uid])).length === 0) {
    throw createRefusal('permission-denied', 'notMember', 'The user or family is being deleted.');
  }

  const [previousEntry, rewardSnapshot, balance] = await transaction.getAll(
    getEntriesRef(familyId).doc(getRedemptionEntryId(redemptionId)),
    getFamilyRef(familyId).collection('rewards').doc(rewardId),
    getBalanceRef(familyId, uid),
  );
  const points = balance.get('points') ?? 0;
  if (previousEntry.exists) {
    assertArgument(
      previousEntry.get('userId') === uid && previousEntry.get('refId') === rewardId,
      `redemptionId ${redemptionId} belongs to another redemption.`,
    );
    return { points };
  }

  const reward = rewardSnapshot.exists && { id: rewardId, ...rewardSnapshot.data() };
  assertRedeemable({ reward, expectedCost, points });
  const entry = createRedemptionEntry({ redemptionId, userId: uid, reward, at: Date.now() });
  const balanceFields = getRedemptionFields(entry);
  appendEntries(transaction, { familyId, userId: uid, entries: [entry], balanceFields });
  return { points: points - reward.cost };
}

/**
 * Spends the caller's points on a reward, and returns the remaining `points`. `expectedCost` is the
 * cost that the caller confirmed. A repeated `redemptionId` spends nothing.
 */
export const redeemReward = defineCallable((uid, request) => {
  assertDocumentId('rewardId', request.rewardId);
  assertDocumentId('redemptionId', request.redemptionId);
  assertInteger('expectedCost', request.expectedCost, RANGES.rewardCost);

  return firestore.runTransaction(
    (transaction) => applyRedemption(transaction, uid, request),
    LEDGER_TRANSACTION_OPTIONS,
  );
});
