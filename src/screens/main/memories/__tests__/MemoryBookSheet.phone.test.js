import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildCareEvent } from '../../../../../test/support/factories';
import { createFakeJpeg, fakeEncoder } from '../../../../../test/support/fakeImageManipulator';
import {
  buildBookThankYou,
  buildMemory,
  buildPhoto,
} from '../../../../../test/support/memoryFactories';
import {
  advanceTime,
  applyChange,
  NOW,
  openRoute,
  press,
  renderApp,
} from '../../../../../test/support/renderApp';
import { HOUR_MS } from '../../../../constants/time';

jest.mock('expo-image-manipulator', () =>
  require('../../../../../test/support/fakeImageManipulator'),
);

const createTextRecords = ({ mioId }) => ({
  memories: [
    buildMemory({ createdBy: mioId, date: '2025-04-20', text: 'First bath at home' }),
    buildMemory({ createdBy: mioId }),
  ],
});

/** Returns `records` for memories on consecutive days of May, each with a photo by Ken. */
function createPhotoRecords(jpegs) {
  return ({ kenId: createdBy }) => ({
    photos: jpegs.map((jpegBase64, index) => buildPhoto({ id: `${index}`, createdBy, jpegBase64 })),
    memories: jpegs.map((_jpeg, index) =>
      buildMemory({
        createdBy,
        date: `2025-05-${10 + (index % 20)}`,
        text: `Picture ${index}`,
        photoUri: `photos/${index}`,
      }),
    ),
  });
}

const createJpegs = (count, byteCount) =>
  Array(count).fill(createFakeJpeg({ width: 1600, height: 1200, byteCount }));

async function openBook(options) {
  const app = await renderApp(options);
  await openRoute('MemoryBook', { childId: 'hana' });
  const { sharePdf } = app.services.sharing;
  const getHtml = () => sharePdf.mock.lastCall[0].html;
  const getText = () =>
    getHtml()
      .replace(/<style>[^]*?<\/style>|<[^>]*>/g, ' ')
      .replace(/\s+/g, ' ');
  return { ...app, sharePdf, getHtml, getText };
}

function blockDownloads({ server }) {
  const { fetchDocument } = server.remote;
  const barrier = new Promise((resolve) => (server.unblock = resolve));
  server.remote.fetchDocument = (...args) => barrier.then(() => fetchDocument(...args));
}

afterEach(() => jest.restoreAllMocks());

