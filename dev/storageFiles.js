/** The file storage adapter on top of any AsyncStorage-like `storage`. */
export function createStorageFiles(storage) {
  const getKey = (path) => `files/${path}`;
  const readBase64 = (path) => storage.getItem(getKey(path));

  return {
    readBase64,
    writeBase64: (path, base64) => storage.multiSet([[getKey(path), base64]]),

    async getUri(path) {
      const base64 = await readBase64(path);
      return base64 && `data:image/jpeg;base64,${base64}`;
    },

    async remove(path) {
      const keys = await storage.getAllKeys();
      await storage.multiRemove(keys.filter((key) => `${key}/`.startsWith(`${getKey(path)}/`)));
    },
  };
}
