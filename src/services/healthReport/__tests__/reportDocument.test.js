import { buildTestChild } from '../../../../test/support/factories';
import {
  buildGrowthEntry,
  buildIllnessEntry,
  buildMedicineDose,
  buildVaccineRecord,
} from '../../../../test/support/healthFactories';
import i18next from '../../../i18n';
import { createHealthReport } from '../reportDocument';

const toInstant = (localTime) => Date.parse(`${localTime}+09:00`);

function createReport(values) {
  return createHealthReport({
    child: buildTestChild({ birthDate: '2024-09-01' }),
    firstDate: '2025-05-10',
    lastDate: '2025-06-10',
    today: '2025-06-20',
    growthEntries: [],
    vaccineRecords: [],
    illnessEntries: [],
    medicineDoses: [],
    isComplete: true,
    ...values,
  });
}

const countMatches = (text, pattern) => text.split(pattern).length - 1;

afterEach(() => i18next.changeLanguage('en'));

test('a report without records says so in each part', () => {
  const report = createReport();
  expect(countMatches(report, 'No records in this period.')).toBe(2);
  expect(report).toContain('No doses recorded yet.');
});

test('the period includes both of its days and nothing else', () => {
  const times = ['05-09T23:59', '05-10T00:00', '06-10T23:59', '06-11T00:00'];
  const illnessEntries = times.map((time) =>
    buildIllnessEntry(toInstant(`2025-${time}`), { note: `at-${time}` }),
  );
  expect(createReport({ illnessEntries }).match(/at-\d\d-\d\d/g)).toEqual(['at-05-10', 'at-06-10']);
});

test('earlier measurements are charted but not tabulated, and later ones are left out', () => {
  const growthEntries = [
    buildGrowthEntry('2025-01-01', { weightKg: 6.11 }),
    buildGrowthEntry('2025-06-01', { weightKg: 8.22 }),
    buildGrowthEntry('2025-06-11', { weightKg: 8.33 }),
  ];
  const report = createReport({ growthEntries });
  expect(report.match(/[\d.]+ kg/g)).toEqual(['8.22 kg']);
  expect(countMatches(report, '<circle')).toBe(2);
});

test('a period without a weight has the last one before it', () => {
  const growthEntries = [
    buildGrowthEntry('2025-01-01', { weightKg: 6.11 }),
    buildGrowthEntry('2025-03-01', { weightKg: 7.22 }),
    buildGrowthEntry('2025-06-01', { heightCm: 70.5 }),
  ];
  const report = createReport({ growthEntries });
  expect(report.match(/[\d.]+ (kg|cm)/g)).toEqual(['7.22 kg', '70.5 cm']);
  expect(report).toContain('The last one is from 1 Mar 2025.');
});

test('vaccines from before the period are listed, and a duplicate once', () => {
  const record = buildVaccineRecord('hepb', 1, '2024-11-05');
  expect(countMatches(createReport({ vaccineRecords: [record, record] }), '5 Nov 2024')).toBe(1);
});

test('each influenza season has a row', () => {
  const vaccineRecords = ['2023-10-05', '2024-10-05'].map((date) =>
    buildVaccineRecord('influenza', 1, date),
  );
  expect(countMatches(createReport({ vaccineRecords }), 'Influenza (injection)')).toBe(2);
});

test('every text that a user typed is escaped', () => {
  const text = '<i>&';
  const at = toInstant('2025-06-01T10:00');
  const report = createReport({
    child: buildTestChild({ name: text, birthDate: '2024-09-01', allergens: [text] }),
    illnessEntries: [buildIllnessEntry(at, { symptoms: [text], note: text })],
    medicineDoses: [
      buildMedicineDose(at, { medicineName: text, medicineAmount: text, note: text }),
    ],
  });
  expect(report).not.toContain('<i>');
  expect(countMatches(report, '&lt;i&gt;&amp;')).toBe(9);
});

test('a history that has not fully arrived is stated', () => {
  expect(createReport({ isComplete: false })).toContain('medicine doses may be missing');
});

test('the report follows the language of the app', async () => {
  await i18next.changeLanguage('ja');
  const illnessEntries = [
    buildIllnessEntry(toInstant('2025-06-01T10:00'), { symptoms: ['cough'] }),
  ];
  expect(createReport({ illnessEntries })).toMatch(/lang="ja"[^]*健康記録[^]*せき/);
});
