import { MINUTE_MS } from '../../src/constants/time';
import { addDaysToDate, toInstant } from '../../src/utils/dates';
import { buildCareEvent } from './factories';

/** Five nights with rising sleep, and falling wakings and settle time. */
export const IMPROVING_NIGHTS = [
  { totalMin: 480, wakingCount: 4, settleMin: 40 },
  { totalMin: 500, wakingCount: 3, settleMin: 30 },
  { totalMin: 540, wakingCount: 2, settleMin: 25 },
  { totalMin: 570, wakingCount: 1, settleMin: 15 },
  { totalMin: 590, wakingCount: 1, settleMin: 5 },
];

/** An active plan of Hana. `values` needs `startDate`. */
export function buildSleepPlan(values) {
  return {
    id: 'plan',
    childId: 'hana',
    method: 'Chair method',
    endDate: null,
    active: true,
    ...values,
  };
}

/** A sleep of Hana between two local `yyyy-MM-ddTHH:mm` times. Without `end` it is running. */
export function buildSleep(start, end, values) {
  const endAt = end ? toInstant(end) : null;
  return buildCareEvent({ type: 'sleep', startAt: toInstant(start), endAt, ...values });
}

/** One sleep from 20:00 for each of `nights`, on consecutive dates from `startDate`. */
export function buildNightSleeps({ loggerId, startDate }, nights) {
  return nights.map(({ totalMin, ...values }, index) => {
    const startAt = toInstant(`${addDaysToDate(startDate, index)}T20:00`);
    const endAt = startAt + totalMin * MINUTE_MS;
    return buildCareEvent({ loggerId, type: 'sleep', startAt, endAt, isTraining: true, ...values });
  });
}

/** Returns the `records` option of a test family with a plan and its `nights`. */
export function createPlanRecords(startDate, nights = IMPROVING_NIGHTS, planValues) {
  return ({ mioId }) => ({
    sleepPlans: [buildSleepPlan({ startDate, ...planValues })],
    careEvents: buildNightSleeps({ loggerId: mioId, startDate }, nights),
  });
}
