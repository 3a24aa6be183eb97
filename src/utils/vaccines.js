import vaccineSchedule from '../data/vaccineSchedule.json';

export const VACCINES = vaccineSchedule.vaccines;

/** The first day of the month that the table describes. */
export const SCHEDULE_DATE = `${vaccineSchedule.asOf}-01`;

const VACCINES_BY_CODE = new Map(VACCINES.map((vaccine) => [vaccine.vaccineCode, vaccine]));

/** Returns undefined for a code that only a newer version of the app knows. */
export function getVaccine(vaccineCode) {
  return VACCINES_BY_CODE.get(vaccineCode);
}

export function getDoseRule({ vaccineCode }, doseNo) {
  return vaccineSchedule.doses.find(
    (rule) => rule.vaccineCode === vaccineCode && rule.doseNo === doseNo,
  );
}

export function isInjectedLiveVaccine({ isLive, route }) {
  return isLive && route === 'injection';
}

/** Returns the products of the vaccine's `exclusiveGroup`, or only the vaccine if it has none. */
export function listProducts(vaccine) {
  const { exclusiveGroup } = vaccine;
  return exclusiveGroup
    ? VACCINES.filter((other) => other.exclusiveGroup === exclusiveGroup)
    : [vaccine];
}

/** Returns the combined vaccine that replaced a legacy one, or undefined. */
export function findSuccessor({ vaccineCode }) {
  return VACCINES.find((other) => other.replacedVaccineCodes?.includes(vaccineCode));
}

/** Returns whether a dose of `givenVaccine` advances the series of `vaccine`. */
export function isCountedToward(givenVaccine, vaccine) {
  return (
    listProducts(vaccine).includes(givenVaccine) ||
    findSuccessor(vaccine) === givenVaccine ||
    vaccine.continuedVaccineCode === givenVaccine.vaccineCode
  );
}

/** Returns the year in which the season of `date` began. A season runs from September to August. */
export function getSeasonYear(date) {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= '09-01' ? year : year - 1;
}

/** Returns the season of an annual vaccine's dose on `date`, and null for any other vaccine. */
export function getDoseSeason(vaccine, date) {
  return vaccine.repeatsAnnually ? getSeasonYear(date) : null;
}
