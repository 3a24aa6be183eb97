import {
  MAX_EVENT_DURATION_MS,
  MAX_LENGTHS,
  MAX_LIST_SIZE,
  RANGES,
} from '../../../functions/src/domain/limits';
import { CARE_TYPES } from '../../../src/constants/careTypes';
import { getOutcome, setUpRulesEnvironment, UPDATED_AT } from './rulesEnvironment';
import { VALID_RECORDS } from './validRecords';

const rules = setUpRulesEnvironment();

function createWith(collection, changes) {
  return getOutcome(
    rules.create('owner', collection, { ...VALID_RECORDS[collection], ...changes }),
  );
}

async function editWith(collection, storedChanges, edit) {
  const path = await rules.seedRecord(collection, {
    ...VALID_RECORDS[collection],
    ...storedChanges,
  });
  return getOutcome(rules.update('owner', path, edit));
}

describe.each([
  ['careEvents', 'amountMl', RANGES.amountMl],
  ['careEvents', 'settleMin', RANGES.settleMin],
  ['careEvents', 'leftMin', RANGES.nursingMin],
  ['careEvents', 'rightMin', RANGES.nursingMin],
  ['careEvents', 'wakingCount', RANGES.wakingCount],
  ['careEvents', 'endAt', { min: UPDATED_AT, max: UPDATED_AT + MAX_EVENT_DURATION_MS }],
  ['choreTypes', 'defaultMin', RANGES.choreMinutes],
  ['choreLogs', 'minutes', RANGES.choreMinutes],
  ['rewards', 'cost', RANGES.rewardCost],
  ['growthEntries', 'heightCm', RANGES.heightCm],
  ['growthEntries', 'weightKg', RANGES.weightKg],
  ['growthEntries', 'headCm', RANGES.headCm],
  ['illnessEntries', 'tempC', RANGES.tempC],
])('%s.%s', (collection, field, { min, max }) => {
  test.each([
    [min, 'allowed'],
    [max, 'allowed'],
    [min - 1, 'denied'],
    [max + 1, 'denied'],
    [String(min), 'denied'],
  ])('%p is %s', async (value, expected) => {
    expect(await createWith(collection, { [field]: value })).toBe(expected);
  });
});

describe.each([
  ['children', 'name', MAX_LENGTHS.name],
  ['careEvents', 'note', MAX_LENGTHS.note],
  ['careEvents', 'medicineName', MAX_LENGTHS.title],
  ['careEvents', 'medicineAmount', MAX_LENGTHS.title],
  ['choreTypes', 'name', MAX_LENGTHS.name],
  ['thankYous', 'note', MAX_LENGTHS.thankYouNote],
  ['rewards', 'title', MAX_LENGTHS.title],
  ['illnessEntries', 'note', MAX_LENGTHS.note],
  ['sleepPlans', 'method', MAX_LENGTHS.title],
  ['memories', 'text', MAX_LENGTHS.memoryText],
])('%s.%s', (collection, field, maxLength) => {
  test.each([
    [maxLength, 'allowed'],
    [maxLength + 1, 'denied'],
  ])('%i Japanese characters are %s', async (length, expected) => {
    expect(await createWith(collection, { [field]: 'あ'.repeat(length) })).toBe(expected);
  });
});

test.each([
  [MAX_LENGTHS.photoBase64, 'allowed'],
  [MAX_LENGTHS.photoBase64 + 1, 'denied'],
])('a photo of %i characters is %s', async (length, expected) => {
  expect(await createWith('photos', { jpegBase64: 'A'.repeat(length) })).toBe(expected);
});

describe.each([
  ['children', 'allergens'],
  ['careEvents', 'foods'],
  ['illnessEntries', 'symptoms'],
])('%s.%s', (collection, field) => {
  test.each([
    [MAX_LIST_SIZE, MAX_LENGTHS.listItem, 'allowed'],
    [MAX_LIST_SIZE + 1, 1, 'denied'],
    [MAX_LIST_SIZE, MAX_LENGTHS.listItem + 1, 'denied'],
  ])('%i items of %i characters are %s', async (count, length, expected) => {
    const items = Array(count).fill('x'.repeat(length));
    expect(await createWith(collection, { [field]: items })).toBe(expected);
  });
});

test.each(Object.keys(CARE_TYPES))('the care type %s is allowed', async (type) => {
  expect(await createWith('careEvents', { type })).toBe('allowed');
});

test('an edit of every optional field of a care event is within the expression limit', async () => {
  const fields = {
    endAt: UPDATED_AT + 1,
    amountMl: 120,
    side: 'both',
    leftMin: 8,
    rightMin: 6,
    diaper: 'both',
    foods: ['Rice'],
    settleMin: 5,
    difficulty: 'hard',
    wakingCount: 2,
    importId: 'import',
    formerMonths: ['2025-05'],
  };
  expect(await editWith('careEvents', { importId: 'import' }, fields)).toBe('allowed');
});

test.each([
  ['children', { name: '' }],
  ['children', { birthDate: '2025-13-01' }],
  ['children', { birthDate: UPDATED_AT }],
  ['children', { sex: 'x' }],
  ['children', { solidsStarted: 'yes' }],
  ['children', { allergens: [{ name: 'egg' }] }],
  ['careEvents', { type: 'walk' }],
  ['careEvents', { side: 'left' }],
  ['careEvents', { diaper: 'dry' }],
  ['careEvents', { difficulty: 'awful' }],
  ['careEvents', { amountMl: 120.5 }],
  ['careEvents', { startAt: 0 }],
  ['careEvents', { utcOffsetMinutes: 900 }],
  ['careEvents', { foods: 'Rice' }],
  ['careEvents', { foods: [1] }],
  ['careEvents', { isTraining: null }],
  ['careEvents', { formerMonths: ['../../queue'] }],
  ['careEvents', { importId: 'import' }],
  ['growthEntries', { importId: 'import' }],
  ['illnessEntries', { importId: 'import' }],
  ['memories', { importId: 'import' }],
  ['choreTypes', { name: '' }],
  ['choreTypes', { presetKey: 'laundry' }],
  ['choreLogs', { assigneeId: 'otherFamily' }],
  ['thankYous', { toId: 'owner' }],
  ['thankYous', { toId: 'otherFamily' }],
  ['rewards', { title: '' }],
  ['growthEntries', { heightCm: null, weightKg: null }],
  ['vaccineRecords', { doseNo: 0 }],
  ['sleepPlans', { endDate: '2025-06-09' }],
  ['memories', { kind: 'video' }],
  ['memories', { photoUri: 'https://example.com/photo.jpg' }],
])('a create in %s with %j is denied', async (collection, changes) => {
  expect(await createWith(collection, changes)).toBe('denied');
});

test.each([
  ['careEvents', { type: 'diaper' }],
  ['careEvents', { importId: 'import' }],
  ['choreLogs', { assigneeId: 'otherFamily' }],
  ['thankYous', { toId: 'owner' }],
  ['memories', { importId: 'import' }],
])('an edit in %s with %j is denied', async (collection, edit) => {
  expect(await editWith(collection, {}, edit)).toBe('denied');
});

test('an imported event cannot lose its importId', async () => {
  expect(await editWith('careEvents', { importId: 'import' }, { importId: null })).toBe('denied');
});

test('a chore that is assigned to a former member can still be edited', async () => {
  expect(await editWith('choreLogs', { assigneeId: 'formerMember' }, { minutes: 5 })).toBe(
    'allowed',
  );
});
