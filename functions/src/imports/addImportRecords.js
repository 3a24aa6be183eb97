import { createHash } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { assertArgument, parseText } from '../common/arguments.js';
import { createRefusal, defineCallable } from '../common/callable.js';
import { firestore, getFamilyRef, getSyncFields } from '../common/firestore.js';
import { FAMILY_COLLECTIONS } from '../domain/collections.js';
import {
  findInvalidField,
  IMPORT_COLLECTIONS,
  isBulkImport,
  MAX_IMPORT_CHUNK_SIZE,
  pickImportFields,
} from '../domain/importRecords.js';
import { readOwnImport } from './importDocuments.js';

const MAX_SOURCE_KEY_LENGTH = 200;
const DOCUMENT_ID_LENGTH = 32;

/** Earlier than any cursor, so no listener matches it. See MAX_LIVE_IMPORT_SIZE. */
const BULK_SYNCED_AT = Timestamp.fromMillis(-1000);

function parseRecord(record, index) {
  const { collection, sourceKey, fields } = record ?? {};
  const path = `records[${index}]`;
  assertArgument(
    IMPORT_COLLECTIONS.includes(collection),
    `${path}.collection must be one of ${IMPORT_COLLECTIONS.join(', ')}.`,
  );
  const invalidField = findInvalidField(collection, fields ?? {});
  assertArgument(!invalidField, `${path}.fields.${invalidField} is missing or invalid.`);
  const allowedFields = pickImportFields(collection, fields);
  const unknownField = Object.keys(fields).find((name) => !Object.hasOwn(allowedFields, name));
  assertArgument(unknownField === undefined, `${path}.fields.${unknownField} is not allowed.`);
  return {
    collection,
    sourceKey: parseText(`${path}.sourceKey`, sourceKey, MAX_SOURCE_KEY_LENGTH),
    fields: allowedFields,
  };
}

function parseRecords(records) {
  assertArgument(
    Array.isArray(records) && records.length >= 1 && records.length <= MAX_IMPORT_CHUNK_SIZE,
    `records must be an array of 1 to ${MAX_IMPORT_CHUNK_SIZE} items.`,
  );
  const parsedRecords = records.map(parseRecord);
  assertArgument(
    new Set(parsedRecords.map(({ sourceKey }) => sourceKey)).size === records.length,
    'Each of records must have a different sourceKey.',
  );
  return parsedRecords;
}

/** The id depends on neither the importer nor the import, so a row has one document for good. */
function getRecordRef(familyId, childId, { collection, sourceKey }) {
  const hash = createHash('sha256').update(`${childId}/${sourceKey}`).digest('hex');
  return getFamilyRef(familyId).collection(collection).doc(hash.slice(0, DOCUMENT_ID_LENGTH));
}

/** Creates the `records` that have no document yet. Edited records and tombstones stay as they are. */
export const addImportRecords = defineCallable((uid, { familyId, importId, ...data }) => {
  const records = parseRecords(data.records);

  return firestore.runTransaction(async (transaction) => {
    const { importRef, importData } = await readOwnImport(transaction, { familyId, importId, uid });
    if (importData.status !== 'running') {
      throw createRefusal('failed-precondition', 'importComplete', `${importId} is complete.`);
    }

    const { childId } = importData;
    const refs = records.map((record) => getRecordRef(familyId, childId, record));
    const snapshots = await transaction.getAll(...refs, { fieldMask: [] });
    const newRecords = records
      .map((record, index) => ({ ...record, ref: refs[index] }))
      .filter((_record, index) => !snapshots[index].exists);

    for (const { ref, collection, fields } of newRecords) {
      const { ownerField } = FAMILY_COLLECTIONS[collection];
      transaction.create(ref, {
        ...fields,
        ...(ownerField && { [ownerField]: uid }),
        childId,
        importId,
        familyId,
        deleted: false,
        ...getSyncFields(),
        ...(isBulkImport(importData) && { syncedAt: BULK_SYNCED_AT }),
      });
    }
    const addedCount = importData.addedCount + newRecords.length;
    transaction.update(importRef, { addedCount, ...getSyncFields(importData) });
    return { addedCount };
  });
});
