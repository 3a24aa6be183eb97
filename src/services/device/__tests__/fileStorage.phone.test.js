import { File, Paths } from 'expo-file-system';
import { fileStorage } from '../fileStorage';

// jest-expo backs expo-file-system with an in-memory native module.

const BASE64 = Buffer.from([0xff, 0xd8, 0x00, 0x80]).toString('base64');
const PATH = 'mio/family/cache/photo.jpg';

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStorage.remove('mio');
});

test('writes decoded bytes under the document directory, creating its parents', async () => {
  await fileStorage.writeBase64(PATH, BASE64);
  expect([...(await new File(Paths.document, PATH).bytes())]).toEqual([0xff, 0xd8, 0x00, 0x80]);
});

test('a second write replaces the contents', async () => {
  await fileStorage.writeBase64(PATH, 'AAAAAAAA');
  await fileStorage.writeBase64(PATH, BASE64);
  expect(await fileStorage.readBase64(PATH)).toBe(BASE64);
});

test('getUri resolves to the absolute URI', async () => {
  await fileStorage.writeBase64(PATH, BASE64);
  expect(await fileStorage.getUri(PATH)).toBe(`${Paths.document.uri}${PATH}`);
});

test.each(['readBase64', 'getUri'])('%s resolves to null for a missing file', async (method) => {
  expect(await fileStorage[method](PATH)).toBeNull();
});

test('a failed write rejects and leaves no file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(fileStorage.writeBase64(PATH, BASE64)).rejects.toThrow('ENOSPC');
  expect(await fileStorage.getUri(PATH)).toBeNull();
});

test.each([PATH, 'mio/family/cache'])('removing %s keeps other directories', async (path) => {
  const queuedPath = 'mio/family/queue/photo.jpg';
  await fileStorage.writeBase64(PATH, BASE64);
  await fileStorage.writeBase64(queuedPath, BASE64);

  await fileStorage.remove(path);

  expect(await fileStorage.readBase64(PATH)).toBeNull();
  expect(await fileStorage.readBase64(queuedPath)).toBe(BASE64);
});

test('removing a missing path succeeds', async () => {
  await expect(fileStorage.remove(PATH)).resolves.toBeUndefined();
});

test('removes a temporary file by its URI', async () => {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create();
  await fileStorage.remove(file.uri);
  expect(file.exists).toBe(false);
});

test('keeps a file whose URI is outside the cache directory', async () => {
  const file = new File('file:///library/original.jpg');
  file.create({ intermediates: true });
  await fileStorage.remove(file.uri);
  expect(file.exists).toBe(true);
});
