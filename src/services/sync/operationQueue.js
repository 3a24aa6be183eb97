import { SCHEMA_VERSION } from '../../constants/sync';
import { OPERATION_KINDS } from './operations';
import { createRetryTimer } from './retryTimer';

export const QUEUE_KEY_PREFIX = 'queue/';

const getStorageKey = (operation) => QUEUE_KEY_PREFIX + operation.id;

function isReadableOperation(value) {
  return (
    value?.schemaVersion === SCHEMA_VERSION &&
    OPERATION_KINDS.includes(value.kind) &&
    Number.isInteger(value.sequence) &&
    Array.isArray(value.partitionKeys)
  );
}

/** The unsent operations, in order, each under its own storage key. */
export function createOperationQueue({ storage, onChange, onStorageError }) {
  let operations = [];
  let unreadableKeys = [];
  const unsavedOperations = new Set();
  const retryTimer = createRetryTimer(saveOperations);

  async function saveOperations() {
    const batch = [...unsavedOperations];
    if (batch.length === 0) {
      return;
    }
    try {
      await storage.writeEntries(batch.map((item) => [getStorageKey(item), JSON.stringify(item)]));
      batch.forEach((operation) => unsavedOperations.delete(operation));
    } catch (error) {
      retryTimer.schedule();
      onStorageError(error);
    }
  }

  return {
    getOperations: () => operations,
    getUnreadableCount: () => unreadableKeys.length,

    /** Reads the stored operations. An unreadable entry stays in storage and is counted. */
    async open(storedKeys) {
      const keys = storedKeys.filter((key) => key.startsWith(QUEUE_KEY_PREFIX));
      const values = await Promise.all(keys.map((key) => storage.readJson(key).catch(() => null)));
      operations = values.filter(isReadableOperation).sort((a, b) => a.sequence - b.sequence);
      unreadableKeys = keys.filter((_key, index) => !isReadableOperation(values[index]));
    },

    /**
     * Adds an operation synchronously, and resolves after the attempt to store it. An operation
     * whose write fails stays in memory and is written again later.
     */
    add(fields) {
      const sequence = (operations.at(-1)?.sequence ?? 0) + 1;
      const operation = { ...fields, sequence, schemaVersion: SCHEMA_VERSION };
      operations = [...operations, operation];
      unsavedOperations.add(operation);
      onChange();
      return saveOperations();
    },

    /** Removes from storage first, so a restart cannot replay an operation after its successor. */
    async remove(removedOperations) {
      removedOperations.forEach((operation) => unsavedOperations.delete(operation));
      await storage.removeKeys(removedOperations.map(getStorageKey));
      operations = operations.filter((operation) => !removedOperations.includes(operation));
      onChange();
    },

    close() {
      unsavedOperations.clear();
      retryTimer.reset();
    },

    async removeUnreadable() {
      await storage.removeKeys(unreadableKeys);
      unreadableKeys = [];
      onChange();
    },
  };
}
