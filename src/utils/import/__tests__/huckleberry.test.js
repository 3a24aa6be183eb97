import Papa from 'papaparse';
import {
  buildHuckleberryText,
  HUCKLEBERRY_HEADER,
  readFixture,
} from '../../../../test/support/exportFiles';
import { MINUTE_MS } from '../../../constants/time';
import { parseExportFile } from '../parseExportFile';

const TEXT = readFixture('huckleberry.csv');
const TABLE = Papa.parse(TEXT.trim()).data;
const START = '2025-06-01 09:00';

const parseRows = (...rows) => parseExportFile(buildHuckleberryText(...rows));
const omitSkippedRows = ({ skippedRows: _skippedRows, ...records }) => records;
const expectImportError = (text, properties) =>
  expect(() => parseExportFile(text)).toThrow(expect.objectContaining(properties));

test('an export gives every record and reports its duplicate row', () => {
  expect(parseExportFile(TEXT)).toMatchObject({
    careEvents: [
      {
        type: 'sleep',
        startAt: Date.parse('2025-05-14T20:05+09:00'),
        endAt: Date.parse('2025-05-15T05:40+09:00'),
        note: 'Slept through, finally',
      },
      { type: 'bottle', amountMl: 150, note: '' },
      { type: 'diaper', diaper: 'both', note: 'pee:large poo:medium, yellow, Diaper rash' },
      { type: 'medicine', medicineName: 'Vitamin D', medicineAmount: '2drops' },
      { type: 'breast', leftMin: 15, rightMin: 12, note: 'Said "ah" at the café\nthen dozed off' },
      { type: 'pumping', amountMl: 95 },
      { type: 'play', note: 'Tummy time' },
      { type: 'diaper', diaper: 'wet', note: '' },
      { type: 'bottle', amountMl: 104, note: 'Breast Milk' },
    ],
    growthEntries: [{ date: '2025-05-14', weightKg: 5.82, heightCm: 59.4, headCm: 39.5 }],
    illnessEntries: [{ tempC: 37.8 }],
    memories: [],
    skippedRows: [{ line: 13, reason: 'duplicate' }],
  });
});

test.each([
  ['Feed', ',,00:14R,Breast,00:00L,', { side: 'r', leftMin: null, rightMin: 14 }],
  ['Feed', ',,,Breast,01:05L,', { side: 'l', leftMin: 65, rightMin: null }],
  ['Feed', ',,Mixed,Bottle,,', { type: 'bottle', amountMl: null, note: 'Mixed' }],
  ['Feed', ',,Formula,Bottle,0ml,', { type: 'bottle', amountMl: null }],
  ['Ｆｅｅｄ.', ',,Formula,bottle,90ml,', { type: 'bottle', amountMl: 90 }],
  ['Diaper', ',,,,Poo:small,', { diaper: 'dirty', note: 'Poo:small' }],
  ['Diaper', ',,,,Dry,', { diaper: null, note: 'Dry' }],
  ['Potty', ',,,,Both,', { type: 'potty', diaper: 'both', note: '' }],
  ['Pump', ',,2oz,,,', { type: 'pumping', amountMl: 59, endAt: null }],
  ['Solids', ',,"Egg, Rice",,Loved,', { foods: ['Egg', 'Rice'], note: 'Loved' }],
  ['Sleep', '2025-06-01 09:30,00:29,,"crib, nursing",,', { type: 'sleep', note: 'crib, nursing' }],
  ['Sleep', ',00:30,,,,', { endAt: Date.parse('2025-06-01T09:30+09:00') }],
  ['Bath', ',,,,,', { type: 'bath', endAt: null }],
  ['Skin to skin', ',,,,,', { type: 'play', note: 'Skin to skin' }],
  ['Brush teeth', ',,,Sink,,Twice', { type: 'note', note: 'Brush teeth, Sink\nTwice' }],
  ['constructor', ',,,,,', { type: 'note', note: 'constructor' }],
  ['Growth', ',,5kg,,,Checkup', { type: 'note', note: 'Growth, 5kg\nCheckup' }],
])('%s with %s', (type, cells, expected) => {
  expect(parseRows(`${type},${START},${cells}`).careEvents).toMatchObject([expected]);
});

test.each([
  ['11.8lb,,', { weightKg: 5.352, heightCm: null, headCm: null }],
  [',1.75ft.in,', { weightKg: null, heightCm: 53.3 }],
  ['"4,48kg",,15in', { weightKg: 4.48, headCm: 38.1 }],
])('growth of %s', (cells, expected) => {
  expect(parseRows(`Growth,${START},,,${cells},`).growthEntries).toMatchObject([expected]);
});

test.each([
  [`Sleep,${START},,,,,,`, 'unfinishedSleep'],
  [`Sleep,${START},2025-06-01 08:00,,,,,`, 'endBeforeStart'],
  [`Sleep,${START},2025-06-02 09:01,,,,,`, 'durationTooLong'],
  [`Sleep,${START},soon,,,,,`, 'invalidDate'],
  ['Bath,2025-02-30 09:00,,,,,,', 'invalidDate'],
  ['Bath,2025-06-01,,,,,,', 'invalidDate'],
  ['Bath,1999-06-01 09:00,,,,,,', 'tooEarly'],
  [`Feed,${START},,,Formula,Bottle,120,`, 'invalidValue'],
  [`Feed,${START},,,Formula,Bottle,-120ml,`, 'invalidValue'],
  [`Feed,${START},,,long,Breast,,`, 'invalidValue'],
  [`Growth,${START},,,,,,`, 'invalidValue'],
  [`Growth,${START},,,48kg,,,`, 'outOfRange'],
  [`Meds,${START},,,,${'a'.repeat(61)},,`, 'textTooLong'],
  [`,${START},,,,,,`, 'emptyLabel'],
  [`Bath,${START},,,,,,an unquoted, comma`, 'extraCells'],
])('%s is skipped as %s', (text, reason) => {
  expect(parseRows(text)).toMatchObject({
    careEvents: [],
    growthEntries: [],
    skippedRows: [{ line: 2, text, reason }],
  });
});

