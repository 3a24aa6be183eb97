import { GROWTH_METRICS } from '../../src/constants/health';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { createCareEventFields } from '../../src/utils/careEvents';
import { addDaysToDate, addMonthsToDate, toInstant } from '../../src/utils/dates';
import { getFractionalAgeMonths, listPercentileRows } from '../../src/utils/growth';
import { getUpcomingDoses } from '../../src/utils/vaccineSchedule';

/** The checkups that parents copy from the handbook when they start the log. */
const CHECKUP_MONTHS = [0, 1, 2, 3, 6, 9, 12, 18, 24, 36];
const MEASUREMENT_INTERVAL_DAYS = 30;
const ILLNESS_INTERVAL_DAYS = 45;

/** Doses due this recently are left unrecorded, so that a family can have an overdue one. */
const UNRECORDED_DAYS = 14;

/** An illness as `[hours from its first midnight, tempC, symptoms, index of a note]`. */
const ILLNESS_COURSE = [
  [8, 37.4, ['runnyNose']], [19, 38.5, ['cough', 'runnyNose'], 0], [26, 39.1, ['poorAppetite']],
  [33, 38.2, ['cough'], 1], [43, 38.6, ['cough', 'lowEnergy']], [56, 37.5, ['cough']],
  [80, 36.7, [], 2],
]; // prettier-ignore
const MEDICINE_HOURS = [35, 44];

const TEXTS = {
  en: {
    notes: ['Warm after the bath', 'Saw the doctor: a cold', 'Playing as usual'],
    medicine: { medicineName: 'Cold syrup', medicineAmount: '1 measure' },
  },
  ja: {
    notes: ['お風呂のあと体が熱い', '小児科を受診。かぜとのこと', 'いつもどおり遊んでいる'],
    medicine: { medicineName: 'かぜのシロップ', medicineAmount: '1目盛り' },
  },
};

/** Returns every `intervalDays`th date of the log, counted back from `offsetDays` before today. */
function pickDates({ dates }, intervalDays, offsetDays) {
  return dates.filter((_, index) => (dates.length - 1 - index) % intervalDays === offsetDays);
}

function generateMeasurement(child, date, { random }) {
  const ageMonths = getFractionalAgeMonths(child.birthDate, date);
  const values = Object.entries(GROWTH_METRICS).map(([metric, { field, minDecimals }]) => {
    const lastMonth = Math.max(ageMonths, 0.01);
    const { p50, p75 } = listPercentileRows({ sex: child.sex, metric, lastMonth }).at(-1);
    const value = p50 + ((p75 - p50) * random.pickInteger(20, 45)) / 100;
    // Only the second child's handbook has head circumferences, from the early checkups.
    const isMeasured = metric !== 'head' || (child.sex === 'm' && ageMonths <= 18);
    return [field, isMeasured ? Number(value.toFixed(minDecimals)) : null];
  });
  return { childId: child.id, date, ...Object.fromEntries(values), importId: null };
}

function generateGrowthEntries(child, context) {
  const checkupDates = CHECKUP_MONTHS.map((months) => addMonthsToDate(child.birthDate, months));
  return [
    ...checkupDates.filter((date) => date < context.dates[0]),
    ...pickDates(context, MEASUREMENT_INTERVAL_DAYS, 3).filter((date) => date >= child.birthDate),
  ].map((date) => generateMeasurement(child, date, context));
}

/** Follows the schedule from birth, with each visit three days after its first due date. */
function generateVaccineRecords({ id, birthDate }, { today }) {
  const vaccineRecords = [];
  let date = birthDate;
  for (;;) {
    const doses = getUpcomingDoses({ birthDate, vaccineRecords, today: date }).filter(
      ({ status }) => status === 'upcoming',
    );
    date = doses.length > 0 ? addDaysToDate(doses[0].dueDate, 3) : today;
    if (date > addDaysToDate(today, -UNRECORDED_DAYS)) {
      return vaccineRecords;
    }
    for (const { vaccineCode, doseNo, dueDate } of doses) {
      if (dueDate <= date) {
        vaccineRecords.push({ childId: id, vaccineCode, doseNo, date });
      }
    }
  }
}

function generateIllness(child, firstDate, { random, language, parentIds }) {
  const { notes, medicine } = TEXTS[language];
  const getInstant = (hours) =>
    toInstant(firstDate) + hours * HOUR_MS + random.pickInteger(0, 40) * MINUTE_MS;

  return {
    entries: ILLNESS_COURSE.map(([hours, tempC, symptoms, noteIndex]) => ({
      childId: child.id,
      at: getInstant(hours),
      tempC: (Math.round(tempC * 10) + random.pickInteger(-2, 2)) / 10,
      symptoms,
      note: notes[noteIndex] ?? '',
      importId: null,
    })),
    medicineDoses: MEDICINE_HOURS.map((hours) =>
      createCareEventFields({
        childId: child.id,
        loggerId: random.pickItem(parentIds),
        type: 'medicine',
        startAt: getInstant(hours),
        ...medicine,
      }),
    ),
  };
}

/** Each child has a measurement every 30 days, an illness every 45, and the routine vaccines. */
export function generateHealthRecords({ children, careEvents = [] }, context) {
  const addId = (record) => ({ id: context.random.createId(), ...record });
  const illnesses = children.flatMap((child, index) =>
    pickDates(context, ILLNESS_INTERVAL_DAYS, 5 + 30 * index)
      .filter((date) => date >= child.birthDate)
      .map((date) => generateIllness(child, date, context)),
  );

  return {
    growthEntries: children.flatMap((child) => generateGrowthEntries(child, context)).map(addId),
    vaccineRecords: children.flatMap((child) => generateVaccineRecords(child, context)).map(addId),
    illnessEntries: illnesses.flatMap(({ entries }) => entries).map(addId),
    careEvents: [...careEvents, ...illnesses.flatMap((item) => item.medicineDoses).map(addId)],
  };
}
