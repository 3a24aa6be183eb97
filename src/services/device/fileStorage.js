import { Directory, File, Paths } from 'expo-file-system';

// Paths are relative, because iOS moves the document directory when the app updates.
const getFile = (path) => new File(Paths.document, path);

export const fileStorage = {
  async writeBase64(path, base64) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(base64, { encoding: 'base64' });
  },

  /** Resolves to null when the file does not exist. */
  async readBase64(path) {
    const file = getFile(path);
    return file.exists ? file.base64() : null;
  },

  /** Resolves to a URI that an Image can show, or null when the file does not exist. */
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  /** Removes a file, or a directory with its contents. */
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) {
      (isDirectory ? new Directory(Paths.document, path) : getFile(path)).delete();
    }
  },
};
