import { addDaysToDate, toDateString } from '../utils/dates';
import { groupHandoverEvents } from '../utils/handover';
import { describeCareEvent, getCareEventTitle } from './careText';
import { formatDateTime, formatTime, joinDetails, joinList } from './formatters';
import i18next from '.';

/** Formats the time alone for today, and with its date otherwise. */
function formatRecentTime(instant, today) {
  return toDateString(instant) === today ? formatTime(instant) : formatDateTime(instant, today);
}

/** `events` are newest first. */
export function describeHandoverPeriod(events, today) {
  const { startAt } = events.at(-1);
  const count = events.length;
  return toDateString(startAt) === addDaysToDate(today, -1)
    ? i18next.t('handover.sinceYesterday', { count, time: formatTime(startAt) })
    : i18next.t('handover.since', { count, time: formatRecentTime(startAt, today) });
}

function listFeedDetails(feed) {
  return [getCareEventTitle(feed), describeCareEvent(feed)];
}

function listSleepDetails(sleep) {
  return [
    describeCareEvent(sleep),
    sleep.endAt !== null && i18next.t('handover.wokeAt', { time: formatTime(sleep.endAt) }),
  ];
}

/** Returns the lines of a handover as `{ key, type, label, text }`. `type` is a care type. */
export function listHandoverLines(events, today) {
  const { feeds, meals, sleeps, diapers, doses, others, notes } = groupHandoverEvents(events);

  const createLine = (event, label, details) => ({
    key: `${label}/${event.id}`,
    type: event.type,
    label,
    text: joinDetails([formatRecentTime(event.startAt, today), ...details]),
  });
  const createLatestLines = (group, name, listDetails = (event) => [describeCareEvent(event)]) =>
    group
      .slice(0, 1)
      .map((event) =>
        createLine(event, i18next.t(`handover.latest.${name}`), [
          ...listDetails(event),
          group.length > 1 && i18next.t('handover.total', { eventCount: group.length }),
        ]),
      );
  const otherTypes = [...new Set(others.map(({ type }) => type))];

  return [
    ...createLatestLines(feeds, 'feed', listFeedDetails),
    ...createLatestLines(meals, 'meal'),
    ...createLatestLines(sleeps, 'sleep', listSleepDetails),
    ...createLatestLines(diapers, 'diaper'),
    ...doses.map((dose) =>
      createLine(dose, i18next.t('care.types.medicine'), [describeCareEvent(dose)]),
    ),
    ...otherTypes.map((type) => ({
      key: type,
      type,
      label: i18next.t(`care.types.${type}`),
      text: joinList(
        others
          .filter((event) => event.type === type)
          .reverse()
          .map(({ startAt }) => formatRecentTime(startAt, today)),
      ),
    })),
    ...notes.map((event) => ({
      ...createLine(event, i18next.t('care.types.note'), [event.note]),
      type: 'note',
    })),
  ];
}