describe('content', () => {
  test('covers the months from the birth by default', async () => {
    const { sharePdf, getText } = await openBook({ records: createTextRecords });
    expect(screen.getByText('3 months · 2 memories · 0 photos')).toBeOnTheScreen();
    await press('Create PDF');

    expect(sharePdf.mock.lastCall[0].fileName).toBe('Hana-Memory_book-2025-04-2025-06.pdf');
    expect(getText()).toMatch(/April 2025 – June 2025.*First bath at home.*First giggle/);
  });

  test('leaves out a month without records', async () => {
    const { getText } = await openBook({ records: createTextRecords });
    await press('Create PDF');
    expect(getText()).not.toContain('May 2025');
  });

  test('holds only the chosen months', async () => {
    const { getText } = await openBook({ records: createTextRecords });
    await press(/^To: /);
    await press('May 2025', 'radio');
    await press('Create PDF');
    expect(getText()).toContain('First bath at home');
    expect(getText()).not.toContain('First giggle');
  });

  test('offers no month before the birth or after today', async () => {
    await openBook();
    await press(/^From: /);
    for (const name of ['March 2025', 'July 2025']) {
      expect(screen.getByRole('radio', { name })).toBeDisabled();
    }
  });

  test('4 bottles since a birth yesterday are 2 a day', async () => {
    const now = Date.parse('2025-06-21T20:00:00+09:00');
    const records = ({ mioId }) => ({
      careEvents: [1, 2, 3, 4].map((hours) =>
        buildCareEvent({ type: 'bottle', loggerId: mioId, startAt: now - hours * HOUR_MS }),
      ),
    });
    const { getText } = await openBook({ now, child: { birthDate: '2025-06-20' }, records });
    await press('Create PDF');
    expect(getText()).toContain('Feeds 2 a day 4 bottles');
  });

  test('credits a former member’s care without a name', async () => {
    const careEvents = [buildCareEvent({ type: 'bath', loggerId: 'former', startAt: NOW })];
    const { getText } = await openBook({ records: { careEvents } });
    await press('Create PDF');
    expect(getText()).toContain('Former member 20 min');
  });

  test('prints 4 thank-you notes a month, or all of them on request', async () => {
    const records = ({ mioId, kenId }) => ({
      thankYous: [1, 2, 3, 4, 5, 6].map((number) =>
        buildBookThankYou({ fromId: mioId, toId: kenId, at: NOW - number, note: `Note ${number}` }),
      ),
    });
    const { getText } = await openBook({ records });
    await press('Create PDF');
    expect(getText()).toContain('6 thank-yous between us');
    expect(getText().match(/Note \d/g)).toHaveLength(4);

    fireEvent(screen.getByLabelText('Print every thank-you note'), 'valueChange', true);
    await press('Create PDF');
    expect(getText().match(/Note \d/g)).toHaveLength(6);
  });

  test('the cover has the chosen photo', async () => {
    const jpegs = [800, 900].map((width) => createFakeJpeg({ width, height: 600 }));
    const { getHtml } = await openBook({ records: createPhotoRecords(jpegs) });
    await press('Picture 0', 'radio');
    await press('Create PDF');
    expect(getHtml().match(/base64,([^"]*)/)[1]).toBe(jpegs[0]);
  });

  test('a range without records gets a message instead of a book', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { sharePdf } = await openBook();
    await press('Create PDF');
    expect(screen.getByText(/Nothing was recorded in these months/)).toBeOnTheScreen();
    expect(sharePdf).not.toHaveBeenCalled();
  });
});

describe('gaps', () => {
  const notUploadedRecords = (ids) => ({ ...createPhotoRecords(createJpegs(2))(ids), photos: [] });

  test('cached photos are printed offline without a question', async () => {
    const { setEnvironment, getHtml } = await openBook({
      records: createPhotoRecords(createJpegs(2)),
    });
    await setEnvironment({ isConnected: false });
    await press('Create PDF');
    expect(getHtml().match(/<img/g)).toHaveLength(3);
  });

  test('missing photos are counted first, and marked in the book', async () => {
    const { getText } = await openBook({ records: notUploadedRecords });
    await press('Create PDF');
    expect(screen.getByText(/^2 photos aren’t on this phone/)).toBeOnTheScreen();

    await press('Create anyway');
    expect(getText()).toMatch(/Picture 0.*The photo was not on this phone/);
  });

  test('declining a book with gaps returns to the options', async () => {
    const { sharePdf } = await openBook({ records: notUploadedRecords });
    await press('Create PDF');
    fireEvent.press(
      within(screen.getByLabelText('Not everything is here yet')).getByText('Cancel'),
    );
    await advanceTime();

    expect(sharePdf).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeEnabled();
  });

  test('a photo that is no JPEG counts as missing', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await openBook({ records: createPhotoRecords(['bm90IGEgSlBFRw==']) });
    await press('Create PDF');
    expect(screen.getByText(/^1 photo isn’t on this phone/)).toBeOnTheScreen();
  });

  test('history that is still downloading is stated first, and marked in the book', async () => {
    const prepare = ({ server }) => {
      server.remote.fetchOlderPage = () => new Promise(() => {});
    };
    const { getText } = await openBook({ records: createTextRecords, prepare });
    await press('Create PDF');
    expect(screen.getByText(/haven’t reached this phone yet/)).toBeOnTheScreen();

    await press('Create anyway');
    expect(getText()).toMatch(/Newborn April 2025 Some records had not reached this phone/);
  });
});

describe('progress and failure', () => {
  const slowOptions = { records: createPhotoRecords(createJpegs(2)), prepare: blockDownloads };

  test('shows the current step until the book is shared', async () => {
    const { server, sharePdf } = await openBook(slowOptions);
    await press('Create PDF');
    expect(screen.getByText('Adding photo 1 of 2')).toBeOnTheScreen();

    await applyChange(server.unblock);
    expect(sharePdf).toHaveBeenCalledTimes(1);
  });

  test.each(['Cancel', 'Close'])('%s stops the export', async (name) => {
    const { server, sharePdf } = await openBook(slowOptions);
    await press('Create PDF');
    await press(name);
    await applyChange(server.unblock);
    expect(sharePdf).not.toHaveBeenCalled();
  });

  test('a print failure is shown, and the export can be repeated', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { sharePdf } = await openBook({ records: createTextRecords });
    sharePdf.mockRejectedValueOnce(new Error('Rendering failed.'));
    await press('Create PDF');
    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();

    await press('Create PDF');
    expect(sharePdf).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/Something went wrong/)).toBeNull();
  });
});

describe('limits', () => {
  test('photos are scaled so that the book stays within Android’s 15.4 MB', async () => {
    jest.replaceProperty(fakeEncoder, 'bytesPerPixel', 0.26);
    const { getHtml } = await openBook({ records: createPhotoRecords(createJpegs(40, 499_000)) });
    await press('Create PDF');
    expect(getHtml().match(/<img/g)).toHaveLength(41);
    expect(Buffer.byteLength(getHtml())).toBeLessThan(15_400_000);
  });

  test('more than 80 photos get a warning', async () => {
    await openBook({ records: createPhotoRecords(createJpegs(81)) });
    expect(screen.getByText(/each prints less sharply/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeEnabled();
  });

  test('more than 400 photos are refused', async () => {
    await openBook({ records: createPhotoRecords(createJpegs(401)) });
    expect(screen.getByText(/A book holds up to 400 photos/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
  });
});
