import { defineCallable } from '../common/callable.js';
import { firestore, getSyncFields } from '../common/firestore.js';
import { isBulkImport } from '../domain/importRecords.js';
import {
  incrementCacheVersion,
  isInterruptedImportOf,
  readChildImports,
  readOwnImport,
} from './importDocuments.js';

function hasUndeliveredRecords(importData) {
  return importData.status === 'running' && importData.addedCount > 0 && isBulkImport(importData);
}

/**
 * Completes an import, and the other parent's interrupted import of the same file. An import that
 * added nothing becomes a tombstone, which keeps it out of the list. Returns `{ addedCount }`.
 */
export const finishImport = defineCallable((uid, { familyId, importId }) =>
  firestore.runTransaction(async (transaction) => {
    const { family, importData } = await readOwnImport(transaction, { familyId, importId, uid });
    const imports = await readChildImports(transaction, familyId, importData.childId);

    for (const snapshot of imports.filter((item) => isInterruptedImportOf(item, importData))) {
      transaction.update(snapshot.ref, {
        status: 'complete',
        deleted: snapshot.get('addedCount') === 0,
        ...getSyncFields(snapshot.data()),
      });
    }
    // This import may have skipped rows that another, interrupted bulk import had written.
    if (imports.some((snapshot) => hasUndeliveredRecords(snapshot.data()))) {
      incrementCacheVersion(transaction, familyId, family);
    }
    return { addedCount: importData.addedCount };
  }),
);
