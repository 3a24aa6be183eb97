import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { DAY_MS } from '../../constants/time';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/** iOS takes the 14 mm margin as an option. A CSS margin would only distort its layout area. */
const PAGE_MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };
const ZERO_MARGIN_STYLE = '<style>@page { margin: 0; }</style>';

/** Android's WebView loads the HTML as a base64 data URL, which is limited to 20 MiB. */
const MAX_ANDROID_HTML_BYTES = 15_400_000;

/** The receiving app may read a file long after the share sheet closes. */
const EXPORT_RETENTION_MS = DAY_MS;

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Returns a file that does not exist yet, after deleting the expired exports. */
function prepareExportFile(fileName) {
  const directory = getExportDirectory();
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) {
    file.delete();
  }
  directory
    .list()
    .filter(({ lastModified }) => Date.now() - lastModified > EXPORT_RETENTION_MS)
    .forEach((expiredFile) => expiredFile.delete());
  return file;
}

function getPrintOptions(html) {
  if (Platform.OS === 'ios') {
    return { html: html + ZERO_MARGIN_STYLE, margins: PAGE_MARGINS_POINTS };
  }
  const byteCount = new TextEncoder().encode(html).length;
  if (byteCount > MAX_ANDROID_HTML_BYTES) {
    const error = new Error(`html has ${byteCount} bytes; the limit is ${MAX_ANDROID_HTML_BYTES}.`);
    throw Object.assign(error, { details: { reason: 'documentTooLarge' } });
  }
  // Without textZoom, the WebView applies the system font scale to the pages.
  return { html, textZoom: 100 };
}

export const fileSharing = {
  async clearExports() {
    const directory = getExportDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },

  /** Prints `html` to an A4 PDF and opens the share sheet. */
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ ...A4_SIZE_POINTS, ...getPrintOptions(html) });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  /** Writes `text` as a UTF-8 file and opens the share sheet. */
  async shareText({ text, fileName, mimeType }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
