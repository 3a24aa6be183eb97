import Papa from 'papaparse';
import { ImportError } from '../ImportError';
import { foldWidth } from '../quantities';

const COLUMN_TITLES = {
  type: 'Type',
  start: 'Start',
  end: 'End',
  duration: 'Duration',
  startCondition: 'Start Condition',
  startLocation: 'Start Location',
  endCondition: 'End Condition',
  notes: 'Notes',
};
const OPTIONAL_COLUMNS = ['duration', 'notes'];
const HEADER_PATTERNS = [/start[\s_-]?condition/i, /start[\s_-]?location/i];
const DELIMITERS = [',', ';', '\t', '|'];

/** Papa Parse is synchronous, so it gets a block of lines at a time. */
const BLOCK_LINE_COUNT = 500;

/** Returns a title or a keyword without its case, width, spaces and punctuation. */
export function toKeyword(text) {
  return foldWidth(text)
    .toLowerCase()
    .replace(/[\s_".-]/g, '');
}

export function isHuckleberryHeader(text) {
  return HEADER_PATTERNS.every((pattern) => pattern.test(text));
}

function findColumnIndexes(header) {
  const titles = header.map(toKeyword);
  return Object.entries(COLUMN_TITLES).map(([name, title]) => {
    const index = titles.indexOf(toKeyword(title));
    const isMissing = index < 0 && !OPTIONAL_COLUMNS.includes(name);
    if (isMissing || index !== titles.lastIndexOf(toKeyword(title))) {
      const message = `The header must have exactly one column ${title}.`;
      throw new ImportError('invalidColumn', message, { column: title });
    }
    return [name, index];
  });
}

/** Parses from `lines[index]` to the end of a block, or further if a quoted cell crosses it. */
function parseBlock(lines, index, delimiter, size = BLOCK_LINE_COUNT) {
  const text = lines.slice(index, index + size).join('\n');
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  return errors[0]?.code === 'MissingQuotes' && index + size < lines.length
    ? parseBlock(lines, index, delimiter, size * 2)
    : { data, error: errors[0], size };
}

/** Yields `{ line, text, values }` for each CSV row. A row can span several lines. */
function* readCsvRows(lines, startIndex) {
  const { delimiter } = Papa.parse(lines[startIndex], { delimitersToGuess: DELIMITERS }).meta;
  for (let blockIndex = startIndex; blockIndex < lines.length;) {
    const { data, error, size } = parseBlock(lines, blockIndex, delimiter);
    let index = blockIndex;
    for (const [rowIndex, values] of data.entries()) {
      const line = index + 1;
      // An unbalanced quote swallows the rows that follow, so none of them can be trusted.
      if (rowIndex === error?.row) {
        throw new ImportError('brokenQuotes', `Line ${line}: ${error.message}.`, { line });
      }
      const lineCount = values.join('').split('\n').length;
      yield { line, text: lines.slice(index, index + lineCount).join('\n'), values };
      index += lineCount;
    }
    blockIndex += size;
  }
}

/**
 * Yields the filled rows below the header `lines[startIndex]` as `{ line, text, cells,
 * hasExtraCells, ignoredTitles }`. `cells` has the keys of COLUMN_TITLES, and `ignoredTitles` names
 * the other columns that the row fills, such as Logged By.
 */
export function* readTable(lines, startIndex) {
  const rows = readCsvRows(lines, startIndex);
  const header = rows.next().value.values;
  const columnIndexes = findColumnIndexes(header);
  const knownIndexes = new Set(columnIndexes.map(([, index]) => index));
  const isFilled = (value) => value.trim() !== '';

  for (const { line, text, values } of rows) {
    const cells = Object.fromEntries(
      columnIndexes.map(([name, index]) => [name, values[index]?.trim() ?? '']),
    );
    const isRepeatedHeader = toKeyword(cells.type) === 'type';
    if (!isRepeatedHeader && values.some(isFilled)) {
      const hasExtraCells = values.slice(header.length).some(isFilled);
      const ignoredTitles = [...values.slice(0, header.length).keys()]
        .filter((index) => !knownIndexes.has(index) && isFilled(values[index]))
        .map((index) => header[index].trim() || `#${index + 1}`);
      yield { line, text, cells, hasExtraCells, ignoredTitles };
    }
  }
}
