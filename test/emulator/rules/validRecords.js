import { buildCareEvent, buildTestChild } from '../../support/factories';
import { UPDATED_AT } from './rulesEnvironment';

const { id: _id, ...child } = buildTestChild({ birthDate: '2025-03-01' });
const childId = 'hana';
const date = '2025-06-10';
const at = UPDATED_AT;

/** Valid fields of each collection that clients write, owned by 'owner' where it has an owner. */
export const VALID_RECORDS = {
  children: child,
  careEvents: buildCareEvent({ type: 'bottle', loggerId: 'owner', startAt: at }),
  choreTypes: {
    name: 'Ironing',
    presetKey: null,
    defaultMin: 10,
    icon: 'iron',
    archived: false,
    createdAt: at,
  },
  choreLogs: {
    choreTypeId: 'laundry',
    assigneeId: 'partner',
    loggerId: 'owner',
    at,
    utcOffsetMinutes: 540,
    minutes: 20,
  },
  thankYous: { fromId: 'owner', toId: 'partner', note: '', at, refId: null, subject: null },
  rewards: { title: 'Lie-in', cost: 100, createdBy: 'owner' },
  growthEntries: { childId, date, heightCm: 62.4, weightKg: 6.7, headCm: null, importId: null },
  vaccineRecords: { childId, vaccineCode: 'hepb', doseNo: 1, date },
  illnessEntries: { childId, at, tempC: 37.5, symptoms: ['cough'], note: '', importId: null },
  sleepPlans: { childId, method: 'Chair', startDate: date, endDate: null, active: true },
  memories: {
    childId,
    createdBy: 'owner',
    kind: 'first',
    date,
    text: 'Smile',
    photoUri: null,
    importId: null,
  },
  photos: { createdBy: 'owner', jpegBase64: '/9j/' },
};

/** A valid change for each collection that allows edits. */
export const VALID_EDITS = {
  children: { name: 'Hanako' },
  careEvents: { note: 'Edited' },
  choreTypes: { archived: true },
  choreLogs: { assigneeId: 'owner' },
  thankYous: { note: 'Edited' },
  rewards: { cost: 50 },
  growthEntries: { weightKg: 6.8 },
  vaccineRecords: { date: '2025-06-09' },
  illnessEntries: { tempC: 38 },
  sleepPlans: { active: false, endDate: date },
  memories: { photoUri: 'photos/abc-123' },
};
