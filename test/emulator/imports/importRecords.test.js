import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { adminFirestore, getAdminCollection, readServerDocuments } from '../../../dev/seed/admin';
import { MAX_LIVE_IMPORT_SIZE } from '../../../functions/src/domain/importRecords';
import { closeClients } from '../../support/emulatorClients';
import { buildTestChild, createAccountId } from '../../support/factories';
import { seedTestFamily } from '../../support/seedTestFamily';
import {
  BOTTLE_LINE,
  createImportClient,
  EVERY_KIND_LINES,
  readImportedRecords,
  SUMMARY,
  toRequestRecords,
} from './importClient';

afterEach(closeClients);

async function createParents(options) {
  const family = await seedTestFamily(options);
  const [mio, ken] = await Promise.all(
    family.parentIds.map((uid) => createImportClient(family, uid)),
  );
  return { family, mio, ken };
}

const getRef = (client, family, path) => doc(client.firestore, `families/${family.id}/${path}`);
const getNextVersion = ({ updatedAt }) => ({
  updatedAt: updatedAt + 1,
  syncedAt: serverTimestamp(),
});
const expectRefusal = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ details: { reason } });

test('records get the child, the importer as their owner and the importId', async () => {
  const { family, mio } = await createParents();
  const { importId, addedCount } = await mio.importLines(EVERY_KIND_LINES);

  const common = { childId: 'hana', importId, familyId: family.id, deleted: false };
  expect(addedCount).toBe(4);
  expect(await readImportedRecords(family)).toMatchObject([
    { ...common, loggerId: family.mioId, amountMl: 120 },
    { ...common, weightKg: 6.1 },
    { ...common, tempC: 37.6 },
    { ...common, createdBy: family.mioId, text: '寝返り' },
  ]);
  expect(await readServerDocuments(family.id, 'imports')).toMatchObject([
    { id: importId, createdBy: family.mioId, status: 'complete', addedCount: 4, deleted: false },
  ]);
});

