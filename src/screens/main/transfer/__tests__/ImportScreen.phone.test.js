import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import {
  buildHuckleberryText,
  buildPiyoLogText,
  generateHuckleberryText,
  HUCKLEBERRY_HEADER,
  readFixture,
} from '../../../../../test/support/exportFiles';
import { buildTestChild } from '../../../../../test/support/factories';
import { createServerError } from '../../../../../test/support/memoryServer';
import { applyChange, openRoute, press, renderApp } from '../../../../../test/support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en' }],
  useCalendars: () => [{ timeZone: 'Asia/Tokyo' }],
}));

const PIYOLOG_TEXT = readFixture('piyolog-ios-monthly.txt');
const BIRTH_DATE = '2025-02-20';

const createFile = (text, values) => ({
  name: 'export.txt',
  size: text.length,
  readText: jest.fn(async () => text),
  release: jest.fn(),
  ...values,
});

/** Opens the screen. `handlers` can replace the answer of each callable. */
async function openImport(options) {
  const app = await renderApp({ child: { birthDate: BIRTH_DATE }, ...options });
  const { callFunction } = app.services.backend;
  const handlers = {
    startImport: () => ({ importId: 'import' }),
    addImportRecords: () => ({}),
    finishImport: () => ({ addedCount: 18 }),
    undoImport: () => ({}),
  };
  callFunction.mockImplementation(async (name, data) => handlers[name](data));
  await openRoute('Import');

  return {
    ...app,
    handlers,
    listCalls: (name) =>
      callFunction.mock.calls.filter(([called]) => called === name).map(([, data]) => data),
    async pickFiles(...files) {
      app.services.documentPicker = { pickTextFiles: async () => files };
      await press('Choose files');
    },
  };
}

// Refused inputs and failed uploads are logged.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('the preview', () => {
  test('gives the range, counts, time zone and skipped rows before anything is sent', async () => {
    const { pickFiles, services } = await openImport();
    await pickFiles(createFile(PIYOLOG_TEXT));

    expect(screen.getByText('30 May – 31 May 2025')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sleep: 3')).toBeOnTheScreen();
    expect(screen.getByText(/Asia\/Tokyo/)).toBeOnTheScreen();
    expect(screen.getByText(/vaccination on 30 May 2025 is kept as a note/)).toBeOnTheScreen();
    expect(screen.getByTestId('skipped-row')).toHaveTextContent(/Line 45A sleep with no wake-up/);
    expect(services.backend.callFunction).not.toHaveBeenCalled();
  });

  test('joins several files, pairs a sleep across them and names the file of a skipped row', async () => {
    const { pickFiles } = await openImport();
    const nextDay = buildPiyoLogText(['05:00   起きる (8時間0分)', '09:00   体重 61kg']);
    await pickFiles(createFile(nextDay, { name: 'b.txt' }), createFile(PIYOLOG_TEXT));

    expect(screen.getByTestId('skipped-row')).toHaveTextContent(
      /b\.txt · Line 5The value is outside 1 to 35 kg/,
    );
  });

  test('reads pasted text', async () => {
    await openImport();
    getStringAsync.mockResolvedValue(PIYOLOG_TEXT);
    await press('Paste copied text');
    expect(screen.getByRole('button', { name: 'Import 18 records' })).toBeEnabled();
  });

  test("selects the child with the export's birth date", async () => {
    const children = [
      buildTestChild(),
      buildTestChild({ id: 'b', name: 'Sora', birthDate: BIRTH_DATE }),
    ];
    const { pickFiles } = await openImport({ records: { children } });
    await pickFiles(createFile(PIYOLOG_TEXT));
    expect(screen.getByRole('radio', { name: 'Sora' })).toBeChecked();
  });

  test("changes a different birth date to the export's after a confirmation", async () => {
    const { pickFiles, server } = await openImport({ child: { birthDate: '2025-03-01' } });
    await pickFiles(createFile(PIYOLOG_TEXT));
    await press('Use the export’s birth date');
    await press('Change');
    expect(server.find('children', 'hana').birthDate).toBe(BIRTH_DATE);
  });

  test('warns about records from before the birth', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(createFile(buildHuckleberryText('Bath,2024-06-01 09:00')));
    expect(screen.getByText(/from before Hana was born/)).toBeOnTheScreen();
  });

  test('names a filled column that is not imported', async () => {
    const { pickFiles } = await openImport();
    const header = `${HUCKLEBERRY_HEADER},"Logged By","Unused"`;
    await pickFiles(createFile(`${header}\nBath,2025-06-01 09:00,,,,,,,Ken,`));
    expect(screen.getByText(/^This column isn’t imported: Logged By\./)).toBeOnTheScreen();
  });

  test('of a file without records offers no import', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(createFile(buildHuckleberryText()));
    expect(screen.getByText('No records to import')).toBeOnTheScreen();
  });

  test('follows the answer to an ambiguous date', async () => {
    const { pickFiles } = await openImport();
    await pickFiles(createFile(buildHuckleberryText('Bath,3/4/2025 9:00')));
    await press('3 April 2025');
    expect(screen.getByText('3 Apr 2025')).toBeOnTheScreen();
  });
});

