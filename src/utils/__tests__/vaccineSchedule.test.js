import { buildVaccineRecord } from '../../../test/support/healthFactories';
import { getUpcomingDoses } from '../vaccineSchedule';

const BIRTH_DATE = '2024-11-01';

/** `doses` are `[vaccineCode, doseNo, date]`. */
function listDoses({ doses = [], ...options }) {
  const vaccineRecords = doses.map((dose) => buildVaccineRecord(...dose));
  return getUpcomingDoses({
    birthDate: BIRTH_DATE,
    today: '2025-01-15',
    vaccineRecords,
    ...options,
  });
}

const findDose = (code, options) => listDoses(options).find((dose) => dose.vaccineCode === code);
const listCodes = (options) => listDoses(options).map(({ vaccineCode }) => vaccineCode);

describe('the formula', () => {
  test('a newborn has the first dose of each routine series, by date', () => {
    const expected = [
      ['hepb', '2025-01-02'],
      ['rota1', '2025-01-02'],
      ['pcv', '2025-01-02'],
      ['dpt_ipv_hib', '2025-01-02'],
      ['bcg', '2025-04-03'],
      ['mr', '2025-11-02'],
      ['varicella', '2025-11-02'],
      ['je', '2027-11-02'],
    ].map(([vaccineCode, dueDate]) => ({ vaccineCode, doseNo: 1, dueDate, status: 'upcoming' }));
    expect(listDoses({ today: BIRTH_DATE })).toEqual(expected);
  });

  test('dose 1 on 2025-01-10 with an interval of 28 days gives 2025-02-07', () => {
    expect(findDose('hepb', { doses: [['hepb', 1, '2025-01-10']] })).toEqual({
      vaccineCode: 'hepb',
      doseNo: 2,
      dueDate: '2025-02-07',
      status: 'upcoming',
    });
  });

  test('the minimum age decides after an early dose', () => {
    const doses = [['hepb', 1, BIRTH_DATE]];
    expect(findDose('hepb', { doses }).dueDate).toBe('2025-01-02');
  });

  test('hepatitis B dose 3 is at least 140 days after dose 1', () => {
    const doses = [
      ['hepb', 1, '2025-03-01'],
      ['hepb', 2, '2025-03-29'],
    ];
    expect(findDose('hepb', { doses }).dueDate).toBe('2025-07-19');
  });

  test('without dose 1, hepatitis B dose 3 is counted from dose 2', () => {
    const doses = [['hepb', 2, '2025-03-29']];
    expect(findDose('hepb', { doses })).toMatchObject({ doseNo: 3, dueDate: '2025-08-16' });
  });

  test('a finished series is not listed', () => {
    expect(listCodes({ doses: [['bcg', 1, '2025-04-03']] })).not.toContain('bcg');
  });

  test.each(['Asia/Tokyo', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])(
    'the birth date 2025-03-01 gives the same dates in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const doses = listDoses({ birthDate: '2025-03-01', today: '2025-03-01' });
      expect([...new Set(doses.map(({ dueDate }) => dueDate))]).toEqual([
        '2025-05-02',
        '2025-08-01',
        '2026-03-02',
        '2028-03-01',
      ]);
    },
  );
});

describe('records', () => {
  test('a dose that both parents recorded counts once, from the later date', () => {
    const doses = [
      ['pcv', 1, '2025-01-11'],
      ['pcv', 1, '2025-01-10'],
    ];
    expect(findDose('pcv', { doses })).toMatchObject({ doseNo: 2, dueDate: '2025-02-08' });
  });

  test('deleted records and unknown vaccines are ignored', () => {
    const doses = [
      ['pcv', 1, '2025-01-10', { deleted: true }],
      ['unknown', 1, '2025-01-10'],
    ];
    expect(listDoses({ doses })).toEqual(listDoses({}));
  });
});

describe('status', () => {
  test.each([
    ['hepb', '2025-01-02', 'upcoming'],
    ['hepb', '2025-01-03', 'overdue'],
    ['hepb', '2025-10-31', 'overdue'],
    ['hepb', '2025-11-01', 'expired'],
    ['rota1', '2025-02-13', 'overdue'],
    ['rota1', '2025-02-14', 'expired'],
  ])('%s dose 1 on %s is %s', (vaccineCode, today, expectedStatus) => {
    expect(findDose(vaccineCode, { today }).status).toBe(expectedStatus);
  });

  test('a dose whose due date falls after its eligible period is expired in advance', () => {
    const doses = [['rota1', 1, '2025-04-01']];
    expect(findDose('rota1', { doses, today: '2025-04-01' }).status).toBe('expired');
  });
});

