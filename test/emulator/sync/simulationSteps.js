import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import { selectRecords } from '../../../src/stores/familyDataSelectors';
import { isRunningSleep } from '../../../src/utils/careEvents';
import { getTimeField } from '../../../src/utils/partitions';
import { buildCareEvent } from '../../support/factories';

/** Times spread over this many days, so records move between months that are not loaded. */
const HISTORY_DAY_COUNT = 120;

const pickPastTime = (phone, random) =>
  phone.getNow() - random.pickInteger(0, (HISTORY_DAY_COUNT * DAY_MS) / MINUTE_MS) * MINUTE_MS;

/** Picks among the newest matches, so that phones often change the same record. */
function pickRecord(phone, random, collection, predicate) {
  const records = Object.entries(phone.client.getState().partitions)
    .flatMap(([key, items]) => (key.startsWith(`${collection}/`) ? items : []))
    .filter(predicate)
    .sort((a, b) => b.updatedAt - a.updatedAt);
  return records.length > 0 ? random.pickItem(records.slice(0, 8)) : undefined;
}

function changeOwnRecord(phone, random, predicate, change) {
  const collection = random.pickItem(['careEvents', 'careEvents', 'choreLogs']);
  const isMatch = (record) => record.loggerId === phone.uid && predicate(record);
  const record = pickRecord(phone, random, collection, isMatch);
  return record && change(collection, record);
}

function createCareEvent({ phone, random }) {
  const type = random.pickItem(['diaper', 'bottle', 'sleep', 'sleep', 'note']);
  const startAt = random.hasChance(0.7) ? phone.getNow() : pickPastTime(phone, random);
  phone.client.engine.createRecord(
    'careEvents',
    buildCareEvent({ type, startAt, loggerId: phone.uid }),
  );
}

function createChoreLog({ phone, random, parentIds }) {
  phone.client.engine.createRecord('choreLogs', {
    choreTypeId: 'laundry',
    assigneeId: random.pickItem(parentIds),
    loggerId: phone.uid,
    at: phone.getNow(),
    utcOffsetMinutes: 540,
    minutes: 20,
  });
}

/** Each phone has a text field of its own, so these edits have no conflict and must all apply. */
function editOwnField({ phone, random, stepIndex }) {
  const event = pickRecord(phone, random, 'careEvents', ({ loggerId }) => loggerId === phone.uid);
  const field = phone.name === 'mioTablet' ? 'medicineName' : 'note';
  if (event) {
    phone.client.engine.updateRecord('careEvents', event, { [field]: String(stepIndex) });
  }
}

function editTime({ phone, random }) {
  changeOwnRecord(
    phone,
    random,
    ({ type }) => type !== 'sleep',
    (collection, record) =>
      phone.client.engine.updateRecord(collection, record, {
        [getTimeField(collection)]: pickPastTime(phone, random),
      }),
  );
}

function editAssignee({ phone, random, parentIds }) {
  const log = pickRecord(phone, random, 'choreLogs', ({ loggerId }) => loggerId === phone.uid);
  if (log) {
    const assigneeId = parentIds.find((uid) => uid !== log.assigneeId);
    phone.client.engine.updateRecord('choreLogs', log, { assigneeId });
  }
}

function editChild({ phone, random, stepIndex }) {
  const [child] = selectRecords(phone.client.getState(), 'children');
  const allergens = [random.pickItem(['egg', 'milk', 'wheat'])];
  if (child) {
    phone.client.engine.updateRecord('children', child, { name: `Hana ${stepIndex}`, allergens });
  }
}

function deleteRecord({ phone, random }) {
  changeOwnRecord(phone, random, () => true, phone.client.engine.deleteRecord);
}

function stopSleep({ phone, random }) {
  const sleep = pickRecord(phone, random, 'careEvents', isRunningSleep);
  if (sleep) {
    const settleMin = random.pickItem([null, 10]);
    phone.client.engine.stopSleep(sleep, { endAt: phone.getNow(), settleMin });
  }
}

export const USER_ACTIONS = [
  createCareEvent,
  createCareEvent,
  createCareEvent,
  createChoreLog,
  editOwnField,
  editOwnField,
  editTime,
  editAssignee,
  editChild,
  deleteRecord,
  stopSleep,
];

export const FAULTS = {
  noticedOutage: (phone) => phone.setNetwork('down', { isNoticed: true }),
  unnoticedOutage: (phone) => phone.setNetwork('down'),
  lostAcknowledgements: (phone) => phone.setNetwork('lossy'),
  kill: (phone, random) => phone.killAfterWrites(random.pickInteger(0, 6)),
  fullStorage: (phone) => Object.assign(phone.disk, { isFull: true }),
};
