import { buildTestChild } from '../../../test/support/factories';
import { buildVaccineRecord } from '../../../test/support/healthFactories';
import { getVaccine } from '../vaccines';
import { listGivenDoses } from '../vaccineSeries';
import { findAlternativePair, findDoseConflict, listVisitOptions } from '../vaccineVisits';

describe('listVisitOptions', () => {
  function listSuggestions(date, vaccineRecords = [], birthDate = '2024-11-01') {
    return listVisitOptions({ child: buildTestChild({ birthDate }), vaccineRecords, date })
      .filter(({ isSuggested }) => isSuggested)
      .map(({ vaccine, nextDoseNo }) => `${vaccine.vaccineCode} ${nextDoseNo}`);
  }

  test('the first visit offers both rotavirus products', () => {
    expect(listSuggestions('2025-01-05')).toEqual([
      'hepb 1',
      'rota1 1',
      'rota5 1',
      'pcv 1',
      'dpt_ipv_hib 1',
    ]);
  });

  test('a later visit offers the next dose of the recorded product', () => {
    const suggestions = listSuggestions('2025-02-05', [
      buildVaccineRecord('rota5', 1, '2025-01-05'),
    ]);
    expect(suggestions.filter((text) => text.startsWith('rota'))).toEqual(['rota5 2']);
  });

  test('a visit before a recorded one offers the earlier dose', () => {
    const vaccineRecords = [buildVaccineRecord('pcv', 2, '2025-02-05')];
    expect(listSuggestions('2025-01-05', vaccineRecords)).toContain('pcv 1');
  });

  test('an unfinished 4-in-1 series is offered the 5-in-1 with its next number', () => {
    const vaccineRecords = [buildVaccineRecord('dpt_ipv', 3, '2024-03-01')];
    expect(listSuggestions('2025-03-10', vaccineRecords, '2023-11-01')).toEqual(
      expect.arrayContaining(['dpt_ipv 4', 'dpt_ipv_hib 4']),
    );
  });
});

describe('findDoseConflict', () => {
  const givenDoses = listGivenDoses([
    buildVaccineRecord('pcv', 2, '2025-02-10'),
    buildVaccineRecord('dpt_ipv', 1, '2025-01-10'),
    buildVaccineRecord('dpt_ipv_hib', 4, '2026-03-10'),
    buildVaccineRecord('influenza', 1, '2025-10-10'),
  ]);

  test.each([
    ['pcv', 2, '2025-03-10', 'duplicate'],
    ['pcv', 3, '2025-02-10', 'mustBeLater'],
    ['pcv', 1, '2025-02-11', 'mustBeEarlier'],
    ['pcv', 1, '2025-01-10', undefined],
    ['pcv', 3, '2025-02-11', undefined],
    ['dpt_ipv_hib', 1, '2025-02-10', 'duplicate'],
    ['dpt_ipv', 4, '2025-11-10', 'duplicate'],
    ['hib', 4, '2025-11-10', undefined],
    ['influenza', 1, '2026-01-10', 'duplicate'],
    ['influenza', 1, '2026-09-28', undefined],
  ])('%s dose %i on %s gives %s', (vaccineCode, doseNo, date, expectedReason) => {
    const dose = { vaccine: getVaccine(vaccineCode), doseNo };
    const conflict = findDoseConflict(dose, { givenDoses, birthDate: '2024-11-01', date });
    expect(conflict?.reason).toBe(expectedReason);
  });
});

test.each([
  [['rota1', 'rota5'], true],
  [['hib', 'dpt_ipv_hib'], true],
  [['hib', 'dpt_ipv'], false],
])('%j are alternatives: %s', (codes, isExpected) => {
  expect(findAlternativePair(codes.map(getVaccine)) !== undefined).toBe(isExpected);
});
