import { compareDates } from './compareDates';
import { getAge } from './dates';
import {
  findSuccessor,
  getDoseSeason,
  getVaccine,
  isCountedToward,
  listProducts,
  VACCINES,
} from './vaccines';

/**
 * Returns one child's doses as `{ key, vaccine, doseNo, date, records }`, oldest first. Records of
 * the same dose are merged under the latest of their dates, so no interval is counted short.
 */
export function listGivenDoses(vaccineRecords) {
  const dosesByKey = new Map();
  const records = vaccineRecords
    .filter((record) => !record.deleted && getVaccine(record.vaccineCode))
    .sort((a, b) => compareDates(a.date, b.date));
  for (const record of records) {
    const { vaccineCode, doseNo, date } = record;
    const vaccine = getVaccine(vaccineCode);
    const key = `${vaccineCode}/${getDoseSeason(vaccine, date)}/${doseNo}`;
    const duplicates = dosesByKey.get(key)?.records ?? [];
    dosesByKey.set(key, { key, vaccine, doseNo, date, records: [...duplicates, record] });
  }
  return [...dosesByKey.values()].sort((a, b) => compareDates(a.date, b.date));
}

/** Returns `{ vaccine, doses }` for each product in `givenDoses`, in the table's order. */
export function groupDosesByVaccine(givenDoses) {
  return VACCINES.map((vaccine) => ({
    vaccine,
    doses: givenDoses.filter((dose) => dose.vaccine === vaccine),
  })).filter(({ doses }) => doses.length > 0);
}

/** Returns the `syncStatus` of an unsent record among `givenDoses`, or undefined. */
export function findSyncStatus(givenDoses) {
  return givenDoses.flatMap(({ records }) => records).find((record) => record.syncStatus)
    ?.syncStatus;
}

/** Returns the `doseCountByStartAge` entry of a late start, or undefined for a standard start. */
function findLateStart({ doseCountByStartAge = [] }, firstDose, birthDate) {
  const { months } = getAge(birthDate, firstDose.date);
  return doseCountByStartAge
    .slice(1)
    .filter(({ fromMonths }) => months >= fromMonths)
    .at(-1);
}

/**
 * Returns a vaccine's progress as `{ vaccine, doses, lastDoseNo, doseCount, hasStandardIntervals }`.
 * `date` selects the season of an annual vaccine.
 */
export function getSeries(vaccine, { givenDoses, birthDate, date }) {
  const season = getDoseSeason(vaccine, date);
  const doses = givenDoses.filter(
    (dose) =>
      isCountedToward(dose.vaccine, vaccine) && getDoseSeason(vaccine, dose.date) === season,
  );
  const [firstDose] = doses;
  const lateStart = firstDose && findLateStart(vaccine, firstDose, birthDate);
  const givenProducts = listProducts(vaccine).filter((product) =>
    doses.some((dose) => dose.vaccine === product),
  );
  // After a change of product, the numbering may have started again from 1.
  const visitCount = new Set(doses.map((dose) => dose.date)).size;

  return {
    vaccine,
    doses,
    lastDoseNo: Math.max(visitCount, ...doses.map(({ doseNo }) => doseNo)),
    // Without dose 1, the age at the start is unknown.
    doseCount: lateStart && firstDose.doseNo === 1 ? lateStart.doseCount : vaccine.doseCount,
    hasStandardIntervals: !lateStart && givenProducts.length <= 1,
  };
}

/** Returns the product that the series was given with. Of two, it is the one with more doses. */
export function findGivenProduct(vaccine, history) {
  const givenProducts = getSeries(vaccine, history).doses.map((dose) => dose.vaccine);
  return listProducts(vaccine)
    .filter((product) => givenProducts.includes(product))
    .sort((a, b) => b.doseCount - a.doseCount)[0];
}

/** Returns the product of the vaccine's group that the parents selected, or undefined. */
export function findSelectedProduct(vaccine, vaccineSelections) {
  return listProducts(vaccine).find(({ vaccineCode }) => vaccineSelections.includes(vaccineCode));
}

/** The latest visit decides between a combined vaccine and its parts; without one, the birth date. */
function isSuccessorInUse(successor, { givenDoses, birthDate }) {
  const doses = givenDoses.filter(
    ({ vaccine }) => vaccine === successor || findSuccessor(vaccine) === successor,
  );
  if (doses.length === 0) {
    return birthDate >= successor.defaultForBirthsFrom;
  }
  return doses.some(({ vaccine, date }) => vaccine === successor && date === doses.at(-1).date);
}

function isFollowed(vaccine, history, vaccineSelections) {
  if (vaccine.replacedVaccineCodes) {
    return isSuccessorInUse(vaccine, history);
  }
  if (vaccine.isLegacy) {
    return !isSuccessorInUse(findSuccessor(vaccine), history);
  }
  const defaultProduct = vaccine.category === 'routine' ? listProducts(vaccine)[0] : undefined;
  const product =
    findGivenProduct(vaccine, history) ??
    findSelectedProduct(vaccine, vaccineSelections) ??
    defaultProduct;
  return product === vaccine;
}

/** Returns the routine, selected and started vaccines, with one product of each group. */
export function listFollowedVaccines(history, vaccineSelections) {
  return VACCINES.filter((vaccine) => isFollowed(vaccine, history, vaccineSelections));
}
