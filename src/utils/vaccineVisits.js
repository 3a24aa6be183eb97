import { addDaysToDate } from './dates';
import { findSuccessor, isCountedToward, listProducts, getVaccine, VACCINES } from './vaccines';
import { getUpcomingDosesOfChild } from './vaccineSchedule';
import { findGivenProduct, findSelectedProduct, getSeries, listGivenDoses } from './vaccineSeries';

/** Clinics give some doses before the standard timing, so a visit also offers those due soon. */
const SUGGESTION_LEAD_DAYS = 35;

/** Returns false for a vaccine whose product the parents have neither selected nor recorded. */
export function isProductKnown(vaccine, history, vaccineSelections) {
  return (
    listProducts(vaccine).length === 1 ||
    Boolean(findGivenProduct(vaccine, history) ?? findSelectedProduct(vaccine, vaccineSelections))
  );
}

/**
 * Returns every vaccine as `{ vaccine, nextDoseNo, isSuggested }` for a visit on `date`. Later
 * records are ignored, so past visits can be entered in any order.
 */
export function listVisitOptions({ child, vaccineRecords, date }) {
  const pastRecords = vaccineRecords.filter((record) => record.date <= date);
  const history = { birthDate: child.birthDate, givenDoses: listGivenDoses(pastRecords), date };
  const lastDueDate = addDaysToDate(date, SUGGESTION_LEAD_DAYS);

  function listAlternatives({ vaccineCode }) {
    const vaccine = getVaccine(vaccineCode);
    const successor = findSuccessor(vaccine);
    if (successor && date >= successor.defaultForBirthsFrom) {
      return [vaccine, successor];
    }
    return isProductKnown(vaccine, history, child.vaccineSelections)
      ? [vaccine]
      : listProducts(vaccine);
  }

  const suggestions = getUpcomingDosesOfChild(child, pastRecords, date)
    .filter(({ status, dueDate }) => status !== 'expired' && (dueDate ?? date) <= lastDueDate)
    .flatMap(listAlternatives);

  return VACCINES.map((vaccine) => ({
    vaccine,
    nextDoseNo: Math.min(getSeries(vaccine, history).lastDoseNo + 1, vaccine.doseCount),
    isSuggested: suggestions.includes(vaccine),
  }));
}

/**
 * Returns `{ reason, givenDose }` if `dose` (`{ vaccine, doseNo }`) on `history.date` contradicts a
 * given dose, or null. `reason` is 'duplicate', 'mustBeLater' or 'mustBeEarlier'. The schedule's
 * ages and intervals are not checked: a dose that was given early is a fact to record.
 */
export function findDoseConflict({ vaccine, doseNo }, history) {
  // A 5-in-1 dose counts toward Hib, but its number continues the 4-in-1 series.
  const doses = getSeries(vaccine, history).doses.filter((other) =>
    isCountedToward(vaccine, other.vaccine),
  );
  const conflictTests = {
    duplicate: (other) => other.doseNo === doseNo,
    mustBeLater: (other) => other.doseNo < doseNo && other.date >= history.date,
    mustBeEarlier: (other) => other.doseNo > doseNo && other.date <= history.date,
  };
  for (const [reason, isConflict] of Object.entries(conflictTests)) {
    const givenDose = doses.find(isConflict);
    if (givenDose) {
      return { reason, givenDose };
    }
  }
  return null;
}

/** Returns two of `vaccines` that one visit cannot both have, or undefined. */
export function findAlternativePair(vaccines) {
  return vaccines
    .flatMap((first) => vaccines.map((second) => [first, second]))
    .find(([first, second]) => first !== second && isCountedToward(first, second));
}
