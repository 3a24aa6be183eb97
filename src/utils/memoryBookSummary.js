import { getCareTotals } from './careTotals';
import { addDaysToDate, countDaysBetween, getDateRange, toDateString } from './dates';
import { getFirstDate, getLastDate } from './memoryMonths';
import { isInRange } from './partitions';
import { listWorkItems, sumMinutesByParent } from './workload';
import { sortGrowthEntries } from './growth';
import { getEarliest, getLatest } from './compareDates';

/**
 * Returns the last `field` measured from `firstDate` to `lastDate` as `{ value, change }`, or null.
 * `change` is since the last earlier measurement, or else the period's first, or else null.
 */
function summarizeMeasurement(growthEntries, field, firstDate, lastDate) {
  const entries = sortGrowthEntries(
    growthEntries.filter((entry) => entry[field] !== null && entry.date <= lastDate),
  );
  const firstIndex = entries.findIndex((entry) => entry.date >= firstDate);
  if (firstIndex === -1) {
    return null;
  }
  const [baseline, latest] = [entries[Math.max(0, firstIndex - 1)], entries.at(-1)];
  // The rounding removes floating-point error: 6.4 - 6.1 is 0.3000000000000007.
  const change = Number((latest[field] - baseline[field]).toFixed(3));
  return { value: latest[field], change: baseline === latest ? null : change };
}

/**
 * Days before the birth, before the log began or after today do not count towards an average. A log
 * that began by the day after the birth counts from the birth.
 */
function countLoggedDays({ month, birthDate, familyCreatedAt, firstEventAt, now }) {
  const logStartDate = toDateString(Math.min(familyCreatedAt, firstEventAt));
  const startDate = logStartDate <= addDaysToDate(birthDate, 1) ? birthDate : logStartDate;
  const firstDate = getLatest([getFirstDate(month), startDate]);
  const lastDate = getEarliest([getLastDate(month), toDateString(now)]);
  return Math.max(1, countDaysBetween(firstDate, lastDate) + 1);
}

/**
 * Returns one child's figures for `month`. `careEvents` must cover `getCareQueryRange` of the
 * month. A parent's minutes are their care of this child plus the family's chores.
 */
export function summarizeMonth({ month, child, familyCreatedAt, records, now }) {
  const { id: childId, birthDate } = child;
  const [firstDate, lastDate] = [getFirstDate(month), getLastDate(month)];
  const range = getDateRange(getLatest([firstDate, birthDate]), lastDate);
  const isOfChild = (record) => record.childId === childId;
  const childEvents = records.careEvents.filter(isOfChild);
  const careEvents = childEvents.filter(({ startAt }) => isInRange(startAt, range));
  const choreLogs = records.choreLogs.filter(({ at }) => isInRange(at, range));
  const growthEntries = records.growthEntries.filter(isOfChild);
  const firstEventAt = Math.min(...careEvents.map(({ startAt }) => startAt));
  const totals = getCareTotals(childEvents, range, now);

  return {
    dayCount: countLoggedDays({ month, birthDate, familyCreatedAt, firstEventAt, now }),
    totals,
    hasCare: Object.values(sumCareTotals([totals])).some((value) => value > 0),
    minutesByParent: sumMinutesByParent(listWorkItems({ careEvents, choreLogs })),
    weight: summarizeMeasurement(growthEntries, 'weightKg', firstDate, lastDate),
    height: summarizeMeasurement(growthEntries, 'heightCm', firstDate, lastDate),
  };
}

/** Returns the sums of `summarizeMonth` totals that the book prints. */
export function sumCareTotals(totalsList) {
  const sum = (getValue) => totalsList.reduce((total, totals) => total + getValue(totals), 0);
  return {
    feedCount: sum(({ feedCount }) => feedCount),
    mealCount: sum(({ counts }) => counts.food),
    diaperCount: sum(({ counts }) => counts.diaper),
    sleepMinutes: sum(({ sleepMinutes }) => sleepMinutes),
  };
}

/**
 * Returns the thank-yous that have a note, oldest first. Of more than `maxCount`, it keeps each
 * sender's longest distinct notes in turn, so that both parents are quoted.
 */
export function selectThankYouNotes(thankYous, maxCount) {
  const sortByTime = (items) => items.sort((a, b) => a.at - b.at);
  const notes = thankYous.filter(({ note }) => note !== '');
  if (notes.length <= maxCount) {
    return sortByTime(notes);
  }
  const distinctNotes = [...new Map(notes.map((item) => [item.note, item])).values()];
  const countsBySender = {};
  const rankedNotes = distinctNotes
    .sort((a, b) => b.note.length - a.note.length)
    .map((item) => {
      countsBySender[item.fromId] = (countsBySender[item.fromId] ?? 0) + 1;
      return { item, rank: countsBySender[item.fromId] };
    })
    .sort((a, b) => a.rank - b.rank);
  return sortByTime(rankedNotes.slice(0, maxCount).map(({ item }) => item));
}
