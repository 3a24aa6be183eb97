import { summarizeNights } from '../../functions/src/domain/sleepAnalysis';
import { formatSummaryText } from '../../functions/src/domain/sleepAnalysisText';
import { getNightDate, listTrainingNights } from '../../functions/src/domain/trainingNights';
import { MINUTE_MS } from '../../src/constants/time';
import { addDaysToDate, countDaysBetween, toInstant } from '../../src/utils/dates';
import { getDurationMs } from '../../src/utils/sleepHistory';

const PLAN_INTERVAL_DAYS = 30;
const PLAN_NIGHT_COUNT = 10;
const MIN_SPLIT_DURATION_MS = 300 * MINUTE_MS;

/** By night of a plan: the wakings that interrupt the first long sleep, and its settle minutes. */
const EXTRA_WAKING_COUNTS = [3, 3, 2, 3, 1, 2, 1, 0, 0, 0];
const SETTLE_MINUTES = [45, 40, 40, 30, 25, 25, 15, 15, 10, 10];

const METHODS = {
  en: ['Chair method', 'Bedtime routine', 'Pick up, put down'],
  ja: ['フェードアウト', '寝る前のルーティン', '抱っこして置く'],
};

/** One plan every 30 days, newest first. The newest is active, and its last night is tonight. */
function generatePlans(child, { dates, language, random }) {
  const plans = [];
  for (let index = dates.length - PLAN_NIGHT_COUNT; index >= 0; index -= PLAN_INTERVAL_DAYS) {
    const active = plans.length === 0;
    plans.push({
      id: random.createId(),
      childId: child.id,
      method: METHODS[language][plans.length % METHODS[language].length],
      startDate: dates[index],
      endDate: active ? null : dates[index + PLAN_NIGHT_COUNT - 1],
      active,
    });
  }
  return plans.filter(({ startDate }) => startDate >= child.birthDate);
}

function toTrainingSleeps(plan, sleep, { random }) {
  if (sleep.endAt === null || getDurationMs(sleep) < MIN_SPLIT_DURATION_MS) {
    return [{ ...sleep, isTraining: true }];
  }
  const nightIndex = countDaysBetween(plan.startDate, getNightDate(sleep));
  const partCount = EXTRA_WAKING_COUNTS[nightIndex] + 1;
  const partMs = Math.floor(getDurationMs(sleep) / partCount / MINUTE_MS) * MINUTE_MS;
  const settleMin = SETTLE_MINUTES[nightIndex];
  const bedtimeSettling = { settleMin, difficulty: settleMin >= 30 ? 'hard' : 'normal' };

  return Array.from({ length: partCount }, (_, index) => ({
    ...sleep,
    id: random.createId(),
    isTraining: true,
    startAt: sleep.startAt + index * partMs + (index && random.pickInteger(15, 35) * MINUTE_MS),
    endAt: sleep.startAt + (index + 1) * partMs,
    ...(index === 0 ? bedtimeSettling : { settleMin: null, difficulty: null, note: '' }),
  }));
}

function generateAnalysis(plan, sleeps, language) {
  const createdAt = toInstant(`${addDaysToDate(plan.endDate, 1)}T09:00`);
  const summary = summarizeNights(listTrainingNights(plan, sleeps, createdAt));
  const text = formatSummaryText(summary, language);
  return { id: `${plan.id}-1`, planId: plan.id, summary, text, createdAt, updatedAt: createdAt };
}

/** Gives the first child plans whose nights improve, and an analysis of each ended one. */
export function generateSleepRecords({ children: [child], careEvents }, context) {
  const sleepPlans = generatePlans(child, context);
  const plansByNight = new Map(
    sleepPlans.flatMap((plan) =>
      Array.from({ length: PLAN_NIGHT_COUNT }, (_, index) => [
        addDaysToDate(plan.startDate, index),
        plan,
      ]),
    ),
  );
  const events = careEvents.flatMap((event) => {
    const isChildSleep = event.type === 'sleep' && event.childId === child.id;
    const plan = isChildSleep && plansByNight.get(getNightDate(event));
    return plan ? toTrainingSleeps(plan, event, context) : [event];
  });
  const trainingSleeps = events.filter(({ isTraining }) => isTraining);
  const analyses = sleepPlans
    .filter(({ active }) => !active)
    .map((plan) => generateAnalysis(plan, trainingSleeps, context.language));
  return { careEvents: events, sleepPlans, analyses };
}
