import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

async function pickOneFile() {
  const file = { size: 12, text: async () => 'ぴよログ', delete: jest.fn() };
  File.mockImplementation(() => file);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'june.txt', uri: 'file:///cache/june.txt' }],
  });
  const [picked] = await documentPicker.pickTextFiles();
  return { file, picked };
}

test("a picked file has its name, and the size and text of the picker's copy", async () => {
  const { picked } = await pickOneFile();
  expect(File).toHaveBeenCalledWith('file:///cache/june.txt');
  expect([picked.name, picked.size, await picked.readText()]).toEqual(['june.txt', 12, 'ぴよログ']);
});

test('release deletes the copy', async () => {
  const { file, picked } = await pickOneFile();
  picked.release();
  expect(file.delete).toHaveBeenCalled();
});

test('a cancel gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickTextFiles()).toEqual([]);
});
