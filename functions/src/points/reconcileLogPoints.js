import { firestore, getFamilyRef, toDocument } from '../common/firestore.js';
import { listMissingEntries, listUserIds } from '../domain/ledger.js';
import {
  appendEntries,
  getEntriesRef,
  LEDGER_TRANSACTION_OPTIONS,
  readWritableUserIds,
} from './ledgerStore.js';

async function readMissingEntries(transaction, { familyId, collection, logId }) {
  const log = await transaction.get(getFamilyRef(familyId).collection(collection).doc(logId));
  if (!log.exists) {
    return [];
  }
  const { docs } = await transaction.get(getEntriesRef(familyId).where('refId', '==', logId));
  const entries = docs.map(toDocument);
  return listMissingEntries({ collection, log: toDocument(log), entries, now: Date.now() });
}

/**
 * Makes the ledger and the balances match the log's current state. It uses no event data, so
 * repeated and reordered calls have the same result.
 */
export function reconcileLogPoints({ familyId, collection, logId }) {
  return firestore.runTransaction(async (transaction) => {
    const missingEntries = await readMissingEntries(transaction, { familyId, collection, logId });
    if (missingEntries.length === 0) {
      return;
    }
    const userIds = await readWritableUserIds(transaction, familyId, listUserIds(missingEntries));
    for (const userId of userIds) {
      const entries = missingEntries.filter((entry) => entry.userId === userId);
      appendEntries(transaction, { familyId, userId, entries });
    }
  }, LEDGER_TRANSACTION_OPTIONS);
}
