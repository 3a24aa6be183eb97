import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_SIZE_POINTS = { width: 595, height: 842 };

/** iOS ignores the CSS page margin, so it gets the same 14 mm as an option. */
const PAGE_MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

function clearExports() {
  const directory = getExportDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

/** Only the latest export is kept: the receiving app may read it after the share sheet closes. */
function prepareExportFile(fileName) {
  clearExports();
  getExportDirectory().create({ intermediates: true });
  return new File(getExportDirectory(), fileName);
}

export const fileSharing = {
  clearExports,

  /** Prints `html` to an A4 PDF and opens the share sheet. */
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: PAGE_MARGINS_POINTS,
    });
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
