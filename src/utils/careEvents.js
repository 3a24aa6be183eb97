import { CARE_TYPES } from '../constants/careTypes';
import { getUtcOffsetMinutes } from './dates';

/** Returns every field of a care event. `values` needs `childId`, `loggerId`, `type`, `startAt`. */
export function createCareEventFields(values) {
  return {
    endAt: null,
    utcOffsetMinutes: getUtcOffsetMinutes(values.startAt),
    amountMl: null,
    side: null,
    leftMin: null,
    rightMin: null,
    diaper: null,
    foods: [],
    settleMin: null,
    difficulty: null,
    isTraining: false,
    wakingCount: null,
    medicineName: '',
    medicineAmount: '',
    note: '',
    importId: null,
    ...values,
  };
}

export function isRunningSleep(event) {
  return event.type === 'sleep' && event.endAt === null;
}

/** Returns the minutes of work that an event credits to its logger. Imported events credit none. */
export function getTaskMinutes(event) {
  if (event.importId) {
    return 0;
  }
  return event.type === 'sleep' ? (event.settleMin ?? 0) : CARE_TYPES[event.type].taskMinutes;
}
