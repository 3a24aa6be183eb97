import { createPresetChoreTypes } from '../../functions/src/domain/chorePresets';
import {
  createRedemptionEntry,
  getRedemptionFields,
  listMissingEntries,
} from '../../functions/src/domain/ledger';
import { sumDeltas } from '../../functions/src/domain/points';
import { getLogSubject } from '../../functions/src/domain/subjects';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getUtcOffsetMinutes, toInstant } from '../../src/utils/dates';

/** A day's chores as `[hour, chore type, probability, probability that the first parent does it]`. */
const ROUTINE = [
  [7.5, 'daycarePrep', 0.7, 0.6], [8.3, 'daycareRun', 0.7, 0.2], [9.2, 'laundry', 0.8, 0.5],
  [11.2, 'appointments', 0.1, 0.8], [12.4, 'paperwork', 0.08, 0.7], [14, 'cleaning', 0.25, 0.4],
  [16, 'shopping', 0.3, 0.3], [17.2, 'cooking', 0.7, 0.35], [21.2, 'planning', 0.1, 0.8],
  [22.2, 'bottleWashing', 0.8, 0.25],
]; // prettier-ignore

const REWARD_COSTS = [300, 800, 1500, 4000];
const REDEMPTION_INTERVAL_MS = 7 * DAY_MS;

const TEXTS = {
  en: {
    rewards: ['Cake from the bakery', 'Sleep in on Sunday', 'An evening out with friends', 'A day at the hot spring'],
    notes: ['', '', 'That was a big help', 'Thanks for letting me sleep', 'You saved my morning', 'I noticed, and it meant a lot'],
  },
  ja: {
    rewards: ['ケーキ屋さんのケーキ', '日曜の朝寝坊', '友だちと夜ごはん', '日帰り温泉'],
    notes: ['', '', 'すごく助かった！', '寝かせてくれてありがとう', 'おかげで朝が楽だったよ', 'いつも気づいてくれてありがとう'],
  },
}; // prettier-ignore

function generateChoreLogs({ dates, random, parentIds, now }) {
  const presets = new Map(createPresetChoreTypes(0).map((preset) => [preset.id, preset]));
  const generateLog = (date, [hour, choreTypeId, , firstParentProbability]) => {
    const at =
      toInstant(date) + Math.round(hour * HOUR_MS) + random.pickInteger(-20, 20) * MINUTE_MS;
    const assigneeId = parentIds[random.hasChance(firstParentProbability) ? 0 : 1];
    return {
      id: random.createId(),
      choreTypeId,
      assigneeId,
      loggerId: random.hasChance(0.9) ? assigneeId : random.pickItem(parentIds),
      at,
      utcOffsetMinutes: getUtcOffsetMinutes(at),
      minutes: presets.get(choreTypeId).defaultMin + random.pickItem([-5, 0, 0, 0, 5, 10]),
    };
  };
  return dates
    .flatMap((date) =>
      ROUTINE.filter(([, , probability]) => random.hasChance(probability)).map((chore) =>
        generateLog(date, chore),
      ),
    )
    .filter(({ at }) => at <= now);
}

function generateThankYous(choreLogs, { random, parentIds, language, now }) {
  return choreLogs
    .filter(() => random.hasChance(0.4))
    .map((log) => ({
      id: random.createId(),
      fromId: parentIds.find((uid) => uid !== log.assigneeId),
      toId: log.assigneeId,
      note: random.pickItem(TEXTS[language].notes),
      at: log.at + random.pickInteger(10, 60) * MINUTE_MS,
      refId: log.id,
      subject: getLogSubject(log),
    }))
    .filter(({ at }) => at <= now);
}

/** Once a week the parent redeems the most expensive reward that leaves some points. */
function generateRedemptions(userId, earnedEntries, rewards, { dates, random }) {
  const redemptions = [];
  let points = 0;
  let at = toInstant(dates[0]) + REDEMPTION_INTERVAL_MS - random.pickInteger(3, 12) * HOUR_MS;
  for (const entry of earnedEntries.toSorted((a, b) => a.at - b.at)) {
    if (entry.at > at) {
      const reward = rewards.findLast(({ cost }) => cost <= points - REWARD_COSTS[0]);
      if (reward) {
        const redemptionId = random.createId();
        redemptions.push(createRedemptionEntry({ redemptionId, userId, reward, at }));
        points -= reward.cost;
      }
      at += REDEMPTION_INTERVAL_MS;
    }
    points += entry.delta;
  }
  return redemptions;
}

function generateLedger(logsByCollection, rewards, context) {
  const earnedEntries = Object.entries(logsByCollection).flatMap(([collection, logs]) =>
    logs.flatMap((log) => listMissingEntries({ collection, log, entries: [], now: context.now })),
  );
  const accounts = context.parentIds.map((userId) => {
    const earned = earnedEntries.filter((entry) => entry.userId === userId);
    const redemptions = generateRedemptions(userId, earned, rewards, context);
    const entries = [...earned, ...redemptions];
    const redemptionFields = redemptions.length > 0 && getRedemptionFields(redemptions.at(-1));
    return {
      entries,
      balance: { id: userId, userId, points: sumDeltas(entries), ...redemptionFields },
    };
  });
  return {
    pointEntries: accounts.flatMap(({ entries }) => entries),
    pointBalances: accounts.map(({ balance }) => balance),
  };
}

/** Adds chores, thank-yous and rewards, and the ledger that the server would write for all logs. */
export function generateBalanceRecords(records, context) {
  const { random, parentIds, language } = context;
  // Point entries refer to their logs, so every care event needs its final id here.
  const careEvents = records.careEvents.map((event) =>
    event.id ? event : { ...event, id: random.createId() },
  );
  const choreLogs = generateChoreLogs(context);
  const rewards = REWARD_COSTS.map((cost, index) => ({
    id: random.createId(),
    title: TEXTS[language].rewards[index],
    cost,
    createdBy: parentIds[index % parentIds.length],
  }));
  return {
    careEvents,
    choreLogs,
    rewards,
    thankYous: generateThankYous(choreLogs, context),
    ...generateLedger({ careEvents, choreLogs }, rewards, context),
  };
}
