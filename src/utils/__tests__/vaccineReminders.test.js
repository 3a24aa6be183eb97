import { buildTestChild } from '../../../test/support/factories';
import { buildVaccineRecord } from '../../../test/support/healthFactories';
import { addDaysToDate } from '../dates';
import { MAX_REMINDER_COUNT, planVaccineReminders } from '../vaccineReminders';

const hana = buildTestChild({ birthDate: '2025-03-01' });

function planReminders(options) {
  return planVaccineReminders({
    children: [hana],
    vaccineRecords: [],
    kinds: ['advance', 'due'],
    now: Date.parse('2025-03-10T12:00+09:00'),
    ...options,
  });
}

const listCodes = (reminders) =>
  reminders.flatMap(({ notices }) =>
    notices.flatMap(({ doses }) => doses.map((dose) => dose.vaccineCode)),
  );

test('reminders fire at 09:00 seven days before and on the due day', () => {
  expect(planReminders().slice(0, 2)).toMatchObject([
    { at: Date.parse('2025-04-25T09:00+09:00'), notices: [{ kind: 'advance' }] },
    { at: Date.parse('2025-05-02T09:00+09:00'), notices: [{ kind: 'due' }] },
  ]);
});

test('the time stays 09:00 across a daylight-saving change', () => {
  setTimeZone('America/New_York');
  const children = [buildTestChild({ birthDate: '2025-01-08' })];
  const reminders = planReminders({ children, now: Date.parse('2025-02-01') });
  expect(reminders.slice(0, 2).map(({ at }) => new Date(at).toISOString())).toEqual([
    '2025-03-04T14:00:00.000Z',
    '2025-03-11T13:00:00.000Z',
  ]);
});

test('doses of one day share a reminder', () => {
  expect(listCodes(planReminders().slice(0, 1))).toEqual(['hepb', 'rota1', 'pcv', 'dpt_ipv_hib']);
});

test('twins share a reminder, and each has their own records', () => {
  const [reminder] = planReminders({
    children: [hana, { ...hana, id: 'sora' }],
    vaccineRecords: [buildVaccineRecord('pcv', 1, '2025-04-20', { childId: 'sora' })],
  });
  expect(reminder.notices.map(({ child, doses }) => [child.id, doses.length])).toEqual([
    ['hana', 4],
    ['sora', 3],
  ]);
});

test.each([
  ['08:59', '2025-05-02'],
  ['09:00', '2025-07-25'],
])('at %s on the due day the next reminder is on %s', (time, expectedDate) => {
  expect(planReminders({ now: Date.parse(`2025-05-02T${time}+09:00`) })[0].date).toBe(expectedDate);
});

test.each(['advance', 'due'])('with only %s enabled, no other kind is planned', (kind) => {
  const kinds = planReminders({ kinds: [kind] }).map(({ notices }) => notices[0].kind);
  expect(new Set(kinds)).toEqual(new Set([kind]));
});

test('an archived child has none', () => {
  expect(planReminders({ children: [{ ...hana, archived: true }] })).toEqual([]);
});

test('overdue, expired and consultDoctor doses have none', () => {
  const reminders = planReminders({
    vaccineRecords: [
      buildVaccineRecord('pcv', 1, '2026-02-20'),
      buildVaccineRecord('hepb', 1, '2026-02-20'),
    ],
    now: Date.parse('2026-02-20T12:00+09:00'),
  });
  expect(new Set(listCodes(reminders))).toEqual(new Set(['mr', 'varicella', 'je']));
});

test('many children get the nearest reminders that the platform can keep', () => {
  const children = Array.from({ length: 12 }, (_, index) =>
    buildTestChild({ id: `child-${index}`, birthDate: addDaysToDate('2025-03-01', -2 * index) }),
  );
  const allDates = children.flatMap((child) =>
    planReminders({ children: [child] }).map(({ date }) => date),
  );
  expect(planReminders({ children }).map(({ date }) => date)).toEqual(
    [...new Set(allDates)].sort().slice(0, MAX_REMINDER_COUNT),
  );
  expect(planReminders({ children })).toHaveLength(60);
});
