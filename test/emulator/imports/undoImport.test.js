import { adminFirestore, getAdminCollection, readServerDocuments } from '../../../dev/seed/admin';
import { closeClients } from '../../support/emulatorClients';
import { seedTestFamily } from '../../support/seedTestFamily';
import {
  BOTTLE_LINE,
  createImportClient,
  EVERY_KIND_LINES,
  readImportedRecords,
  toRequestRecords,
} from './importClient';

afterEach(closeClients);

async function importAsMio(lines = EVERY_KIND_LINES) {
  const family = await seedTestFamily();
  const [mio, ken] = await Promise.all(
    family.parentIds.map((uid) => createImportClient(family, uid)),
  );
  const { importId } = await mio.importLines(lines);
  const familyRef = adminFirestore.doc(`families/${family.id}`);
  return {
    family,
    familyRef,
    mio,
    ken,
    importId,
    readCacheVersion: async () => (await familyRef.get()).get('cacheVersion'),
    markAsUndoing: () =>
      familyRef.collection('imports').doc(importId).update({ status: 'undoing' }),
  };
}

test('undo deletes the records and the import, and raises cacheVersion', async () => {
  const { family, mio, importId, readCacheVersion } = await importAsMio();
  await mio.undoImport(importId);
  expect(await readImportedRecords(family)).toEqual([]);
  expect(await readServerDocuments(family.id, 'imports')).toEqual([]);
  expect(await readCacheVersion()).toBe(2);
});

test('undo deletes more records than one page holds', async () => {
  const lines = Array.from({ length: 300 }, () => '09:00   体温 36.8°C');
  const { family, mio, importId } = await importAsMio(lines);
  await mio.undoImport(importId);
  expect(await readImportedRecords(family)).toEqual([]);
});

test("undo keeps another import's records", async () => {
  const { family, mio, ken, importId } = await importAsMio([BOTTLE_LINE]);
  await ken.importLines(EVERY_KIND_LINES);
  await mio.undoImport(importId);
  expect(await readImportedRecords(family)).toHaveLength(3);
});

test('undo deletes a photo that was added to an imported memory', async () => {
  const { family, mio, importId } = await importAsMio();
  const [{ id }] = await readServerDocuments(family.id, 'memories');
  await getAdminCollection(family.id, 'photos').doc('added').set({ jpegBase64: 'AAAA' });
  await getAdminCollection(family.id, 'memories').doc(id).update({ photoUri: 'photos/added' });
  await mio.undoImport(importId);
  expect(await readServerDocuments(family.id, 'photos')).toEqual([]);
});

test('a repeated undo succeeds without raising cacheVersion again', async () => {
  const { mio, importId, readCacheVersion } = await importAsMio();
  await mio.undoImport(importId);
  await mio.undoImport(importId);
  expect(await readCacheVersion()).toBe(2);
});

test('an interrupted undo finishes when retried', async () => {
  const { family, mio, importId, markAsUndoing, readCacheVersion } = await importAsMio();
  await markAsUndoing();
  await mio.undoImport(importId);
  expect([await readImportedRecords(family), await readCacheVersion()]).toEqual([[], 2]);
});

test('an interrupted undo blocks a new import for the child', async () => {
  const { ken, markAsUndoing } = await importAsMio();
  await markAsUndoing();
  await expect(ken.startImport()).rejects.toMatchObject({ details: { reason: 'undoUnfinished' } });
});

test('a chunk that arrives after the undo is refused', async () => {
  const { mio } = await importAsMio();
  const importId = await mio.startImport();
  await mio.undoImport(importId);
  await expect(
    mio.call('addImportRecords', { importId, records: toRequestRecords([BOTTLE_LINE]) }),
  ).rejects.toMatchObject({ details: { reason: 'importUndone' } });
});

test('the partner cannot undo while the importer is a member', async () => {
  const { family, ken, importId } = await importAsMio();
  await expect(ken.undoImport(importId)).rejects.toMatchObject({
    details: { reason: 'notImporter' },
  });
  expect(await readImportedRecords(family)).toHaveLength(4);
});

test('the partner can undo once the importer has left', async () => {
  const { family, familyRef, ken, importId } = await importAsMio();
  await familyRef.update({ memberIds: [family.kenId] });
  await ken.undoImport(importId);
  expect(await readImportedRecords(family)).toEqual([]);
});

test('after an undo the partner imports the file again, deleted records included', async () => {
  const { family, mio, ken, importId } = await importAsMio([BOTTLE_LINE]);
  const [{ id }] = await readImportedRecords(family);
  await getAdminCollection(family.id, 'careEvents').doc(id).update({ deleted: true });
  await mio.undoImport(importId);

  await ken.importLines([BOTTLE_LINE]);
  expect(await readImportedRecords(family)).toMatchObject([
    { loggerId: family.kenId, deleted: false },
  ]);
});
