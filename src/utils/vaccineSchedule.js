import { compareDates, getEarliest, getLatest } from './compareDates';
import { addDaysToDate, addMonthsToDate } from './dates';
import { getDoseRule, getSeasonYear, isInjectedLiveVaccine } from './vaccines';
import {
  findSelectedProduct,
  getSeries,
  listFollowedVaccines,
  listGivenDoses,
} from './vaccineSeries';

const LIVE_VACCINE_INTERVAL_DAYS = 28;
const NO_LAST_DATE = '9999-12-31';

/** The school year before elementary school. A child born on 1 April belongs to the older class. */
function getPreschoolYear(birthDate) {
  const year = Number(birthDate.slice(0, 4)) + (birthDate.slice(5) <= '04-01' ? 5 : 6);
  return { firstDate: `${year}-04-01`, lastDate: `${year + 1}-03-31` };
}

function getEarliestDueDate(rule, { vaccine, doses }, { birthDate, givenDoses }) {
  const lastLiveDose = givenDoses.filter((dose) => isInjectedLiveVaccine(dose.vaccine)).at(-1);
  const addInterval = (dose, dayCount) => dose && addDaysToDate(dose.date, dayCount ?? 0);
  return getLatest([
    rule.windowRule
      ? getPreschoolYear(birthDate).firstDate
      : addDaysToDate(birthDate, rule.minAgeDays),
    addInterval(doses.at(-1), rule.intervalFromPrevDays),
    // If dose 1 was not entered, this counts from a later dose, so the result is never too early.
    addInterval(doses.find(({ doseNo }) => doseNo === 1) ?? doses[0], rule.intervalFromFirstDays),
    isInjectedLiveVaccine(vaccine) && addInterval(lastLiveDose, LIVE_VACCINE_INTERVAL_DAYS),
  ]);
}

function getLastEligibleDate({ maxAgeDays, maxAgeMonths, windowRule }, birthDate) {
  return getEarliest([
    maxAgeDays && addDaysToDate(birthDate, maxAgeDays),
    maxAgeMonths && addDaysToDate(addMonthsToDate(birthDate, maxAgeMonths), -1),
    windowRule && getPreschoolYear(birthDate).lastDate,
    NO_LAST_DATE,
  ]);
}

function findNextDose(vaccine, history) {
  const { birthDate, date: today } = history;
  const series = getSeries(vaccine, history);
  if (series.lastDoseNo >= series.doseCount) {
    return null;
  }
  const dose = { vaccineCode: vaccine.vaccineCode, doseNo: series.lastDoseNo + 1 };

  if (!series.hasStandardIntervals) {
    const lastDate = getLastEligibleDate(getDoseRule(vaccine, vaccine.doseCount), birthDate);
    return { ...dose, dueDate: null, status: today > lastDate ? 'expired' : 'consultDoctor' };
  }

  const rule = getDoseRule(vaccine, dose.doseNo);
  const dueDate = getEarliestDueDate(rule, series, history);
  if (getLatest([today, dueDate]) > getLastEligibleDate(rule, birthDate)) {
    return { ...dose, dueDate, status: 'expired' };
  }
  return { ...dose, dueDate, status: dueDate < today ? 'overdue' : 'upcoming' };
}

/** Returns the due date of dose 1 in the first season from `seasonYear` that the child can meet. */
function findSeasonDueDate(vaccine, seasonYear, { birthDate, date: today }) {
  const months = vaccine.recommendedCalendarMonths;
  const firstDate = `${seasonYear}-${String(months[0]).padStart(2, '0')}-01`;
  const minAgeDate = addDaysToDate(birthDate, getDoseRule(vaccine, 1).minAgeDays);
  const dueDate = getLatest([firstDate, minAgeDate]);
  return getLatest([today, dueDate]) < addMonthsToDate(firstDate, months.length)
    ? dueDate
    : findSeasonDueDate(vaccine, seasonYear + 1, { birthDate, date: today });
}

/** An annual dose is never overdue: it is listed while its season lasts, then for the next one. */
function findNextAnnualDose(vaccine, history, vaccineSelections) {
  const seasonYear = getSeasonYear(history.date);
  const isStarted = getSeries(vaccine, history).lastDoseNo > 0;
  const nextDose = isStarted && findNextDose(vaccine, history);
  if (nextDose && getLatest([history.date, nextDose.dueDate]) <= `${seasonYear + 1}-03-31`) {
    return nextDose.status === 'overdue' ? { ...nextDose, status: 'upcoming' } : nextDose;
  }
  const product = findSelectedProduct(vaccine, vaccineSelections);
  if (!product) {
    return null;
  }
  const dueDate = findSeasonDueDate(product, seasonYear + (isStarted ? 1 : 0), history);
  return { vaccineCode: product.vaccineCode, doseNo: 1, dueDate, status: 'upcoming' };
}

/**
 * Returns the next dose of each followed series of one child, by due date, as
 * `{ vaccineCode, doseNo, dueDate, status }`. `status` is 'upcoming', 'overdue', 'expired' or
 * 'consultDoctor'. `dueDate` is null where the table has no interval. `vaccineSelections` holds the
 * codes of the chosen rotavirus product and voluntary vaccines.
 */
export function getUpcomingDoses({ birthDate, vaccineRecords, today, vaccineSelections = [] }) {
  const history = { birthDate, givenDoses: listGivenDoses(vaccineRecords), date: today };
  return listFollowedVaccines(history, vaccineSelections)
    .map((vaccine) =>
      vaccine.repeatsAnnually
        ? findNextAnnualDose(vaccine, history, vaccineSelections)
        : findNextDose(vaccine, history),
    )
    .filter(Boolean)
    .sort((a, b) => compareDates(a.dueDate ?? NO_LAST_DATE, b.dueDate ?? NO_LAST_DATE));
}

/** Returns `getUpcomingDoses` for a child's profile. `vaccineRecords` can hold other children's. */
export function getUpcomingDosesOfChild(child, vaccineRecords, today) {
  return getUpcomingDoses({
    birthDate: child.birthDate,
    vaccineSelections: child.vaccineSelections,
    vaccineRecords: vaccineRecords.filter(({ childId }) => childId === child.id),
    today,
  });
}