describe('the school year before elementary school', () => {
  const findSecondDose = (birthDate, today) =>
    findDose('mr', { birthDate, today, doses: [['mr', 1, '2022-01-10']] });

  test.each([
    ['2020-01-01', '2025-04-01'],
    ['2020-04-01', '2025-04-01'],
    ['2020-04-02', '2026-04-01'],
    ['2020-12-31', '2026-04-01'],
  ])('for a birth on %s it starts on %s', (birthDate, expectedDate) => {
    expect(findSecondDose(birthDate, '2024-01-01').dueDate).toBe(expectedDate);
  });

  test.each([
    ['2026-03-31', 'overdue'],
    ['2026-04-01', 'expired'],
  ])('on %s MR dose 2 is %s', (today, expectedStatus) => {
    expect(findSecondDose('2020-04-01', today).status).toBe(expectedStatus);
  });
});

describe('live vaccines', () => {
  test('an injected one waits 28 days after another', () => {
    const options = { doses: [['mr', 1, '2025-11-10']], today: '2025-11-11' };
    expect(findDose('varicella', options)).toMatchObject({
      dueDate: '2025-12-08',
      status: 'upcoming',
    });
  });

  test('MR dose 2 waits 28 days after a dose 1 that was given in its window', () => {
    const options = { doses: [['mr', 1, '2030-06-01']], today: '2030-06-01' };
    expect(findDose('mr', options).dueDate).toBe('2030-06-29');
  });

  test('an oral one delays no other', () => {
    expect(findDose('bcg', { doses: [['rota5', 3, '2025-04-01']] }).dueDate).toBe('2025-04-03');
  });

  test('an inactivated vaccine is not delayed', () => {
    expect(findDose('pcv', { doses: [['bcg', 1, '2025-01-01']] }).dueDate).toBe('2025-01-02');
  });
});

describe('rotavirus', () => {
  const listRotavirus = (options) =>
    listDoses(options).filter(({ vaccineCode }) => vaccineCode.startsWith('rota'));

  test('the selected product is listed', () => {
    expect(listRotavirus({ vaccineSelections: ['rota5'] })).toMatchObject([
      { vaccineCode: 'rota5' },
    ]);
  });

  test('the recorded product overrides the selection', () => {
    const options = { doses: [['rota5', 1, '2025-01-10']], vaccineSelections: ['rota1'] };
    expect(listRotavirus(options)).toMatchObject([{ vaccineCode: 'rota5', doseNo: 2 }]);
  });

  test('a series of both products goes to the doctor', () => {
    const doses = [
      ['rota5', 1, '2025-01-10'],
      ['rota1', 2, '2025-02-10'],
    ];
    expect(listRotavirus({ doses })).toEqual([
      { vaccineCode: 'rota5', doseNo: 3, dueDate: null, status: 'consultDoctor' },
    ]);
  });
});

describe('5-in-1, 4-in-1 and Hib', () => {
  const listSeries = (options) =>
    listDoses({ birthDate: '2024-01-31', today: '2024-06-15', ...options })
      .filter(({ vaccineCode }) => /dpt|hib/.test(vaccineCode))
      .map(({ vaccineCode, doseNo, dueDate }) => [vaccineCode, doseNo, dueDate]);
  const legacyDoses = [
    ['dpt_ipv', 1, '2024-04-05'],
    ['hib', 1, '2024-04-05'],
  ];

  test('a birth before 2024-02-01 gets 4-in-1 and Hib', () => {
    expect(listSeries({}).map(([code]) => code)).toEqual(['dpt_ipv', 'hib']);
  });

  test('a birth from 2024-02-01 gets the 5-in-1', () => {
    expect(listSeries({ birthDate: '2024-02-01' })).toEqual([['dpt_ipv_hib', 1, '2024-04-03']]);
  });

  test('recorded products override the birth date', () => {
    expect(listSeries({ birthDate: '2024-02-01', doses: legacyDoses })).toEqual([
      ['dpt_ipv', 2, '2024-05-03'],
      ['hib', 2, '2024-05-03'],
    ]);
  });

  test.each([1, 2])('a 5-in-1 numbered %i continues one 4-in-1 dose', (doseNo) => {
    const doses = [...legacyDoses, ['dpt_ipv_hib', doseNo, '2024-05-10']];
    expect(listSeries({ doses })).toEqual([['dpt_ipv_hib', 3, '2024-06-07']]);
  });

  test('a 5-in-1 booster finishes both series', () => {
    const doses = [['dpt_ipv', 3, '2024-06-01'], ['dpt_ipv_hib', 4, '2025-06-01'], ...legacyDoses];
    expect(listSeries({ doses })).toEqual([]);
  });
});

