import { assertArgument, assertDocumentId, assertInteger } from '../common/arguments.js';
import { createRefusal, defineCallable } from '../common/callable.js';
import { firestore, getFamilyRef, getSyncFields } from '../common/firestore.js';
import { readFamilyAsMember } from '../common/membership.js';
import { IMPORT_SOURCES, isDateString } from '../domain/importRecords.js';
import { getImportsRef, isInterruptedImportOf, readChildImports } from './importDocuments.js';

const RECORD_COUNT_RANGE = { min: 1, max: 1_000_000 };

function parseSummary({ childId, source, firstDate, lastDate, recordCount }) {
  assertDocumentId('childId', childId);
  assertArgument(
    IMPORT_SOURCES.includes(source),
    `source must be one of ${IMPORT_SOURCES.join(', ')}.`,
  );
  assertArgument(
    isDateString(firstDate) && isDateString(lastDate) && firstDate <= lastDate,
    'firstDate and lastDate must be yyyy-MM-dd dates in ascending order.',
  );
  assertInteger('recordCount', recordCount, RECORD_COUNT_RANGE);
  return { childId, source, firstDate, lastDate, recordCount };
}

/** Returns the id of a new import, or of the caller's interrupted import of the same file. */
export const startImport = defineCallable((uid, { familyId, ...data }) => {
  const summary = parseSummary(data);
  const { childId } = summary;

  return firestore.runTransaction(async (transaction) => {
    await readFamilyAsMember(transaction, familyId, uid);
    const child = await transaction.get(getFamilyRef(familyId).collection('children').doc(childId));
    if (!child.exists) {
      throw createRefusal('not-found', 'importChildMissing', `No child has the id ${childId}.`);
    }

    const imports = await readChildImports(transaction, familyId, childId);
    // The undo would delete records that this import had skipped as already present.
    if (imports.some((snapshot) => snapshot.get('status') === 'undoing')) {
      const message = `An import of child ${childId} has the status undoing.`;
      throw createRefusal('failed-precondition', 'undoUnfinished', message);
    }
    const interrupted = imports.find(
      (snapshot) => snapshot.get('createdBy') === uid && isInterruptedImportOf(snapshot, summary),
    );
    if (interrupted) {
      return { importId: interrupted.id };
    }

    const importRef = getImportsRef(familyId).doc();
    transaction.create(importRef, {
      ...summary,
      status: 'running',
      addedCount: 0,
      createdBy: uid,
      createdAt: Date.now(),
      familyId,
      deleted: false,
      ...getSyncFields(),
    });
    return { importId: importRef.id };
  });
});
