import { getSleepEnd } from './sleepIntervals';

/** These can need action, so a later record by the reader does not replace them. */
const PERSISTENT_TYPES = ['medicine', 'note'];
const FEED_TYPES = ['breast', 'bottle'];

const PREVIEW_LINE_COUNT = 3;
/** Home's tiles already show the last feed and diaper, but not these. */
const PREVIEW_PRIORITY_TYPES = [...PERSISTENT_TYPES, 'sleep'];

const getEventEnd = (event) =>
  event.type === 'sleep' ? getSleepEnd(event, Infinity) : event.startAt;

/**
 * Returns the partner's events that the reader may have missed: those that are not dismissed and
 * come after `lastOwnLogAt`. It returns none unless one of them began by `openedAt`, because the
 * timeline already shows what arrives while the app is open.
 */
export function listHandoverEvents(partnerEvents, { dismissedIds, lastOwnLogAt, openedAt }) {
  const events = partnerEvents.filter(
    (event) =>
      !dismissedIds.includes(event.id) &&
      (PERSISTENT_TYPES.includes(event.type) || getEventEnd(event) > lastOwnLogAt),
  );
  return events.some(({ startAt }) => startAt <= openedAt) ? events : [];
}

/** Groups the events of a handover. `events` and every returned list are newest first. */
export function groupHandoverEvents(events) {
  const filterByType = (types) => events.filter(({ type }) => types.includes(type));
  const summarizedTypes = [...FEED_TYPES, ...PERSISTENT_TYPES, 'food', 'sleep', 'diaper'];
  return {
    feeds: filterByType(FEED_TYPES),
    meals: filterByType(['food']),
    sleeps: filterByType(['sleep']),
    diapers: filterByType(['diaper']),
    doses: filterByType(['medicine']),
    others: events.filter(({ type }) => !summarizedTypes.includes(type)),
    notes: events.filter(({ note }) => note !== ''),
  };
}

/** Returns the lines of a collapsed handover, in the order of `lines`. Each has a care `type`. */
export function selectPreviewLines(lines) {
  const prioritizedLines = [
    ...PREVIEW_PRIORITY_TYPES.flatMap((type) => lines.filter((line) => line.type === type)),
    ...lines.filter(({ type }) => !PREVIEW_PRIORITY_TYPES.includes(type)),
  ];
  return lines.filter((line) => prioritizedLines.indexOf(line) < PREVIEW_LINE_COUNT);
}
