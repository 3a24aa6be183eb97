import { screen } from '@testing-library/react-native';
import documents from '../../../../test/fixtures/formatVersion1/documents.json';
import storedValues from '../../../../test/fixtures/formatVersion1/storage.json';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { renderApp } from '../../../../test/support/renderApp';
import { getSyncEngine } from '../familySession';

// The fixtures are what release 1.0 stores. A format change needs a migration, not new fixtures.

const FAMILY = { id: 'family', parentIds: ['mio', 'ken'], documents };

const EVENTS_AFTER_QUEUE = [
  { id: 'bottle', amountMl: 120 },
  { id: 'diaper' },
  { id: 'old-bath' },
  { id: 'sleep', endAt: expect.any(Number), settleMin: 10 },
];

const sortById = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));
const readEvents = async () => sortById((await getSyncEngine().readRange('careEvents')).records);

function renderStoredApp({ isConnected }) {
  const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  return renderApp({
    family: FAMILY,
    storage: createMemoryStorage(entries),
    environment: { isConnected },
  });
}

test('the documents open on a new phone', async () => {
  await renderApp({ family: FAMILY });
  expect(screen.getByRole('button', { name: 'Hana, switch child' })).toBeOnTheScreen();
  expect(await readEvents()).toEqual(sortById(documents.careEvents));
});

test('the cache and the queue open offline', async () => {
  await renderStoredApp({ isConnected: false });
  expect(screen.getByRole('button', { name: 'Hana, switch child' })).toBeOnTheScreen();
  expect(await readEvents()).toMatchObject(EVENTS_AFTER_QUEUE);
});

test('the queue is sent', async () => {
  const { server } = await renderStoredApp({ isConnected: true });
  const liveEvents = server.list('careEvents').filter(({ deleted }) => !deleted);
  expect(sortById(liveEvents)).toMatchObject(EVENTS_AFTER_QUEUE);
});
