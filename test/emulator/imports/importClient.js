import { readServerDocuments } from '../../../dev/seed/admin';
import { pickImportFields } from '../../../functions/src/domain/importRecords';
import { parseExportFile } from '../../../src/utils/import/parseExportFile';
import { createClient } from '../../support/emulatorClients';
import { buildPiyoLogText } from '../../support/exportFiles';

// Each care event invokes the points trigger in the emulator, so the files here are small.
export const BOTTLE_LINE = '09:00   ミルク 120ml';
export const EVERY_KIND_LINES = [
  BOTTLE_LINE,
  '10:00   体重 6.1kg',
  '11:00   体温 37.6°C',
  '12:00   できた   寝返り',
];
export const SUMMARY = {
  childId: 'hana',
  source: 'piyolog',
  firstDate: '2025-06-01',
  lastDate: '2025-06-01',
  recordCount: 1,
};

export function toRequestRecords(lines) {
  const { skippedRows: _skippedRows, ...records } = parseExportFile(buildPiyoLogText(lines));
  return Object.entries(records).flatMap(([collection, items]) =>
    items.map((item) => ({
      collection,
      sourceKey: item.sourceKey,
      fields: pickImportFields(collection, item),
    })),
  );
}

/** Returns a client of `family` with the import callables. `accountId` can be null. */
export async function createImportClient(family, accountId) {
  const client = await createClient(accountId);
  const call = (name, data) => client.call(name, { familyId: family.id, ...data });
  const startImport = async (values) =>
    (await call('startImport', { ...SUMMARY, ...values })).importId;

  return {
    firestore: client.firestore,
    call,
    startImport,
    undoImport: (importId) => call('undoImport', { importId }),

    async importLines(lines, values) {
      const records = toRequestRecords(lines);
      const importId = await startImport({ recordCount: records.length, ...values });
      await call('addImportRecords', { importId, records });
      return { importId, ...(await call('finishImport', { importId })) };
    },
  };
}

export async function readImportedRecords(family) {
  const collections = ['careEvents', 'growthEntries', 'illnessEntries', 'memories'];
  const lists = await Promise.all(collections.map((name) => readServerDocuments(family.id, name)));
  return lists.flat();
}
