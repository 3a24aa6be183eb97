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

/** Returns each row's first line number, and one more for the end. A cell can span lines. */
function listLineNumbers(rows, firstLine) {
  const lineNumbers = [firstLine];
  for (const cells of rows) {
    const lineCount = cells.join('').split('\n').length;
    lineNumbers.push(lineNumbers.at(-1) + lineCount);
  }
  return lineNumbers;
}

/**
 * Yields the filled rows below the header `lines[startIndex]` as `{ line, text, cells,
 * hasExtraCells }`, where `cells` has the keys of COLUMN_TITLES.
 */
export function* readTable(lines, startIndex) {
  const { delimiter } = Papa.parse(lines[startIndex], { delimitersToGuess: DELIMITERS }).meta;
  const { data, errors } = Papa.parse(lines.slice(startIndex).join('\n'), {
    delimiter,
    newline: '\n',
  });
  const lineNumbers = listLineNumbers(data, startIndex + 1);
  // An unbalanced quote swallows the rows that follow, so none of them can be trusted.
  if (errors.length > 0) {
    const line = lineNumbers[errors[0].row];
    throw new ImportError('brokenQuotes', `Line ${line}: ${errors[0].message}.`, { line });
  }

  const [header] = data;
  const columnIndexes = findColumnIndexes(header);
  for (const [rowIndex, values] of data.entries()) {
    const cells = Object.fromEntries(
      columnIndexes.map(([name, index]) => [name, values[index]?.trim() ?? '']),
    );
    const isHeader = toKeyword(cells.type) === 'type';
    if (!isHeader && values.some((value) => value.trim() !== '')) {
      const line = lineNumbers[rowIndex];
      yield {
        line,
        text: lines.slice(line - 1, lineNumbers[rowIndex + 1] - 1).join('\n'),
        cells,
        hasExtraCells: values.slice(header.length).some((value) => value.trim() !== ''),
      };
    }
  }
}
