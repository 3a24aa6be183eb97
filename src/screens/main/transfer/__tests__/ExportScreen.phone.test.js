import { fireEvent, screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { buildCareEvent } from '../../../../../test/support/factories';
import {
  advanceTime,
  applyChange,
  NOW,
  openRoute,
  press,
  renderApp,
} from '../../../../../test/support/renderApp';
import { DAY_MS, HOUR_MS } from '../../../../constants/time';
import { LISTENED_COLLECTIONS } from '../../../../services/sync/syncedCollections';

const NOTE = '<b>37.5</b> & =1+1';

function buildRecords({ mioId, kenId }) {
  const sleep = { type: 'sleep', startAt: NOW - 2 * HOUR_MS, endAt: NOW - HOUR_MS, note: '=1+1' };
  const bottle = { type: 'bottle', startAt: NOW - 400 * DAY_MS, amountMl: 120, note: NOTE };
  return {
    careEvents: [
      buildCareEvent({ id: 'recent', loggerId: mioId, ...sleep }),
      buildCareEvent({ id: 'old', loggerId: 'former', ...bottle }),
      { id: 'removed', loggerId: mioId, startAt: NOW - HOUR_MS, deleted: true },
    ],
    choreLogs: [
      {
        choreTypeId: 'laundry',
        assigneeId: kenId,
        loggerId: mioId,
        at: NOW - HOUR_MS,
        utcOffsetMinutes: 540,
        minutes: 20,
      },
    ],
  };
}

function buildPhotoRecords(photoCount) {
  return ({ mioId: createdBy }) => {
    const ids = Array.from({ length: photoCount }, (_, index) => `photo-${100 + index}`);
    const memory = { childId: 'hana', createdBy, kind: 'first', date: '2025-06-01', text: 'Smile' };
    return {
      memories: ids.map((id) => ({ ...memory, id: `of-${id}`, photoUri: `photos/${id}` })),
      photos: ids.map((id) => ({ id, createdBy, jpegBase64: 'AAAA' })),
    };
  };
}

async function openExport(options) {
  const app = await renderApp({ records: buildRecords, ...options });
  const { shareText } = app.services.sharing;
  await openRoute('Export');
  const getSharedFile = () => shareText.mock.calls.at(-1)[0];
  return { ...app, shareText, getSharedFile, getArchive: () => JSON.parse(getSharedFile().text) };
}

const parseCsv = ({ text }) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
const listIds = (records) => records.map(({ id }) => id);

describe('the JSON file', () => {
  test('has a version, every collection and the whole history without tombstones', async () => {
    const { getArchive, getSharedFile } = await openExport();
    await press(/^All records/);

    const { collections, ...properties } = getArchive();
    expect(getSharedFile().fileName).toBe('Futaba-records-2025-06-10.json');
    expect(properties).toMatchObject({ format: 'futaba', formatVersion: 1, isComplete: true });
    expect(Object.keys(collections)).toEqual(LISTENED_COLLECTIONS);
    expect(listIds(collections.careEvents)).toEqual(['old', 'recent']);
  });

  test('has the members, and neither push tokens nor the family code', async () => {
    const { server, family, getSharedFile, getArchive } = await openExport();
    await applyChange(() => server.update('users', family.kenId, { pushToken: 'push-token' }));
    await press(/^All records/);

    expect(getArchive().members).toMatchObject([{ displayName: 'Mio' }, { displayName: 'Ken' }]);
    expect(getSharedFile().text).not.toMatch(new RegExp(`push-token|${family.code}`));
  });

  test('has a record that was logged offline', async () => {
    const { setEnvironment, getArchive } = await openExport();
    await setEnvironment({ isConnected: false });
    await press('Back');
    await press(/^Log diaper/);
    await openRoute('Export');
    await press(/^All records/);

    expect(screen.getByText(/Your unsent records are included/)).toBeOnTheScreen();
    expect(getArchive().collections.careEvents.at(-1)).toMatchObject({
      type: 'diaper',
      syncStatus: 'pending',
    });
  });

  test('holds 12 months, and a second file the rest', async () => {
    const ids = Array.from({ length: 14 }, (_, index) => `event-${10 + index}`);
    const records = ({ mioId: loggerId }) => ({
      careEvents: ids.map((id, index) =>
        buildCareEvent({ id, loggerId, type: 'bath', startAt: Date.UTC(2024, 4 + index, 5) }),
      ),
    });
    const { getArchive, getSharedFile } = await openExport({ records });
    expect(screen.getByText('May 2024 – April 2025')).toBeOnTheScreen();
    await press(/^All records, 1 of 2/);
    const firstArchive = getArchive();
    await press(/^All records, 2 of 2/);

    expect(getSharedFile().fileName).toBe('Futaba-records-2-2025-06-10.json');
    expect(
      [firstArchive, getArchive()].map(({ collections }) => listIds(collections.careEvents)),
    ).toEqual([ids.slice(0, 12), ids.slice(12)]);
    expect(firstArchive.collections.children).toHaveLength(1);
    expect(getArchive().collections.children).toBeUndefined();
  });

  test('of photos holds 30, and a second file the rest', async () => {
    const { getArchive } = await openExport({ records: buildPhotoRecords(32) });
    expect(screen.getByText(/A full copy is 3 files/)).toBeOnTheScreen();
    await press(/^Photos, 1 of 2/);
    expect(getArchive().collections.photos).toHaveLength(30);

    await press(/^Photos, 2 of 2/);
    expect(getArchive()).toMatchObject({ content: 'photos', part: 2, partCount: 2 });
    expect(listIds(getArchive().collections.photos)).toEqual(['photo-130', 'photo-131']);
  });

  test('is marked in the list once it has been created', async () => {
    await openExport({ records: buildPhotoRecords(1) });
    await press(/^Photos/);
    expect(screen.getByText(/^Created/)).toHaveTextContent('Created · 1 photo from Memories');
  });

  test('is marked as partial when a photo is out of reach', async () => {
    const { setEnvironment, getArchive } = await openExport({ records: buildPhotoRecords(1) });
    await setEnvironment({ isConnected: false });
    await press(/^Photos/);
    await press('Export anyway');
    expect(getArchive()).toMatchObject({ isComplete: false, collections: { photos: [] } });
  });
});

describe('the CSV files', () => {
  test("list care oldest first, with users' text staying text", async () => {
    const { getSharedFile } = await openExport();
    await press(/^Care log/);
    expect(parseCsv(getSharedFile())).toMatchObject([
      { Child: 'Hana', 'Amount (ml)': '120', Note: NOTE, 'Logged by': 'Former member' },
      { Start: '2025-06-10 11:05', Type: 'Sleep', 'Duration (min)': '60', Note: "'=1+1" },
    ]);
  });

  test('list chores in Japanese, after a byte order mark', async () => {
    const { getSharedFile } = await openExport({ preferences: { language: 'ja' } });
    await press(/^家事の記録/);
    expect(getSharedFile().text).toBe(
      '\ufeff日時,家事,時間（分）,担当,記録した人\r\n2025-06-10 12:05,洗濯,20,Ken,Mio\r\n',
    );
  });
});

describe('while older records are downloading', () => {
  const prepare = ({ server }) => {
    server.remote.fetchOlderPage = () => new Promise(() => {});
  };

  test('the screen says so, and Wait shares nothing', async () => {
    const { shareText } = await openExport({ prepare });
    expect(screen.getByText(/Older records are still downloading/)).toBeOnTheScreen();
    await press(/^All records/);
    await press('Wait');
    expect(shareText).not.toHaveBeenCalled();
  });

  test('a file that is exported anyway is named as partial', async () => {
    const { getSharedFile } = await openExport({ prepare });
    await press(/^Care log/);
    await press('Export anyway');
    expect(getSharedFile().fileName).toBe('Futaba-care-2025-06-10-partial.csv');
  });

  test('a partial file is not marked as created', async () => {
    await openExport({ prepare });
    await press(/^All records/);
    await press('Export anyway');
    expect(screen.getByRole('button', { name: /^All records/ })).not.toHaveTextContent(/Created/);
  });
});

test('Cancel shares nothing', async () => {
  const { shareText } = await openExport();
  fireEvent.press(screen.getByRole('button', { name: /^All records/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await advanceTime();
  expect(shareText).not.toHaveBeenCalled();
});

test('a failed save is shown', async () => {
  const { shareText } = await openExport();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  shareText.mockRejectedValue(new Error('No space left on device.'));
  await press(/^All records/);
  expect(screen.getByText(/The file couldn’t be saved/)).toBeOnTheScreen();
});
