import fc from 'fast-check';
import { findInvalidField } from '../../../../functions/src/domain/importRecords';
import {
  buildHuckleberryText,
  buildPiyoLogText,
  generateHuckleberryText,
  generatePiyoLogText,
  readFixture,
} from '../../../../test/support/exportFiles';
import { ImportError } from '../ImportError';
import { parseExportFile } from '../parseExportFile';

const FIXTURE_NAMES = [
  'piyolog-ios-monthly.txt',
  'piyolog-android-monthly.txt',
  'piyolog-english-daily.txt',
  'huckleberry.csv',
];

const listRecords = ({ skippedRows: _skippedRows, ...records }) => Object.values(records).flat();
const listKeys = (text) => listRecords(parseExportFile(text)).map(({ sourceKey }) => sourceKey);

test('the result has exactly the four collections and the skipped rows', () => {
  expect(parseExportFile(buildHuckleberryText())).toEqual({
    careEvents: [],
    growthEntries: [],
    illnessEntries: [],
    memories: [],
    skippedRows: [],
  });
});

test.each([
  ['empty', ' \n'],
  ['unknownFormat', 'Date,Amount\n2025-06-01,120'],
  ['notUtf8', Buffer.from('【ぴよログ】2025/6/1', 'utf16le').toString()],
  ['notUtf8', buildHuckleberryText('Bath,2025-06-01 09:00,,,,,,caf\ufffd')],
  ['tooLarge', buildHuckleberryText('x'.repeat(10 * 1024 * 1024))],
  ['tooLarge', buildPiyoLogText(['あ'.repeat(4 * 1024 * 1024)])],
])('%# is refused as %s', (reason, text) => {
  expect(() => parseExportFile(text)).toThrow(expect.objectContaining({ reason }));
});

test('with `now`, a later row is skipped', () => {
  const text = buildPiyoLogText(['09:00   お風呂', '19:00   お風呂']);
  expect(parseExportFile(text, { now: Date.parse('2025-06-01T12:00+09:00') })).toMatchObject({
    careEvents: [{ type: 'bath' }],
    skippedRows: [{ line: 5, reason: 'inFuture' }],
  });
});

test('a row keeps its key when its value is edited in the other app', () => {
  expect(listKeys(buildPiyoLogText(['09:00   ミルク 140ml   追記']))).toEqual(
    listKeys(buildPiyoLogText(['09:00   ミルク 120ml'])),
  );
});

describe.each(FIXTURE_NAMES)('%s', (name) => {
  const text = readFixture(name);

  test.each([
    ['a byte order mark', `\ufeff${text}`],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['a title above', `Hana's records, "June"\n\n${text}`],
    ['no trailing spaces', text.replace(/ +$/gm, '')],
    ['decomposed characters', text.normalize('NFD')],
  ])('gives the same records with %s', (_change, variant) => {
    expect(listRecords(parseExportFile(variant))).toEqual(listRecords(parseExportFile(text)));
  });

  test('gives the same keys in another time zone', () => {
    const expectedKeys = listKeys(text);
    setTimeZone('America/Los_Angeles');
    expect(listKeys(text)).toEqual(expectedKeys);
  });

  test('gives valid records or an ImportError after any edits', () => {
    const tokens = text.match(/\d+|[^\d\s,]+|[\s,]/g);
    const insertion = fc.oneof(
      fc.constantFrom(...tokens, '"', '\n', '9999', '-1', '__proto__', 'あ'.repeat(1001)),
      fc.string({ unit: 'binary', maxLength: 5 }),
    );
    const edit = fc.tuple(fc.nat(tokens.length), fc.nat(4), insertion);

    const property = fc.property(fc.array(edit, { maxLength: 30, size: 'max' }), (edits) => {
      const edited = [...tokens];
      edits.forEach((spliceArguments) => edited.splice(...spliceArguments));
      expect(findViolations(edited.join(''))).toEqual([]);
    });
    fc.assert(property, { numRuns: 500 });
  });
});

/** Returns the foreign error, invalid records and unexplained skipped rows that `text` gives. */
function findViolations(text) {
  try {
    const { skippedRows, ...records } = parseExportFile(text);
    return [
      ...Object.entries(records).flatMap(([collection, items]) =>
        items.filter((item) => findInvalidField(collection, item) || item.sourceKey.length > 200),
      ),
      ...skippedRows.filter(({ line, reason }) => !(line >= 1 && reason)),
    ];
  } catch (error) {
    return error instanceof ImportError ? [] : [error];
  }
}

test.each([
  ['PiyoLog', (lines) => buildPiyoLogText(lines.map((line) => `09:00   ${line}`))],
  ['Huckleberry', (lines) => buildHuckleberryText(...lines)],
])('arbitrary %s rows give valid records or an ImportError', (_source, buildText) => {
  const lines = fc.array(fc.string({ unit: 'grapheme' }));
  fc.assert(fc.property(lines, (value) => findViolations(buildText(value)).length === 0));
});

// Backtracking or quadratic work on any of these would hang the run.
test.each(['9', ' ', '(', '-', ',', '""', '" ', 'a ', '\r', '----------\n', 'ぴよログ-'])(
  'a long run of %j does not hang the parsers',
  (unit) => {
    const run = unit.repeat(200_000 / unit.length);
    const texts = [
      run,
      buildPiyoLogText([`09:00   母乳 ${run}x`, `09:00   離乳食 ${run}x`, `${run}x`]),
      buildHuckleberryText(`Solids,2025-06-01 09:00,,,"${run}x",,,`, `Bath,${run}x`),
    ];
    expect(texts.flatMap(findViolations)).toEqual([]);
  },
);

test.each([generatePiyoLogText, generateHuckleberryText])('%p keeps 4,000 rows', (generate) => {
  expect(new Set(listKeys(generate(4000))).size).toBe(4000);
});
