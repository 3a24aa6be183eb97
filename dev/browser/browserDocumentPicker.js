import { getDocumentAsync } from 'expo-document-picker';

/** The picker works in a browser, and expo-file-system does not. */
export const browserDocumentPicker = {
  async pickTextFiles() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ name, size, file }) => ({
      name,
      size,
      readText: () => file.text(),
      release() {},
    }));
  },
};
