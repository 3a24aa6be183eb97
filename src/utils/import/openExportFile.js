import { readHuckleberryRows } from './huckleberry/readHuckleberryRows';
import { isHuckleberryHeader } from './huckleberry/readTable';
import { ImportError } from './ImportError';
import { readPiyoLogRows } from './piyolog/readPiyoLogRows';
import { isPiyoLogTitle } from './piyolog/splitDays';

const MAX_IMPORT_MEGABYTES = 10;

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const FORMATS = [
  { source: 'piyolog', isFirstLine: isPiyoLogTitle, readRows: readPiyoLogRows },
  { source: 'huckleberry', isFirstLine: isHuckleberryHeader, readRows: readHuckleberryRows },
];

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) {
    const message = `The input has ${byteCount} bytes, and the limit is ${MAX_IMPORT_BYTES}.`;
    throw new ImportError('tooLarge', message, { megabytes: MAX_IMPORT_MEGABYTES });
  }
}

/** Encodes only when the length leaves it open: a UTF-16 unit takes 1 to 3 bytes. */
function getByteCount(text) {
  const isNearLimit = text.length <= MAX_IMPORT_BYTES && text.length * 3 > MAX_IMPORT_BYTES;
  return isNearLimit ? new TextEncoder().encode(text).length : text.length;
}

function assertDecoded(lines) {
  const line = lines.findIndex((text) => text.includes('\ufffd') || text.includes('\0')) + 1;
  if (line > 0) {
    throw new ImportError('notUtf8', `Line ${line} has bytes that are not UTF-8 text.`, { line });
  }
}

/**
 * Recognizes the format of `text`, or throws an ImportError. Returns `{ source, lineCount, rows }`,
 * where `rows` is a lazy iterator of the rows that rows.js describes.
 */
export function openExportFile(text, options) {
  assertImportSize(getByteCount(text));
  // Concatenated files have a byte order mark at each joint.
  const lines = text
    .normalize('NFC')
    .replaceAll('\ufeff', '')
    .split(/\r{0,2}\n|\r/);
  assertDecoded(lines);

  for (const [startIndex, line] of lines.entries()) {
    const format = FORMATS.find(({ isFirstLine }) => isFirstLine(line));
    if (format) {
      const rows = format.readRows(lines, { ...options, startIndex });
      return { source: format.source, lineCount: lines.length, rows };
    }
  }
  throw text.trim() === ''
    ? new ImportError('empty', 'The input has no text.')
    : new ImportError('unknownFormat', 'The input has no PiyoLog title or Huckleberry header.');
}
