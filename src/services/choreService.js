import { useSessionStore } from '../stores/sessionStore';
import { getEditedUtcOffset, getUtcOffsetMinutes } from '../utils/dates';
import { getSyncEngine } from './session/familySession';

/** `values` are `choreTypeId`, `assigneeId`, `at` and `minutes`. Returns the new log. */
export function createChoreLog(values) {
  return getSyncEngine().createRecord('choreLogs', {
    ...values,
    loggerId: useSessionStore.getState().uid,
    utcOffsetMinutes: getUtcOffsetMinutes(values.at),
  });
}

export function updateChoreLog(log, values) {
  const utcOffsetMinutes = getEditedUtcOffset(log, log.at, values.at);
  getSyncEngine().updateRecord('choreLogs', log, { ...values, utcOffsetMinutes });
}

export function deleteChoreLog(log) {
  getSyncEngine().deleteRecord('choreLogs', log);
}

/** `values` are `name`, `defaultMin` and `icon`. */
export function createChoreType(values) {
  const fields = { ...values, presetKey: null, archived: false, createdAt: Date.now() };
  getSyncEngine().createRecord('choreTypes', fields);
}

export function updateChoreType(choreType, values) {
  getSyncEngine().updateRecord('choreTypes', choreType, values);
}
