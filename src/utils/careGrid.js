import { CARE_TYPES } from '../constants/careTypes';

const SOLIDS_AGE_MONTHS = 6;
const WEANING_AGE_MONTHS = 12;
const SMALL_TYPES = ['bath', 'play'];

function listLargeTypes(ageMonths, solidsStarted) {
  if (ageMonths >= WEANING_AGE_MONTHS) {
    return ['food', 'bottle', 'sleep', 'diaper'];
  }
  const infantTypes = ['breast', 'bottle', 'sleep', 'diaper'];
  return solidsStarted || ageMonths >= SOLIDS_AGE_MONTHS ? [...infantTypes, 'food'] : infantTypes;
}

/**
 * Returns the care types of Home's large tiles, its small buttons and the More sheet. A type in
 * `pinnedTypes` gets a small button and stays in the More sheet, where it can be unpinned.
 */
export function getCareGrid({ ageMonths, solidsStarted, pinnedTypes = [] }) {
  const largeTypes = listLargeTypes(ageMonths, solidsStarted);
  const moreTypes = Object.keys(CARE_TYPES).filter(
    (type) => !largeTypes.includes(type) && !SMALL_TYPES.includes(type),
  );
  const smallTypes = [...SMALL_TYPES, ...moreTypes.filter((type) => pinnedTypes.includes(type))];
  return { largeTypes, smallTypes, moreTypes };
}
