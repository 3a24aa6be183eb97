import { buildVaccineRecord } from '../../../test/support/healthFactories';
import { getUpcomingDoses } from '../vaccineSchedule';

const BIRTH_DATE = '2023-12-31';

// The dates are computed from the table without the app's code. They cross a leap day.
test.each([
  ['hepb', ['2024-03-02', '2024-03-30', '2024-08-02']],
  ['rota1', ['2024-03-02', '2024-03-30']],
  ['rota5', ['2024-03-02', '2024-03-30', '2024-04-27']],
  ['pcv', ['2024-03-02', '2024-03-30', '2024-04-27', '2024-12-31']],
  ['dpt_ipv_hib', ['2024-03-02', '2024-03-30', '2024-04-27', '2024-12-31']],
  ['dpt_ipv', ['2024-03-02', '2024-03-30', '2024-04-27', '2025-04-28']],
  ['hib', ['2024-03-02', '2024-03-30', '2024-04-27', '2024-11-28']],
  ['mr', ['2024-12-31', '2029-04-01']],
  ['varicella', ['2024-12-31', '2025-07-03']],
  ['je', ['2026-12-31', '2027-01-07', '2028-01-08']],
  ['mumps', ['2024-12-31', '2029-04-01']],
])('each %s dose given on time leads to the next of %j', (vaccineCode, dates) => {
  const records = dates.map((date, index) => buildVaccineRecord(vaccineCode, index + 1, date));

  const nextDoses = dates.map((today, index) =>
    getUpcomingDoses({
      birthDate: BIRTH_DATE,
      today,
      vaccineRecords: records.slice(0, index + 1),
    }).find((dose) => dose.vaccineCode === vaccineCode),
  );

  expect(nextDoses).toEqual([
    ...records
      .slice(1)
      .map(({ doseNo, date }) => ({ vaccineCode, doseNo, dueDate: date, status: 'upcoming' })),
    undefined,
  ]);
});