test.each([
  ['01:50', '01:10', 20],
  ['00:30', '01:30', 60],
  ['00:30', '01:30', 120],
])('from %s to %s in the repeated hour, the duration of %s decides', (start, end, minutes) => {
  setTimeZone('America/Chicago');
  const duration = `0${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  const [sleep] = parseRows(`Sleep,2025-11-02 ${start},2025-11-02 ${end},${duration}`).careEvents;
  expect(sleep.endAt - sleep.startAt).toBe(minutes * MINUTE_MS);
});

test('notes of many lines keep their text and the later line numbers in a long file', () => {
  const note = Array.from({ length: 7 }, () => 'line').join('\n');
  const rows = Array.from({ length: 300 }, (_, index) => `Bath,${START},,,${index},,,"${note}"`);
  const { careEvents, skippedRows } = parseRows(...rows, 'Bath,never');
  expect(careEvents.filter((event) => event.note.endsWith(note))).toHaveLength(300);
  expect(skippedRows).toMatchObject([{ line: 2102, text: 'Bath,never' }]);
});

describe('a file that was saved again', () => {
  const respellDates = (format) =>
    TEXT.replace(/(\d{4})-(\d\d)-(\d\d) (\d\d):(\d\d)/g, (_text, ...parts) =>
      format(...parts.slice(0, 5).map(Number)),
    );
  const padNumber = (value) => String(value).padStart(2, '0');
  const toSerial = (y, m, d, h, min) => Date.UTC(y, m - 1, d, h, min) / 86_400_000 + 25_569;

  test.each([
    ['semicolons', Papa.unparse(TABLE, { delimiter: ';' })],
    ['tabs', Papa.unparse(TABLE, { delimiter: '\t' })],
    ['a separator line', `sep=;\n${Papa.unparse(TABLE, { delimiter: ';' })}`],
    ['empty rows', `${TEXT.replace('\n', '\n\n,,,,,,,\n')},,,,,,,\n  \n`],
    ['a repeated header', `${TEXT}${HUCKLEBERRY_HEADER}\n`],
    ['reordered columns', Papa.unparse(TABLE.map((row) => row.toReversed()))],
    ['a Logged By column', Papa.unparse(TABLE.map((row) => [...row, 'Logged By']))],
    ['2025/5/14 9:00', respellDates((y, m, d, h, min) => `${y}/${m}/${d} ${h}:${padNumber(min)}`)],
    [
      '2025年5月14日',
      respellDates((y, m, d, h, min) => `${y}年${m}月${d}日 ${h}:${padNumber(min)}`),
    ],
    ['14.5.2025', respellDates((y, m, d, h, min) => `${d}.${m}.${y} ${h}:${padNumber(min)}:00`)],
    ['14-May-25', respellDates((_y, _m, d, h, min) => `${d}-May-25 ${h}:${padNumber(min)}`)],
    [
      '5/14/25 9:00 AM',
      respellDates(
        (_y, m, d, h, min) =>
          `${m}/${d}/25 ${h % 12 || 12}:${padNumber(min)} ${h < 12 ? 'A' : 'P'}M`,
      ),
    ],
    ['serial dates', respellDates((...parts) => toSerial(...parts).toFixed(6))],
  ])('with %s gives the same result', (_name, text) => {
    const result = parseExportFile(text);
    expect(omitSkippedRows(result)).toEqual(omitSkippedRows(parseExportFile(TEXT)));
    expect(result.skippedRows).toHaveLength(1);
  });

  test('with an ambiguous date is refused with its line and readings', () => {
    expectImportError(buildHuckleberryText('Bath,3/3/2025 9:00', 'Bath,1/2/2025 9:00'), {
      reason: 'ambiguousDate',
      values: {
        line: 3,
        text: '1/2/2025 9:00',
        choices: [
          { dateOrder: 'dmy', date: '2025-02-01' },
          { dateOrder: 'mdy', date: '2025-01-02' },
        ],
      },
    });
  });

  test('with both date orders is refused when one of its dates fits either', () => {
    const rows = ['13/1/2025', '1/14/2025', '1/2/2025'].map((date) => `Bath,${date} 9:00`);
    expectImportError(buildHuckleberryText(...rows), { reason: 'ambiguousDate' });
  });

  test('with an ambiguous date is read in the chosen order', () => {
    const text = buildHuckleberryText('Bath,1/2/2025 9:00');
    expect(parseExportFile(text, { dateOrder: 'mdy' }).careEvents).toMatchObject([
      { startAt: Date.parse('2025-01-02T09:00+09:00') },
    ]);
  });

  test('with an unclosed quote is refused with its line', () => {
    const text = buildHuckleberryText(`Bath,${START}`, `Bath,${START},,,,,,"open`, `Bath,${START}`);
    expectImportError(text, { reason: 'brokenQuotes', values: { line: 3 } });
  });

  test('without the Start column is refused with its name', () => {
    expectImportError(TEXT.replace('"Start",', '"Began",'), {
      reason: 'invalidColumn',
      values: { column: 'Start' },
    });
  });
});
