import { readServerDocuments } from '../../../dev/seed/admin';
import { closeClients, createClient } from '../../support/emulatorClients';
import { buildCareEvent } from '../../support/factories';
import { seedTestFamily } from '../../support/seedTestFamily';

afterEach(closeClients);

// The network's return and the app's return to the foreground each reset the connection.
test('a pending write is sent after two resets at once', async () => {
  const family = await seedTestFamily();
  const remote = (await createClient(family.mioId)).backend.createRemote(family.id);
  const fields = buildCareEvent({ type: 'diaper', startAt: Date.now(), loggerId: family.mioId });

  await Promise.all([
    remote.sendOperation({
      kind: 'create',
      collection: 'careEvents',
      documentId: 'diaper',
      fields: { ...fields, familyId: family.id, deleted: false },
      updatedAt: Date.now(),
    }),
    remote.resetConnection(),
    remote.resetConnection(),
  ]);

  expect(await readServerDocuments(family.id, 'careEvents')).toMatchObject([{ id: 'diaper' }]);
});
