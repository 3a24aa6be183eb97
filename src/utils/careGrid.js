import { CARE_TYPES } from '../constants/careTypes';

const SOLIDS_AGE_MONTHS = 6;
const WEANING_AGE_MONTHS = 12;

function listLargeTypes(ageMonths, solidsStarted) {
  if (ageMonths >= WEANING_AGE_MONTHS) {
    return ['food', 'bottle', 'sleep', 'diaper'];
  }
  const infantTypes = ['breast', 'bottle', 'sleep', 'diaper'];
  return solidsStarted || ageMonths >= SOLIDS_AGE_MONTHS ? [...infantTypes, 'food'] : infantTypes;
}

/** Returns the care types of Home's large tiles, its small buttons and the More sheet. */
export function getCareGrid({ ageMonths, solidsStarted }) {
  const largeTypes = listLargeTypes(ageMonths, solidsStarted);
  const smallTypes = ['bath', 'play'];
  const moreTypes = Object.keys(CARE_TYPES).filter(
    (type) => !largeTypes.includes(type) && !smallTypes.includes(type),
  );
  return { largeTypes, smallTypes, moreTypes };
}
