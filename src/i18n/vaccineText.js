import { countDaysBetween } from '../utils/dates';
import { getVaccine, SCHEDULE_DATE } from '../utils/vaccines';
import { formatDate, joinList } from './formatters';
import i18next from '.';

/** A due date further away than this shows without a day count. */
const MAX_COUNTED_DAYS = 99;

/** `nameField` is 'name', which includes the product, or 'shortName'. */
export function getVaccineName(vaccine, nameField = 'name') {
  return vaccine[nameField][i18next.resolvedLanguage];
}

export function getDoseTitle({ vaccineCode, doseNo }, key = 'health.vaccines.doseTitle') {
  const vaccine = getVaccine(vaccineCode);
  const name = getVaccineName(vaccine, 'shortName');
  return vaccine.doseCount === 1 ? name : i18next.t(key, { name, doseNo });
}

/** Returns `{ value, label }` for each dose number of `vaccine`. */
export function listDoseNoOptions({ doseCount }) {
  return Array.from({ length: doseCount }, (_, index) => ({
    value: index + 1,
    label: i18next.t(`health.vaccines.ordinals.${index + 1}`),
  }));
}

/** Returns the date and distance of an item of `getUpcomingDoses`, or why it has no date. */
export function listDueDateTexts({ dueDate, status }, today) {
  if (status === 'expired' || status === 'consultDoctor') {
    return [i18next.t(`health.vaccines.${status}`)];
  }
  const date = formatDate(dueDate);
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0 && status === 'upcoming') {
    return [i18next.t('health.vaccines.inSeason')];
  }
  const relativeText =
    dayCount < 0
      ? i18next.t('format.daysAgo', { count: -dayCount })
      : i18next.t(dayCount === 0 ? 'common.today' : 'health.vaccines.inDays', { count: dayCount });
  return [
    status === 'overdue' ? i18next.t('health.vaccines.dueOn', { date }) : date,
    Math.abs(dayCount) <= MAX_COUNTED_DAYS && relativeText,
  ].filter(Boolean);
}

export function describeScheduleSource() {
  return i18next.t('health.vaccines.source', { month: formatDate(SCHEDULE_DATE, 'month') });
}

/** Formats the result of `findDoseConflict` for a dose of `vaccine`. */
export function describeDoseConflict({ reason, givenDose }, { vaccine, doseNo }) {
  return i18next.t(`health.vaccines.conflicts.${reason}`, {
    name: getVaccineName(vaccine, 'shortName'),
    doseNo,
    givenDoseNo: givenDose.doseNo,
    date: formatDate(givenDose.date),
  });
}

/** Returns `{ title, body }` for an item of `planVaccineReminders`. */
export function describeReminder({ notices }) {
  const lines = notices.map(({ kind, child, dueDate, doses }) =>
    i18next.t(`health.reminders.lines.${kind}`, {
      name: child.name,
      date: formatDate(dueDate, 'short'),
      doses: joinList(doses.map((dose) => getDoseTitle(dose, 'health.reminders.dose'))),
    }),
  );
  return { title: i18next.t(`health.reminders.titles.${notices[0].kind}`), body: lines.join('\n') };
}
