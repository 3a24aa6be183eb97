import { CARE_TYPES } from '../constants/careTypes';
import { getTaskMinutes } from './careEvents';

/**
 * Returns one `{ uid, minutes, record, careTask, choreTypeId }` for each record that credits work.
 * A care event credits its logger and has `careTask`; a chore credits its assignee.
 */
export function listWorkItems({ careEvents, choreLogs }) {
  const careItems = careEvents.map((record) => ({
    uid: record.loggerId,
    minutes: getTaskMinutes(record),
    careTask: CARE_TYPES[record.type].task,
    record,
  }));
  const choreItems = choreLogs.map((record) => ({
    uid: record.assigneeId,
    minutes: record.minutes,
    choreTypeId: record.choreTypeId,
    record,
  }));
  return [...careItems, ...choreItems].filter(({ minutes }) => minutes > 0);
}

/** Returns an object from uid to the total minutes of `workItems`. */
export function sumMinutesByParent(workItems) {
  const totals = {};
  for (const { uid, minutes } of workItems) {
    totals[uid] = (totals[uid] ?? 0) + minutes;
  }
  return totals;
}
