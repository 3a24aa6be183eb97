import {
  MAX_IMPORT_CHUNK_SIZE,
  pickImportFields,
  UNDO_TIMEOUT_SECONDS,
} from '../../../functions/src/domain/importRecords';
import { SECOND_MS } from '../../constants/time';
import { callFunction } from '../callableService';

/** Newest first: recent days appear at once, and a chunk touches few of the cache's months. */
function listUploadEntries(records) {
  return Object.entries(records)
    .flatMap(([collection, items]) => items.map((record) => ({ collection, record })))
    .sort((a, b) => (a.record.sourceKey < b.record.sourceKey ? 1 : -1));
}

const toRequestRecord = ({ collection, record }) => ({
  collection,
  sourceKey: record.sourceKey,
  fields: pickImportFields(collection, record),
});

/**
 * Sends the result of `parseInputs` to the server, which skips the records that it already has.
 * Resolves to the number of records added, or to null if `signal` stops it early. A repeated call
 * continues the same import. `onProgress` gets a fraction from 0 to 1.
 */
export async function uploadImport(preview, { childId, signal, onProgress }) {
  const { source, firstDate, lastDate, records } = preview;
  const entries = listUploadEntries(records);
  const recordCount = entries.length;
  const summary = { childId, source, firstDate, lastDate, recordCount };
  const { importId } = await callFunction('startImport', summary);

  for (let index = 0; index < recordCount; index += MAX_IMPORT_CHUNK_SIZE) {
    if (signal.aborted) {
      return null;
    }
    const chunk = entries.slice(index, index + MAX_IMPORT_CHUNK_SIZE);
    await callFunction('addImportRecords', { importId, records: chunk.map(toRequestRecord) });
    onProgress((index + chunk.length) / recordCount);
  }
  const { addedCount } = await callFunction('finishImport', { importId });
  return addedCount;
}

export function undoImport(importId) {
  return callFunction('undoImport', { importId }, { timeout: UNDO_TIMEOUT_SECONDS * SECOND_MS });
}
