import { Directory, File, Paths } from 'expo-file-system';

// Paths are relative, because iOS moves the document directory when the app updates.
const getFile = (path) => new File(Paths.document, path);

export const fileStorage = {
  async writeBase64(path, base64) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(base64, { encoding: 'base64' });
    } catch (error) {
      // A truncated file would be read as a complete one.
      file.delete();
      throw error;
    }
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

  /**
   * Removes a file, or a directory with its contents. `path` can also be the URI of a temporary
   * file that a native module created in the cache directory.
   */
  async remove(path) {
    const uri = path.startsWith(Paths.cache.uri) ? path : Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) {
      (isDirectory ? new Directory(uri) : new File(uri)).delete();
    }
  },
};
