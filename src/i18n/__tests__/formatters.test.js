import i18next from '..';
import {
  formatAge,
  formatDateSpan,
  formatDuration,
  formatElapsed,
  formatRelativeDate,
  formatStopwatch,
} from '../formatters';

describe.each([
  ['en', 0],
  ['ja', 1],
])('in %s', (language, index) => {
  beforeAll(() => i18next.changeLanguage(language));

  test.each([
    [0, ['0 min', '0分']],
    [59.6, ['1 h', '1時間']],
    [500, ['8 h 20 min', '8時間20分']],
  ])('a duration of %p minutes', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected[index]);
  });

  test.each([
    ['2025-06-01', '2025-06-07', undefined, ['1 Jun – 7 Jun 2025', '2025年6月1日〜6月7日']],
    ['2025-06-01', '2025-06-01', undefined, ['1 Jun 2025', '2025年6月1日']],
    ['2024-12-30', '2025-01-05', '2025-06-10', ['30 Dec – 5 Jan', '12月30日〜1月5日']],
    [
      '2024-12-30',
      '2025-01-05',
      '2026-06-10',
      ['30 Dec 2024 – 5 Jan 2025', '2024年12月30日〜2025年1月5日'],
    ],
  ])('the span from %s to %s when today is %s', (firstDate, lastDate, today, expected) => {
    expect(formatDateSpan(firstDate, lastDate, today)).toBe(expected[index]);
  });

  test.each([
    [0, ['Just now', 'たった今']],
    [25, ['25 min ago', '25分前']],
    [1500, ['1 day ago', '1日前']],
  ])('%i elapsed minutes', (minutes, expected) => {
    expect(formatElapsed(minutes)).toBe(expected[index]);
  });

  test.each([
    ['2025-06-10', ['0 days', '0日']],
    ['2025-01-29', ['4 months 12 days', '4か月12日']],
    ['2024-06-10', ['1 year', '1歳']],
    ['2022-04-01', ['3 years 2 months', '3歳2か月']],
  ])('the age of a child born on %s', (birthDate, expected) => {
    expect(formatAge(birthDate, '2025-06-10')).toBe(expected[index]);
  });

  test.each([
    ['2025-06-09', ['Yesterday', '昨日']],
    ['2025-01-07', ['7 Jan', '1月7日']],
    ['2024-12-31', ['31 Dec 2024', '2024年12月31日']],
  ])('the date %s', (date, expected) => {
    expect(formatRelativeDate(date, '2025-06-10')).toBe(expected[index]);
  });
});

test('a stopwatch shows hours, minutes and seconds', () => {
  expect(formatStopwatch(3852)).toBe('1:04:12');
});
