import { buildCareEvent } from '../../../test/support/factories';
import { buildBookGrowthEntry } from '../../../test/support/memoryFactories';
import { selectThankYouNotes, summarizeMonth } from '../memoryBookSummary';

const parseTime = (localTime) => new Date(localTime).getTime();

function createEvent(type, start, values) {
  return buildCareEvent({ type, loggerId: 'mio', startAt: parseTime(start), ...values });
}

const createSleep = (start, end) => createEvent('sleep', start, { endAt: parseTime(end) });

function summarize({
  month = '2025-05',
  birthDate = '2025-01-15',
  createdAt = '2025-01-15T12:00',
  now = '2025-12-01T12:00',
  ...records
}) {
  return summarizeMonth({
    month,
    child: { id: 'hana', birthDate },
    familyCreatedAt: parseTime(createdAt),
    records: { careEvents: [], choreLogs: [], growthEntries: [], ...records },
    now: parseTime(now),
  });
}

describe('the days of an average', () => {
  const careEvents = [createEvent('bottle', '2025-05-21T09:00')];

  test.each([
    ['a whole month', {}, 31],
    ['the current month', { now: '2025-05-21T10:00' }, 21],
    ['the month of birth', { birthDate: '2025-05-20', now: '2025-05-21T10:00' }, 2],
    [
      'a log begun the day after the birth',
      { birthDate: '2025-05-20', createdAt: '2025-05-21T08:00' },
      12,
    ],
    [
      'a log begun later in the month of birth',
      { birthDate: '2025-05-02', createdAt: '2025-05-21T08:00' },
      11,
    ],
    ['the month in which the family was created', { createdAt: '2025-05-17T10:00' }, 15],
    ['the first month of an import', { createdAt: '2025-09-01T10:00' }, 11],
  ])('%s', (_name, options, expected) => {
    expect(summarize({ careEvents, ...options }).dayCount).toBe(expected);
  });
});

describe('care', () => {
  test('a sleep across the month’s end is divided between both months', () => {
    const careEvents = [createSleep('2025-05-31T21:00', '2025-06-01T05:30')];
    const getMinutes = (month) => summarize({ month, careEvents }).totals.sleepMinutes;
    expect(['2025-05', '2025-06'].map(getMinutes)).toEqual([180, 330]);
  });

  test('a sleep across the end of daylight saving time lasts 600 minutes', () => {
    setTimeZone('Europe/Berlin');
    const careEvents = [createSleep('2025-10-25T21:00', '2025-10-26T06:00')];
    expect(summarize({ month: '2025-10', careEvents }).totals.sleepMinutes).toBe(600);
  });

  test('overlapping sleeps count once', () => {
    const careEvents = [
      createSleep('2025-05-10T13:00', '2025-05-10T14:00'),
      createSleep('2025-05-10T13:05', '2025-05-10T14:10'),
    ];
    expect(summarize({ careEvents }).totals.sleepMinutes).toBe(70);
  });

  test('a sibling’s events count for nothing', () => {
    const careEvents = [createEvent('bottle', '2025-05-10T13:00', { childId: 'sora' })];
    const { hasCare, minutesByParent } = summarize({ careEvents });
    expect([hasCare, minutesByParent]).toEqual([false, {}]);
  });

  test('an imported event counts in the totals and credits no minutes', () => {
    const careEvents = [createEvent('bottle', '2025-05-10T13:00', { importId: 'import' })];
    const { totals, minutesByParent } = summarize({ careEvents });
    expect([totals.feedCount, minutesByParent]).toEqual([1, {}]);
  });

  test('minutes go to an event’s logger and a chore’s assignee, within the month only', () => {
    const careEvents = ['2025-04-30T23:00', '2025-05-01T00:00'].map((start) =>
      createEvent('bath', start),
    );
    const choreLogs = [
      { loggerId: 'mio', assigneeId: 'ken', minutes: 30, at: parseTime('2025-05-02T10:00') },
    ];
    expect(summarize({ careEvents, choreLogs }).minutesByParent).toEqual({ mio: 20, ken: 30 });
  });
});

describe('growth', () => {
  test.each([
    ['since an earlier month', { '03-01': 5, '04-28': 6.1, '05-02': 6.2, '05-30': 6.4 }, 0.3],
    ['within the first measured month', { '05-30': 6.4, '05-02': 6.1 }, 0.3],
    ['a loss', { '04-28': 6.45, '05-30': 6.4 }, -0.05],
    ['nothing to compare with', { '05-30': 6.4, '06-01': 7 }, null],
  ])('%s', (_name, weightsByDay, change) => {
    const growthEntries = Object.entries(weightsByDay).map(([day, weightKg]) =>
      buildBookGrowthEntry({ date: `2025-${day}`, weightKg }),
    );
    expect(summarize({ growthEntries }).weight).toEqual({ value: 6.4, change });
  });

  test('a value that was not measured in the month is absent', () => {
    const growthEntries = [
      buildBookGrowthEntry({ date: '2025-04-10', heightCm: 60 }),
      buildBookGrowthEntry({ date: '2025-05-10', weightKg: 6.4 }),
    ];
    expect(summarize({ growthEntries }).height).toBeNull();
  });
});

describe('selectThankYouNotes', () => {
  const select = (entries, maxCount) =>
    selectThankYouNotes(
      entries.map(([fromId, note], at) => ({ fromId, note, at })),
      maxCount,
    ).map(({ note }) => note);

  test('keeps every note, repeated ones too, when they fit', () => {
    const entries = [['mio', 'Thanks'], ['ken', ''], ['ken', 'Thanks']]; // prettier-ignore
    expect(select(entries, 2)).toEqual(['Thanks', 'Thanks']);
  });

  test('quotes both parents even when one writes longer notes', () => {
    const entries = [['ken', 'Ta'], ['mio', 'A long note'], ['mio', 'An even longer note']]; // prettier-ignore
    expect(select(entries, 2)).toEqual(['Ta', 'An even longer note']);
  });

  test('prefers distinct notes', () => {
    const entries = [['mio', 'For dinner'], ['mio', 'For dinner'], ['mio', 'Ta']]; // prettier-ignore
    expect(select(entries, 2)).toEqual(['For dinner', 'Ta']);
  });
});
