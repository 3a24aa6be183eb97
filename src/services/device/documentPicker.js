import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Android's file providers label a CSV with any of these. */
const TEXT_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const documentPicker = {
  /**
   * Resolves to the picked files as `{ name, size, readText, release }`, or to none on a cancel.
   * `release` removes the picker's copy from the cache directory.
   */
  async pickTextFiles() {
    const { assets } = await getDocumentAsync({ type: TEXT_MIME_TYPES, multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, size: file.size, readText: () => file.text(), release: () => file.delete() };
    });
  },
};
