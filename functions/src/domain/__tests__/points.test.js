import { getLogPoints, listLogAwards } from '../points';

const buildLog = (time, values) => ({
  type: 'diaper',
  loggerId: 'mio',
  startAt: Date.parse(time),
  utcOffsetMinutes: 540,
  ...values,
});

test.each([
  ['21:59:59.999', 10],
  ['22:00:00', 15],
  ['23:30:00', 15],
  ['00:00:00', 15],
  ['04:59:59.999', 15],
  ['05:00:00', 10],
])('a log at %s earns %i points', (time, expectedPoints) => {
  expect(getLogPoints(buildLog(`2025-06-10T${time}+09:00`))).toBe(expectedPoints);
});

test("the log's UTC offset decides the bonus, not the time zone of the process", () => {
  setTimeZone('America/Los_Angeles');
  expect(getLogPoints(buildLog('2025-06-10T22:10+05:45', { utcOffsetMinutes: 345 }))).toBe(15);
});

test.each([
  ['2025-11-02T06:20Z', -300],
  ['2025-11-02T07:20Z', -360],
])('%s, in the repeated hour of Chicago, earns 15 points', (time, utcOffsetMinutes) => {
  expect(getLogPoints(buildLog(time, { utcOffsetMinutes }))).toBe(15);
});

test('a sleep across midnight earns one set of points, by its start', () => {
  const endAt = Date.parse('2025-06-11T05:30+09:00');
  expect(getLogPoints(buildLog('2025-06-10T21:00+09:00', { type: 'sleep', endAt }))).toBe(10);
});

test.each([{ deleted: true }, { importId: 'import-1' }, { type: 'note' }])(
  'a log with %j earns nothing',
  (values) => {
    expect(getLogPoints(buildLog('2025-06-10T23:30+09:00', values))).toBe(0);
  },
);

test('a chore credits its assignee', () => {
  const at = Date.parse('2025-06-10T12:00+09:00');
  const log = { choreTypeId: 'laundry', loggerId: 'mio', assigneeId: 'ken', utcOffsetMinutes: 540 };
  expect(listLogAwards({ ...log, at })).toEqual([
    { userId: 'ken', reason: 'record', delta: 10, subject: 'chore:laundry', at },
  ]);
});
