import { compareDates } from './compareDates';
import { addDaysToDate, toDateString, toInstant } from './dates';
import { getUpcomingDosesOfChild } from './vaccineSchedule';

const REMINDER_TIME = '09:00';
const LEAD_DAYS = { due: 0, advance: 7 };

/** iOS keeps 64 pending notifications for an app. */
export const MAX_REMINDER_COUNT = 60;

function listChildNotices(child, vaccineRecords, { kinds, today }) {
  const doses = getUpcomingDosesOfChild(child, vaccineRecords, today).filter(
    ({ status }) => status === 'upcoming',
  );
  const dueDates = [...new Set(doses.map(({ dueDate }) => dueDate))];
  return dueDates.flatMap((dueDate) =>
    kinds.map((kind) => ({
      date: addDaysToDate(dueDate, -LEAD_DAYS[kind]),
      kind,
      child,
      dueDate,
      doses: doses.filter((dose) => dose.dueDate === dueDate),
    })),
  );
}

/**
 * Returns the nearest reminders after `now` as `{ date, at, notices }`, one for each date. A notice
 * is `{ kind, child, dueDate, doses }`. `kinds` lists the enabled ones of 'advance' and 'due'.
 */
export function planVaccineReminders({ children, vaccineRecords, kinds, now }) {
  const notices = children
    .filter((child) => !child.archived)
    .flatMap((child) =>
      listChildNotices(child, vaccineRecords, { kinds, today: toDateString(now) }),
    )
    .sort((a, b) => compareDates(a.dueDate, b.dueDate));

  return [...new Set(notices.map(({ date }) => date))]
    .sort()
    .map((date) => ({
      date,
      at: toInstant(`${date}T${REMINDER_TIME}`),
      notices: notices.filter((notice) => notice.date === date),
    }))
    .filter(({ at }) => at > now)
    .slice(0, MAX_REMINDER_COUNT);
}
