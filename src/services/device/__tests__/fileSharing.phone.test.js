import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { DAY_MS } from '../../../constants/time';
import { fileSharing } from '../fileSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { html: '<p>はな</p>', fileName: 'はな-2025-06.pdf' };
const CSV = { text: 'note\nにんじん', fileName: 'records.csv', mimeType: 'text/csv' };

const getPrintedFile = () => new File(Paths.cache, 'printed.pdf');
const getSharedFile = (index) => new File(shareAsync.mock.calls[index][0]);

beforeEach(() => {
  shareAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(async () => {
    const file = getPrintedFile();
    file.write('%PDF');
    return { uri: file.uri };
  });
});

afterEach(() => jest.restoreAllMocks());

test('sharePdf shares the printed file under fileName', async () => {
  await fileSharing.sharePdf(PDF);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining(encodeURI(PDF.fileName)), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect(await getSharedFile(0).text()).toBe('%PDF');
  expect(getPrintedFile().exists).toBe(false);
});

test('iOS prints A4 with native margins in place of the CSS margin', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await fileSharing.sharePdf(PDF);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: `${PDF.html}<style>@page { margin: 0; }</style>`,
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('Android prints A4 regardless of the system font scale', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await fileSharing.sharePdf(PDF);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: PDF.html,
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('Android rejects HTML whose UTF-8 size exceeds the data URL limit', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await expect(
    fileSharing.sharePdf({ ...PDF, html: 'あ'.repeat(5_200_000) }),
  ).rejects.toMatchObject({ details: { reason: 'documentTooLarge' } });
  expect(printToFileAsync).not.toHaveBeenCalled();
});

test('a print failure rejects without opening the share sheet', async () => {
  printToFileAsync.mockRejectedValue(new Error('Rendering failed.'));
  await expect(fileSharing.sharePdf(PDF)).rejects.toThrow('Rendering failed.');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shareText shares a UTF-8 file with its MIME type', async () => {
  await fileSharing.shareText(CSV);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/records\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await getSharedFile(0).text()).toBe(CSV.text);
});

test.each([
  ['keeps one that is a day old', DAY_MS, true],
  ['removes one that is over a day old', DAY_MS + 1, false],
])('an export %s', async (_title, ageMs, isKept) => {
  await fileSharing.sharePdf(PDF);
  jest.spyOn(Date, 'now').mockReturnValue(getSharedFile(0).lastModified + ageMs);
  await fileSharing.shareText(CSV);
  expect([getSharedFile(0).exists, getSharedFile(1).exists]).toEqual([isKept, true]);
});

test('the same fileName can be shared twice', async () => {
  await fileSharing.sharePdf(PDF);
  await fileSharing.sharePdf(PDF);
  expect(getSharedFile(1).exists).toBe(true);
});

test('clearExports removes an export, and can be repeated', async () => {
  await fileSharing.shareText(CSV);
  await fileSharing.clearExports();
  await fileSharing.clearExports();
  expect(getSharedFile(0).exists).toBe(false);
});

test('a failed clearExports rejects, and does not throw synchronously', async () => {
  await fileSharing.shareText(CSV);
  jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
    throw new Error('The directory is locked.');
  });
  await expect(fileSharing.clearExports()).rejects.toThrow('The directory is locked.');
});
