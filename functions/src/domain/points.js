import { getLogSubject } from './subjects.js';

// A log is a care event or a chore log.

export const LOG_COLLECTIONS = ['careEvents', 'choreLogs'];
export const POINTS_BY_REASON = { record: 10, night_bonus: 5 };

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 5;
const MINUTE_MS = 60 * 1000;

const getLogTime = (log) => log.startAt ?? log.at;

/** Uses the log's own UTC offset, so the server and both phones agree in any time zone. */
export function isNightLog(log) {
  const hour = new Date(getLogTime(log) + log.utcOffsetMinutes * MINUTE_MS).getUTCHours();
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** Returns the uid that a log credits: a chore's assignee, or a care event's logger. */
export function getCreditedUserId(log) {
  return log.assigneeId ?? log.loggerId;
}

/** Returns what a log earns as `{ userId, reason, delta, subject, at }`. `log` can be undefined. */
export function listLogAwards(log) {
  if (!log || log.deleted || log.importId || log.type === 'note') {
    return [];
  }
  const reasons = isNightLog(log) ? ['record', 'night_bonus'] : ['record'];
  return reasons.map((reason) => ({
    userId: getCreditedUserId(log),
    reason,
    delta: POINTS_BY_REASON[reason],
    subject: getLogSubject(log),
    at: getLogTime(log),
  }));
}

export function sumDeltas(entries) {
  return entries.reduce((total, { delta }) => total + delta, 0);
}

/** Returns the points of a log: 0 for a deleted or imported one and for a note. */
export function getLogPoints(log) {
  return sumDeltas(listLogAwards(log));
}
