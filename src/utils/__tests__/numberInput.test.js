import fc from 'fast-check';
import { parseDecimal, parseInteger } from '../numberInput';

test.each([
  ['6.35', 6.35],
  ['6,35', 6.35],
  ['６．３５', 6.35],
  ['６。３５', 6.35],
  ['　6.35 ', 6.35],
  ['3,180', 3.18],
  ['6.', 6],
  ['.5', 0.5],
  ['0', 0],
])('parseDecimal reads %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', 'abc', '6.3.5', '6 35', '-1', '1e3', '0x10', 'Infinity', '6kg', '10²', '½'])(
  'parseDecimal rejects %p',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each([
  ['120', 120],
  ['１２０', 120],
  ['1,000', 1000],
  ['1，500', 1500],
  ['120.0', 120],
  ['120.5', null],
  ['1,5', null],
  ['1.000', null],
])('parseInteger reads %p as %p', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test('parseDecimal returns a finite number or null for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(Number.isFinite(parseDecimal(text) ?? 0)).toBe(true);
    }),
  );
});
