import fc from 'fast-check';
import vaccineSchedule from '../../data/vaccineSchedule.json';
import { getUpcomingDoses } from '../vaccineSchedule';

// The bounds are computed here in UTC from the table, without the app's date or vaccine modules.

const DAY_MS = 86_400_000;
const RUN_OPTIONS = { numRuns: 1000 };
const { vaccines, doses: rules } = vaccineSchedule;

const addDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
const findVaccine = ({ vaccineCode }) => vaccines.find((item) => item.vaccineCode === vaccineCode);
const findRule = ({ vaccineCode, doseNo }) =>
  rules.find((rule) => rule.vaccineCode === vaccineCode && rule.doseNo === doseNo);
const isInjectedLive = (dose) =>
  findVaccine(dose).isLive && findVaccine(dose).route === 'injection';

/** Any records at all: early, late, out of order, with gaps and with duplicates. */
const inputArbitrary = fc
  .record({
    birthOffset: fc.integer({ min: 0, max: 2900 }),
    ageDays: fc.oneof(fc.integer({ min: 0, max: 500 }), fc.integer({ min: 0, max: 2800 })),
    doses: fc.array(fc.tuple(fc.constantFrom(...rules), fc.nat(1000)), { maxLength: 14 }),
    vaccineSelections: fc.subarray(['rota5', 'mumps', 'influenza', 'influenza_nasal']),
  })
  .map(({ birthOffset, ageDays, doses, vaccineSelections }) => {
    const birthDate = addDays('2019-01-01', birthOffset);
    const vaccineRecords = doses.map(([{ vaccineCode, doseNo }, permille]) => ({
      vaccineCode,
      doseNo,
      date: addDays(birthDate, Math.floor((ageDays * permille) / 1000)),
    }));
    return { birthDate, today: addDays(birthDate, ageDays), vaccineRecords, vaccineSelections };
  });

function listLowerBounds(dose, { birthDate, vaccineRecords }) {
  const rule = findRule(dose);
  const ownRecords = vaccineRecords.filter(({ vaccineCode }) => vaccineCode === dose.vaccineCode);
  const schoolYear = Number(birthDate.slice(0, 4)) + (birthDate.slice(5) > '04-01' ? 6 : 5);
  const addToRecords = (records, dayCount = 0) =>
    records.map(({ date }) => addDays(date, dayCount));
  return [
    rule.windowRule ? `${schoolYear}-04-01` : addDays(birthDate, rule.minAgeDays),
    // A new influenza season starts without an interval.
    ...(dose.doseNo > 1 ? addToRecords(ownRecords, rule.intervalFromPrevDays) : []),
    ...addToRecords(
      ownRecords.filter(({ doseNo }) => doseNo === 1 && rule.intervalFromFirstDays),
      rule.intervalFromFirstDays,
    ),
    ...(isInjectedLive(dose) ? addToRecords(vaccineRecords.filter(isInjectedLive), 28) : []),
  ];
}

function getAgeMonths(birthDate, date) {
  const [[birthYear, birthMonth, birthDay], [year, month, day]] = [birthDate, date].map((text) =>
    text.split('-').map(Number),
  );
  const monthLength = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const isBeforeAnniversary = day < Math.min(birthDay, monthLength);
  return (year - birthYear) * 12 + month - birthMonth - (isBeforeAnniversary ? 1 : 0);
}

function assertForInputs(check) {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      check(getUpcomingDoses(input), input);
    }),
    RUN_OPTIONS,
  );
}

test('no due date precedes any of its bounds', () => {
  assertForInputs((doses, input) => {
    const violations = doses
      .filter(({ dueDate }) => dueDate !== null)
      .filter((dose) => listLowerBounds(dose, input).some((bound) => dose.dueDate < bound));
    expect(violations).toEqual([]);
  });
});

test('an upcoming or overdue dose can still be given within its eligible period', () => {
  assertForInputs((doses, { birthDate, today }) => {
    const violations = doses
      .filter(({ status }) => status === 'upcoming' || status === 'overdue')
      .filter((dose) => {
        const { maxAgeDays = 9999, maxAgeMonths = 999 } = findRule(dose);
        const date = dose.dueDate > today ? dose.dueDate : today;
        return (
          date > addDays(birthDate, maxAgeDays) || getAgeMonths(birthDate, date) >= maxAgeMonths
        );
      });
    expect(violations).toEqual([]);
  });
});

test('a recorded dose of a series is never listed again', () => {
  assertForInputs((doses, { vaccineRecords }) => {
    const isRecorded = (dose) =>
      vaccineRecords.some(
        ({ vaccineCode, doseNo }) => vaccineCode === dose.vaccineCode && doseNo >= dose.doseNo,
      );
    expect(doses.filter((dose) => !findVaccine(dose).repeatsAnnually && isRecorded(dose))).toEqual(
      [],
    );
  });
});

test('one product of each group is listed at most', () => {
  assertForInputs((doses) => {
    const groups = doses.map((dose) => findVaccine(dose).exclusiveGroup ?? dose.vaccineCode);
    expect(groups).toEqual([...new Set(groups)]);
  });
});

test('the order and repetition of records change nothing', () => {
  assertForInputs((doses, input) => {
    const vaccineRecords = [...input.vaccineRecords, ...input.vaccineRecords].reverse();
    expect(getUpcomingDoses({ ...input, vaccineRecords })).toEqual(doses);
  });
});
