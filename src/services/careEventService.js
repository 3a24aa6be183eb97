import { isPlanSleep } from '../../functions/src/domain/trainingNights';
import { selectRecords } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useSessionStore } from '../stores/sessionStore';
import { createCareEventFields } from '../utils/careEvents';
import { getEditedUtcOffset } from '../utils/dates';
import { getSyncEngine } from './session/familySession';

function isTrainingSleep(event) {
  const plans = selectRecords(useFamilyDataStore.getState(), 'sleepPlans');
  return plans.some((plan) => isPlanSleep(plan, event));
}

/** Logs a care event for the signed-in parent. `values` needs `childId` and `type`. */
export function createCareEvent(values) {
  const loggerId = useSessionStore.getState().uid;
  const fields = createCareEventFields({ loggerId, startAt: Date.now(), ...values });
  return getSyncEngine().createRecord('careEvents', {
    ...fields,
    isTraining: isTrainingSleep(fields),
  });
}

export function updateCareEvent(event, values) {
  const utcOffsetMinutes = getEditedUtcOffset(event, event.startAt, values.startAt);
  const fields = { ...values, utcOffsetMinutes };
  const isTraining = isTrainingSleep({ ...event, ...fields });
  getSyncEngine().updateRecord('careEvents', event, { ...fields, isTraining });
}

export function deleteCareEvent(event) {
  getSyncEngine().deleteRecord('careEvents', event);
}

/** Ends either parent's sleep record. `stop` is `{ endAt, settleMin, difficulty }`. */
export function stopSleep(sleep, stop) {
  getSyncEngine().stopSleep(sleep, stop);
}
