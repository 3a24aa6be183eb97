import fc from 'fast-check';
import Papa from 'papaparse';
import { formatCsvRows, joinCsv, toTextCell } from '../csv';

test('a file has a byte order mark and CRLF line ends', () => {
  const sections = [[['ミルク', 120]], [], [['a,"b"\nc', null]]].map(formatCsvRows);
  expect(joinCsv(['種類', '量'], sections)).toBe(
    '\ufeff種類,量\r\nミルク,120\r\n"a,""b""\nc",\r\n',
  );
});

test.each([
  ...['=1+1', '+81', '-ぐずり', '@home', '\t=1', '＝1', '=A1\nsecond line'],
  ...['1/2', '007', '3-4', '1e5', '50%', '9:30 PM', '6月1日', 'Mar 1', 'TRUE'],
])('%j is marked as text', (text) => {
  expect(toTextCell(text)).toBe(`'${text}`);
});

test.each(['', '<b>37.5</b> & =1+1', '10倍がゆ', '2.5ml', 'May', 'e'])(
  '%j is unchanged',
  (text) => {
    expect(toTextCell(text)).toBe(text);
  },
);

test('any text is read back from its row', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    const csv = formatCsvRows([['first', toTextCell(text)]]);
    const [[, cell]] = Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data;
    return cell === text || cell === `'${text}`;
  });
  fc.assert(property);
});
