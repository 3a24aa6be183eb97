import { getCareGrid } from '../careGrid';

test.each([
  [5, false, ['breast', 'bottle', 'sleep', 'diaper']],
  [2, true, ['breast', 'bottle', 'sleep', 'diaper', 'food']],
  [6, false, ['breast', 'bottle', 'sleep', 'diaper', 'food']],
  [11, true, ['breast', 'bottle', 'sleep', 'diaper', 'food']],
  [12, false, ['food', 'bottle', 'sleep', 'diaper']],
])(
  'at %i months with solidsStarted %p the large tiles are %j',
  (ageMonths, solidsStarted, expected) => {
    expect(getCareGrid({ ageMonths, solidsStarted }).largeTypes).toEqual(expected);
  },
);

test('breastfeeding moves to the More sheet at 12 months', () => {
  expect(getCareGrid({ ageMonths: 12, solidsStarted: true }).moreTypes).toContain('breast');
});
