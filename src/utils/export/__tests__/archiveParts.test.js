import fc from 'fast-check';
import { isInRange } from '../../partitions';
import { listRecordParts } from '../archiveParts';

const toMonthRange = (index) => ({ from: Date.UTC(2020, index), to: Date.UTC(2020, index + 1) });

test('every month, listed or not, belongs to exactly one part', () => {
  const monthIndex = fc.integer({ min: -12, max: 100 });
  const monthIndexes = fc.array(monthIndex, { maxLength: 150, size: 'max' });
  const property = fc.property(monthIndexes, monthIndex, (indexes, index) => {
    const parts = listRecordParts(indexes.map(toMonthRange));
    return parts.filter(({ range }) => isInRange(toMonthRange(index).from, range)).length === 1;
  });
  fc.assert(property);
});

test('a month that several time series have counts once', () => {
  const monthRanges = Array.from({ length: 24 }, (_, index) => toMonthRange(index % 12));
  expect(listRecordParts(monthRanges)).toHaveLength(1);
});
