import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** Text that a spreadsheet would run as a formula, or convert to a number, date or boolean. */
const CONVERTIBLE_PATTERNS = [
  /^\s*[=+\-@]/,
  /^(?=\D*\d)[\d\s.,:/%()¥$e+\-年月日時分秒]+(?:[ap]m)?$/i,
  /^(?=\D*\d)[\d\s,/-]*(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}[\d\s,/-]*$/i,
  /^(?:true|false)$/i,
];

/** Returns a cell for a user's text, with a leading apostrophe if it would not stay text. */
export function toTextCell(text) {
  const normalized = text.normalize('NFKC');
  return CONVERTIBLE_PATTERNS.some((pattern) => pattern.test(normalized)) ? `'${text}` : text;
}

/** Returns the lines of `rows`, each an array of cells, for `joinCsv`. */
export function formatCsvRows(rows) {
  return rows.length > 0 ? Papa.unparse(rows, { newline: LINE_END }) + LINE_END : '';
}

/** Without the byte order mark, Excel in Japanese reads the file as Shift_JIS. */
export function joinCsv(titles, sections) {
  return BYTE_ORDER_MARK + formatCsvRows([titles]) + sections.join('');
}
