import { getNextUpdatedAt } from '../../../functions/src/domain/versions';
import { getDocumentPartitionKey, getTimeField } from '../../utils/partitions';
import { getChangedFields, pickFields } from './operations';

/** The write methods of the sync engine. Each takes effect in the store before it returns. */
export function createRecordCommands({ familyId, createId, getNow, findRecord, enqueue }) {
  function enqueueOperation(kind, collection, record, details) {
    const versions = [record, { ...record, ...details.fields }];
    const partitionKeys = versions.map((version) => getDocumentPartitionKey(collection, version));
    enqueue({
      id: createId(),
      kind,
      collection,
      documentId: record.id,
      updatedAt: getNextUpdatedAt(getNow(), findRecord(collection, record.id) ?? record),
      partitionKeys: [...new Set(partitionKeys)],
      ...details,
    });
  }

  /** A record of a time series can also be missing because its month is not loaded. */
  function assertNotDeleted(collection, id) {
    const record = findRecord(collection, id);
    if (record ? record.deleted : !getTimeField(collection)) {
      const error = new Error(`The record ${collection}/${id} has been deleted.`);
      throw Object.assign(error, { details: { reason: 'recordDeleted' } });
    }
  }

  return {
    assertNotDeleted,

    /**
     * Returns the new record. `attachment` is `{ field, path }`: the upload reads that file as
     * base64 into `field` and then removes the file.
     */
    createRecord(collection, values, { id = createId(), attachment } = {}) {
      const fields = { ...values, familyId, deleted: false };
      const record = { id, ...fields };
      enqueueOperation('create', collection, record, { fields, attachment });
      return record;
    },

    /**
     * `record` is the version that the user saw. Only the values that differ from it are sent.
     * Throws if the record has been deleted since, so that a form keeps its input.
     */
    updateRecord(collection, record, values) {
      const fields = getChangedFields(record, values);
      const names = Object.keys(fields);
      if (names.length > 0) {
        assertNotDeleted(collection, record.id);
        const previousFields = pickFields(record, names);
        enqueueOperation('edit', collection, record, { fields, previousFields });
      }
    },

    deleteRecord(collection, record) {
      enqueueOperation('delete', collection, record, {});
    },

    stopSleep(sleep, { endAt, settleMin = null, difficulty = null }) {
      assertNotDeleted('careEvents', sleep.id);
      enqueueOperation('stopSleep', 'careEvents', sleep, {
        fields: { endAt, settleMin, difficulty },
      });
    },
  };
}
