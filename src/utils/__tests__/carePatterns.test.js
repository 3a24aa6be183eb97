import { buildCareEvent } from '../../../test/support/factories';
import { getDailyAverage, getMonday, listCareDays, listSleepSpans } from '../carePatterns';

const NOW = Date.parse('2026-01-01T00:00:00Z');

const buildSleep = (startTime, endTime) =>
  buildCareEvent({
    type: 'sleep',
    startAt: Date.parse(startTime),
    endAt: endTime ? Date.parse(endTime) : null,
  });

test('a 25-hour day counts real minutes and is drawn at clock times', () => {
  setTimeZone('Europe/Berlin');
  const events = [buildSleep('2025-10-25T21:00+02:00', '2025-10-26T06:00+01:00')];
  const days = listCareDays({ events, firstDate: '2025-10-25', dayCount: 2, now: NOW });
  expect(days.map(({ values }) => values.sleep)).toEqual([180, 420]);
  expect(listSleepSpans(days[1], NOW)).toEqual([{ start: 0, end: 0.25 }]);
});

test('a sleep within the repeated hour has no negative width', () => {
  setTimeZone('America/Chicago');
  const events = [buildSleep('2025-11-02T06:50Z', '2025-11-02T07:10Z')];
  const [day] = listCareDays({ events, firstDate: '2025-11-02', dayCount: 1, now: NOW });
  const [{ start, end }] = listSleepSpans(day, NOW);
  expect(end).toBe(start);
});

test('a running sleep is drawn until now', () => {
  const now = Date.parse('2025-06-10T18:00+09:00');
  const events = [buildSleep('2025-06-10T12:00+09:00')];
  const days = listCareDays({ events, firstDate: '2025-06-10', dayCount: 2, now });
  expect(days.map((day) => listSleepSpans(day, now))).toEqual([[{ start: 0.5, end: 0.75 }], []]);
});

test('days without records have no average', () => {
  const days = listCareDays({ events: [], firstDate: '2025-06-02', dayCount: 7, now: NOW });
  expect(getDailyAverage(days, 'sleep', '2025-06-10')).toBeNull();
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getMonday('2025-06-08')).toBe('2025-06-02');
});