describe('a late start', () => {
  test('a start on the last day of month 6 is standard', () => {
    const options = { doses: [['pcv', 1, '2025-05-31']], today: '2025-06-01' };
    expect(findDose('pcv', options).dueDate).toBe('2025-06-28');
  });

  test('a start at 7 months leaves the next dose to the doctor', () => {
    expect(findDose('pcv', { doses: [['pcv', 1, '2025-06-01']], today: '2025-09-01' })).toEqual({
      vaccineCode: 'pcv',
      doseNo: 2,
      dueDate: null,
      status: 'consultDoctor',
    });
  });

  test.each([
    ['7 months', ['2025-06-01', '2025-07-01', '2025-11-10']],
    ['12 months', ['2025-11-01', '2026-01-10']],
    ['24 months', ['2026-11-01']],
  ])('a start at %s finishes with fewer doses', (_age, dates) => {
    const doses = dates.map((date, index) => ['pcv', index + 1, date]);
    expect(listCodes({ doses, today: '2027-01-01' })).not.toContain('pcv');
  });

  test('the unfinished series expires at 60 months', () => {
    const options = { doses: [['pcv', 1, '2025-06-01']], today: '2029-11-01' };
    expect(findDose('pcv', options).status).toBe('expired');
  });

  test('a late dose without dose 1 does not finish the series', () => {
    const options = { doses: [['pcv', 3, '2025-07-01']], today: '2025-09-01' };
    expect(findDose('pcv', options)).toMatchObject({ doseNo: 4, status: 'consultDoctor' });
  });
});

describe('voluntary vaccines', () => {
  const findInfluenza = (today, doses, vaccineSelections = ['influenza']) =>
    listDoses({ today, doses, vaccineSelections }).filter(({ vaccineCode }) =>
      vaccineCode.startsWith('influenza'),
    );

  test('a selected one is listed', () => {
    expect(findDose('mumps', { vaccineSelections: ['mumps'] }).dueDate).toBe('2025-11-02');
  });

  test('a started one is listed without a selection', () => {
    expect(findDose('mumps', { doses: [['mumps', 1, '2025-11-02']] }).dueDate).toBe('2030-04-01');
  });

  test.each([
    ['2025-01-15', '2025-10-01'],
    ['2025-11-30', '2025-10-01'],
    ['2025-12-01', '2026-10-01'],
  ])('on %s influenza is suggested from %s, and is not overdue', (today, dueDate) => {
    expect(findInfluenza(today)).toEqual([
      { vaccineCode: 'influenza', doseNo: 1, dueDate, status: 'upcoming' },
    ]);
  });

  test('influenza dose 2 follows 14 days later, also after the new year', () => {
    expect(findInfluenza('2026-01-20', [['influenza', 1, '2025-12-25']])).toMatchObject([
      { doseNo: 2, dueDate: '2026-01-08', status: 'upcoming' },
    ]);
  });

  test.each([
    ['a finished season', '2025-11-01', ['2025-10-05', '2025-10-25']],
    ['an unfinished season', '2026-04-01', ['2025-10-05']],
  ])('influenza starts again from dose 1 after %s', (_name, today, dates) => {
    const doses = dates.map((date, index) => ['influenza', index + 1, date]);
    expect(findInfluenza(today, doses)).toMatchObject([{ doseNo: 1, dueDate: '2026-10-01' }]);
  });

  test('the nasal spray waits for the second birthday', () => {
    expect(findInfluenza('2025-10-10', [], ['influenza_nasal'])).toMatchObject([
      { vaccineCode: 'influenza_nasal', dueDate: '2026-11-02' },
    ]);
  });

  test('one nasal dose finishes the season of a child who follows the injection', () => {
    expect(findInfluenza('2027-10-20', [['influenza_nasal', 1, '2027-10-10']])).toMatchObject([
      { vaccineCode: 'influenza', doseNo: 1, dueDate: '2028-10-01' },
    ]);
  });
});
