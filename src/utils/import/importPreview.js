import { CARE_TYPES } from '../../constants/careTypes';
import { addDaysToDate, addMonthsToDate, getAge } from '../dates';

export function countRecords(records) {
  return Object.values(records).reduce((total, items) => total + items.length, 0);
}

/** Returns `{ kind, count }` for each care type and other collection that has records. */
export function countRecordsByKind({ careEvents, ...otherCollections }) {
  const counts = Object.fromEntries(Object.keys(CARE_TYPES).map((type) => [type, 0]));
  for (const { type } of careEvents) {
    counts[type] += 1;
  }
  for (const [collection, items] of Object.entries(otherCollections)) {
    counts[collection] = items.length;
  }
  return Object.entries(counts)
    .map(([kind, count]) => ({ kind, count }))
    .filter(({ count }) => count > 0);
}

/** Returns the birth date that the file's printed age implies if `child` has another, or null. */
export function findBirthDateConflict(fileChild, child) {
  if (!fileChild?.age) {
    return null;
  }
  const { date, age } = fileChild;
  const birthDate = addMonthsToDate(addDaysToDate(date, -age.days), -age.months);
  // Birth dates near a month's end can give the same age.
  const profileAge = getAge(child.birthDate, date);
  const hasSameAge =
    child.birthDate <= date && profileAge.months === age.months && profileAge.days === age.days;
  return hasSameAge || birthDate === child.birthDate ? null : birthDate;
}

/** Returns the only one of `children` with the file's name or else its age, or undefined. */
export function findMatchingChild(fileChild, children) {
  const matchesByName = children.filter(({ name }) => name === fileChild?.name);
  const matchesByAge = children.filter(
    (child) => fileChild?.age && !findBirthDateConflict(fileChild, child),
  );
  return [matchesByName, matchesByAge].find((matches) => matches.length === 1)?.[0];
}
