import { DAY_MS } from '../../../src/constants/time';
import { closeClients, createClient } from '../../support/emulatorClients';
import { seedTestFamily } from '../../support/seedTestFamily';

/** The SDK sends 10 writes at a time, so the last one is still pending when a query returns. */
const CREATE_COUNT = 60;

const ENTRY = {
  childId: 'hana',
  date: '2025-06-10',
  heightCm: 60,
  weightKg: null,
  headCm: null,
  importId: null,
};

afterEach(closeClients);

/** Starts sending creates. The last one repeats a create that the server already has. */
async function startUpload() {
  const family = await seedTestFamily({ records: { growthEntries: [{ id: 'sent', ...ENTRY }] } });
  const remote = (await createClient(family.mioId)).backend.createRemote(family.id);
  const sendCreate = (documentId) =>
    remote.sendOperation({
      kind: 'create',
      collection: 'growthEntries',
      documentId,
      fields: { ...ENTRY, familyId: family.id, deleted: false },
      updatedAt: family.documents.growthEntries[0].updatedAt,
    });
  const newIds = Array.from({ length: CREATE_COUNT }, (_, index) => `new-${index}`);
  return { remote, upload: Promise.all([...newIds, 'sent'].map(sendCreate)) };
}

test('a pending create does not reset the cursor to the start of the history', async () => {
  const { remote, upload } = await startUpload();
  const cursor = await remote.fetchCursor('growthEntries');
  await upload;
  expect(cursor).toBeGreaterThan(Date.now() - DAY_MS);
});

test("a replayed create does not hide the server's document from a download", async () => {
  const { remote, upload } = await startUpload();
  const documents = await remote.fetchDocuments('growthEntries', null);
  await upload;
  expect(documents.map(({ id }) => id)).toContain('sent');
});