describe('a refused input', () => {
  test('over 10 MB is released without being read', async () => {
    const { pickFiles } = await openImport();
    const file = createFile('', { size: 10 * 1024 * 1024 + 1 });
    await pickFiles(file);
    expect(screen.getByText(/more than 10 MB/)).toBeOnTheScreen();
    expect([file.readText.mock.calls.length, file.release.mock.calls.length]).toEqual([0, 1]);
  });

  test.each([
    [/isn’t a PiyoLog or Huckleberry export/, [createFile('Shopping list')]],
    [/Line 2 isn’t UTF-8 text/, [createFile('a\n\ufffd')]],
    [
      /couldn’t be opened as UTF-8/,
      [createFile('', { readText: () => Promise.reject(new Error()) })],
    ],
    [/different apps/, [createFile(PIYOLOG_TEXT), createFile(buildHuckleberryText())]],
  ])('gets the message %s', async (message, files) => {
    const { pickFiles } = await openImport();
    await pickFiles(...files);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('from an empty clipboard says so', async () => {
    await openImport();
    getStringAsync.mockResolvedValue('');
    await press('Paste copied text');
    expect(screen.getByText(/no text to paste/)).toBeOnTheScreen();
  });
});

describe('importing', () => {
  async function startLongImport() {
    const app = await openImport();
    const answers = [];
    app.handlers.addImportRecords = () => new Promise((resolve) => answers.push(resolve));
    await app.pickFiles(createFile(generateHuckleberryText(1000)));
    await press('Import 1,000 records');
    return { ...app, answerChunk: () => applyChange(() => answers.shift()({})) };
  }

  test('ends with the numbers of added and existing records', async () => {
    const { pickFiles, handlers } = await openImport();
    handlers.finishImport = () => ({ addedCount: 15 });
    await pickFiles(createFile(PIYOLOG_TEXT));
    await press('Import 18 records');
    expect(screen.getByText('15 records imported')).toBeOnTheScreen();
    expect(screen.getByText(/3 records had been imported before/)).toBeOnTheScreen();
  });

  test('shows its progress', async () => {
    const { answerChunk } = await startLongImport();
    await answerChunk();
    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  test('sends no further chunk after Pause', async () => {
    const { answerChunk, listCalls } = await startLongImport();
    await press('Pause');
    await answerChunk();
    expect(listCalls('addImportRecords')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Continue importing' })).toBeEnabled();
  });

  test('shows the summary when Pause comes during the last chunk', async () => {
    const { answerChunk, handlers } = await startLongImport();
    handlers.finishImport = () => ({ addedCount: 1000 });
    await answerChunk();
    await answerChunk();
    await press('Pause');
    await answerChunk();
    expect(screen.getByText('1,000 records imported')).toBeOnTheScreen();
  });

  test('asks before the screen closes, and then stops', async () => {
    const { answerChunk, listCalls } = await startLongImport();
    await press('Back');
    await press('Stop');
    await answerChunk();
    expect(listCalls('addImportRecords')).toHaveLength(1);
  });

  test('offline keeps the preview, and continues once online', async () => {
    const { pickFiles, setEnvironment } = await openImport();
    await setEnvironment({ isConnected: false });
    await pickFiles(createFile(PIYOLOG_TEXT));
    await press('Import 18 records');
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();

    await setEnvironment({ isConnected: true });
    await press('Continue importing');
    expect(screen.getByText('18 records imported')).toBeOnTheScreen();
  });

  test('needs a child', async () => {
    await openImport({ records: { children: [] } });
    expect(screen.queryByRole('button', { name: 'Choose files' })).toBeNull();
  });
});

describe('past imports', () => {
  function openWithImport(getValues) {
    const entry = {
      id: 'past',
      childId: 'hana',
      source: 'piyolog',
      firstDate: '2025-05-01',
      lastDate: '2025-05-31',
      addedCount: 1200,
      status: 'complete',
      createdAt: 0,
    };
    return openImport({ records: (ids) => ({ imports: [{ ...entry, ...getValues(ids) }] }) });
  }
  const queryUndoButton = () => screen.queryByRole('button', { name: /^Undo import/ });

  test('the importer undoes one after a confirmation', async () => {
    const { listCalls } = await openWithImport(({ mioId }) => ({ createdBy: mioId }));
    await press(/^Undo import/);
    expect(screen.getByText(/The 1,200 records that it added are deleted/)).toBeOnTheScreen();
    await press('Delete records');
    expect(listCalls('undoImport')).toMatchObject([{ importId: 'past' }]);
  });

  test('a failed undo is shown', async () => {
    const { handlers } = await openWithImport(({ mioId }) => ({ createdBy: mioId }));
    handlers.undoImport = () => Promise.reject(createServerError('functions/unavailable'));
    await press(/^Undo import/);
    await press('Delete records');
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  });

  test("the partner's has no Undo", async () => {
    await openWithImport(({ kenId }) => ({ createdBy: kenId }));
    expect(screen.getByTestId('import-row')).toBeOnTheScreen();
    expect(queryUndoButton()).toBeNull();
  });

  test("a former member's has Undo", async () => {
    await openWithImport(() => ({ createdBy: 'former' }));
    expect(queryUndoButton()).toBeEnabled();
  });

  test('an interrupted one says how to finish it', async () => {
    await openWithImport(({ mioId }) => ({ createdBy: mioId, status: 'running' }));
    expect(screen.getByText(/Choose the same file to continue/)).toBeOnTheScreen();
  });
});
