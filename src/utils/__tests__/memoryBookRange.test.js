import { getBookBounds, getRecentRange, listAgeRanges, setRangeEnd } from '../memoryBookRange';
import { getLastDate, listMonths } from '../memoryMonths';

const createRange = (firstMonth, lastMonth) => ({ firstMonth, lastMonth });

test('the bounds reach from the birth to today', () => {
  const bounds = getBookBounds({ birthDate: '2024-11-30', memories: [], today: '2025-06-10' });
  expect(bounds).toEqual(createRange('2024-11', '2025-06'));
});

test('the bounds include a memory before the birth, and one from a time zone that is ahead', () => {
  const memories = [{ date: '2024-05-02' }, { date: '2025-07-01' }];
  const bounds = getBookBounds({ birthDate: '2024-11-30', memories, today: '2025-06-30' });
  expect(bounds).toEqual(createRange('2024-05', '2025-07'));
});

test.each([
  ['2020-01', '2024-07'],
  ['2025-03', '2025-03'],
])('the recent range of bounds from %s starts in %s', (firstMonth, expected) => {
  expect(getRecentRange(createRange(firstMonth, '2025-06')).firstMonth).toBe(expected);
});

test('each completed year of age includes both birthdays’ months', () => {
  expect(listAgeRanges('2023-06-20', { lastMonth: '2025-06' })).toEqual([
    createRange('2023-06', '2024-06'),
    createRange('2024-06', '2025-06'),
  ]);
});

test.each([
  ['firstMonth', '2025-01', createRange('2025-01', '2025-04')],
  ['firstMonth', '2025-06', createRange('2025-06', '2025-06')],
  ['lastMonth', '2024-12', createRange('2024-12', '2024-12')],
])('setting %s to %s never reverses the range', (name, month, expected) => {
  expect(setRangeEnd(createRange('2025-02', '2025-04'), name, month)).toEqual(expected);
});

test.each(['Asia/Tokyo', 'America/Los_Angeles'])('months are calendar months in %s', (zone) => {
  setTimeZone(zone);
  const lastDates = listMonths(createRange('2023-12', '2024-03')).map(getLastDate);
  expect(lastDates).toEqual(['2023-12-31', '2024-01-31', '2024-02-29', '2024-03-31']);
});