describe('the rules', () => {
  test("accept the importer's update of every imported record", async () => {
    const { family, mio } = await createParents();
    await mio.importLines(EVERY_KIND_LINES);
    for (const collection of ['careEvents', 'growthEntries', 'illnessEntries', 'memories']) {
      const [record] = await readServerDocuments(family.id, collection);
      const ref = getRef(mio, family, `${collection}/${record.id}`);
      await expect(updateDoc(ref, getNextVersion(record))).resolves.toBeUndefined();
    }
  });

  test.each([
    ["the partner's edit of an imported care event", 'ken', { note: 'Changed' }],
    ['the removal of importId', 'mio', { importId: null }],
  ])('deny %s', async (_name, parent, changes) => {
    const { family, ...clients } = await createParents();
    await clients.mio.importLines([BOTTLE_LINE]);
    const [event] = await readImportedRecords(family);
    const ref = getRef(clients[parent], family, `careEvents/${event.id}`);
    await expect(updateDoc(ref, { ...changes, ...getNextVersion(event) })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test("deny a client's write to imports", async () => {
    const { family, mio } = await createParents();
    const write = setDoc(getRef(mio, family, 'imports/own'), { createdBy: family.mioId });
    await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('importing again', () => {
  test.each(['mio', 'ken'])('as %s changes nothing and lists no second import', async (parent) => {
    const { family, ...clients } = await createParents();
    await clients.mio.importLines(EVERY_KIND_LINES);
    const expectedRecords = await readImportedRecords(family);

    expect(await clients[parent].importLines(EVERY_KIND_LINES)).toMatchObject({ addedCount: 0 });
    expect(await readImportedRecords(family)).toEqual(expectedRecords);
    const imports = await readServerDocuments(family.id, 'imports');
    expect(imports.filter(({ deleted }) => !deleted)).toHaveLength(1);
  });

  test('from an overlapping export adds only its new rows', async () => {
    const { family, mio, ken } = await createParents();
    await mio.importLines([BOTTLE_LINE]);
    expect(await ken.importLines(EVERY_KIND_LINES)).toMatchObject({ addedCount: 3 });
    expect(await readImportedRecords(family)).toHaveLength(4);
  });

  test.each([{ amountMl: 90 }, { deleted: true }])('keeps the change %j', async (changes) => {
    const { family, mio } = await createParents();
    await mio.importLines([BOTTLE_LINE]);
    const [{ id }] = await readImportedRecords(family);
    await getAdminCollection(family.id, 'careEvents').doc(id).update(changes);

    await mio.importLines([BOTTLE_LINE]);
    expect(await readImportedRecords(family)).toMatchObject([changes]);
  });

  test('at the same time as the partner adds each record once', async () => {
    const { family, mio, ken } = await createParents();
    await Promise.allSettled([mio, ken].map((client) => client.importLines(EVERY_KIND_LINES)));
    expect(await readImportedRecords(family)).toHaveLength(4);
  });

  test('for another child adds the records for that child', async () => {
    const children = [buildTestChild(), buildTestChild({ id: 'sora' })];
    const { mio } = await createParents({ records: { children } });
    await mio.importLines([BOTTLE_LINE]);
    expect(await mio.importLines([BOTTLE_LINE], { childId: 'sora' })).toMatchObject({
      addedCount: 1,
    });
  });
});

describe('an interrupted import', () => {
  async function interruptImport() {
    const parents = await createParents();
    const importId = await parents.mio.startImport({ recordCount: 4 });
    const records = toRequestRecords([BOTTLE_LINE]);
    await parents.mio.call('addImportRecords', { importId, records });
    return { ...parents, importId };
  }

  test('continues under its id', async () => {
    const { mio, importId } = await interruptImport();
    expect(await mio.importLines(EVERY_KIND_LINES)).toEqual({ importId, addedCount: 4 });
  });

  test('is complete once the partner has imported the same file', async () => {
    const { family, ken } = await interruptImport();
    await ken.importLines(EVERY_KIND_LINES);
    const imports = await readServerDocuments(family.id, 'imports');
    expect(imports.map(({ status }) => status)).toEqual(['complete', 'complete']);
  });

  test.each(['addImportRecords', 'finishImport'])("refuses the partner's %s", async (name) => {
    const { ken, importId } = await interruptImport();
    const records = toRequestRecords(EVERY_KIND_LINES);
    await expectRefusal(ken.call(name, { importId, records }), 'notImporter');
  });
});

describe('delivery to the phones', () => {
  const BULK = { recordCount: MAX_LIVE_IMPORT_SIZE + 1 };
  const readCacheVersion = async ({ id }) =>
    (await adminFirestore.doc(`families/${id}`).get()).get('cacheVersion');

  test("a bulk import is outside a new family's listener query, and raises cacheVersion once", async () => {
    const { family, mio } = await createParents();
    const { importId } = await mio.importLines([BOTTLE_LINE], BULK);
    await mio.call('finishImport', { importId });

    const events = getAdminCollection(family.id, 'careEvents');
    const { size } = await events.where('syncedAt', '>=', new Date(0)).get();
    expect([size, await readCacheVersion(family)]).toEqual([0, 2]);
  });

  test('an interrupted bulk import is delivered when any later import finishes', async () => {
    const { family, mio, ken } = await createParents();
    const importId = await mio.startImport(BULK);
    await mio.call('addImportRecords', { importId, records: toRequestRecords([BOTTLE_LINE]) });
    await ken.importLines([BOTTLE_LINE]);
    expect(await readCacheVersion(family)).toBe(2);
  });

  test.each([
    ['is small', [BOTTLE_LINE, '10:00   お風呂'], {}],
    ['adds nothing', [BOTTLE_LINE], BULK],
  ])('cacheVersion stays when the import %s', async (_name, lines, values) => {
    const { family, mio } = await createParents();
    await mio.importLines([BOTTLE_LINE]);
    await mio.importLines(lines, values);
    expect(await readCacheVersion(family)).toBe(1);
  });
});

test('a complete import takes no more records', async () => {
  const { mio } = await createParents();
  const { importId } = await mio.importLines([BOTTLE_LINE]);
  const records = toRequestRecords(EVERY_KIND_LINES);
  await expectRefusal(mio.call('addImportRecords', { importId, records }), 'importComplete');
});

describe.each(['startImport', 'addImportRecords', 'finishImport', 'undoImport'])('%s', (name) => {
  async function callAs(getAccountId) {
    const { family, mio } = await createParents();
    const data = { ...SUMMARY, importId: await mio.startImport() };
    const client = await createImportClient(family, await getAccountId(family));
    return client.call(name, { ...data, records: toRequestRecords([BOTTLE_LINE]) });
  }

  test('refuses a signed-out user', async () => {
    await expect(callAs(() => null)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });

  test('refuses a user of another family', async () => {
    await expectRefusal(callAs(createAccountId), 'notMember');
  });

  test('refuses the importer after leaving', async () => {
    async function removeImporter({ id, mioId, kenId }) {
      await adminFirestore.doc(`families/${id}`).update({ memberIds: [kenId] });
      return mioId;
    }
    await expectRefusal(callAs(removeImporter), 'notMember');
  });
});

describe('bad input', () => {
  const [BOTTLE, GROWTH, ILLNESS, MEMORY] = toRequestRecords(EVERY_KIND_LINES);
  const change = (record, fields) => [{ ...record, fields: { ...record.fields, ...fields } }];
  const INVALID_ARGUMENT = { code: 'functions/invalid-argument' };

  test.each([
    { childId: 'a/b' },
    { source: 'other' },
    { firstDate: '2025-06-02' },
    { lastDate: 'today' },
    { recordCount: 0 },
  ])('startImport refuses %j', async (values) => {
    const { mio } = await createParents();
    await expect(mio.startImport(values)).rejects.toMatchObject(INVALID_ARGUMENT);
  });

  test('startImport refuses a child of no such id', async () => {
    const { mio } = await createParents();
    await expectRefusal(mio.startImport({ childId: 'nobody' }), 'importChildMissing');
  });

  test.each(['finishImport', 'undoImport'])('%s refuses a path as importId', async (name) => {
    const { mio } = await createParents();
    await expect(mio.call(name, { importId: 'a/b' })).rejects.toMatchObject(INVALID_ARGUMENT);
  });

  test.each([
    ['no records', []],
    ['a null record', [null]],
    ['401 records', Array.from({ length: 401 }, (_, key) => ({ ...BOTTLE, sourceKey: `${key}` }))],
    ['a repeated key', [BOTTLE, BOTTLE]],
    ['a missing key', [{ ...BOTTLE, sourceKey: null }]],
    ['another collection', [{ ...BOTTLE, collection: 'pointEntries' }]],
    ['missing fields', [{ ...BOTTLE, fields: { type: 'bottle' } }]],
    ['an owner', change(BOTTLE, { loggerId: 'partner' })],
    ['an unknown type', change(BOTTLE, { type: 'party' })],
    ['an amount out of range', change(BOTTLE, { amountMl: 1001 })],
    ['a fractional amount', change(BOTTLE, { amountMl: 1.5 })],
    ['a running sleep', change(BOTTLE, { type: 'sleep' })],
    ['an end before the start', change(BOTTLE, { endAt: BOTTLE.fields.startAt - 1 })],
    ['a long note', change(BOTTLE, { note: 'a'.repeat(1001) })],
    ['a number among foods', change(BOTTLE, { foods: [1] })],
    ['growth without a value', change(GROWTH, { weightKg: null })],
    ['a temperature as text', change(ILLNESS, { tempC: '37' })],
    ['a photo reference', change(MEMORY, { photoUri: 'photos/other' })],
    ['one bad record among good ones', [GROWTH, ...change(MEMORY, { text: '' })]],
  ])('addImportRecords refuses %s and writes nothing', async (_name, records) => {
    const { family, mio } = await createParents();
    const request = mio.call('addImportRecords', { importId: await mio.startImport(), records });
    await expect(request).rejects.toMatchObject(INVALID_ARGUMENT);
    expect(await readImportedRecords(family)).toEqual([]);
  });
});
